import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Avatar,
  Button,
  Card,
  FloatingActions,
  getVisibleData,
  MenuRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '@/ui';
import { usePayment } from '../api';
import { PaymentActionSheets, type PaymentSheet } from '../components/PaymentActionSheets';
import { PaymentHeadline } from '../components/PaymentHeadline';
import { ReceiptFacts } from '../components/ReceiptFacts';
import { ShareReceiptButton } from '../components/ShareReceiptButton';
import { SplitLines } from '../components/SplitLines';
import { SuggestionsSection } from '../components/SuggestionsSection';

export function PaymentScreen({ route }: RouteProps<'Payment'>) {
  const { t } = useTranslation();
  const query = usePayment(route.params.paymentId);
  const [sheet, setSheet] = useState<PaymentSheet | null>(null);
  const payment = getVisibleData(query);
  const menuAction = {
    icon: 'dots-vertical',
    label: t('common.moreActions'),
    onPress: () => setSheet({ name: 'menu' }),
  } as const;

  return (
    <Screen
      title={t('payments.detail.title')}
      headerAction={payment?.allowedActions.length ? menuAction : undefined}
    >
      <ScrollBody>
        <QueryView query={query}>
          {data => (
            <PaymentBody payment={data} onAssign={loan => setSheet({ name: 'assign', loan })} />
          )}
        </QueryView>
      </ScrollBody>
      <FloatingActions>
        {payment?.allowedActions.includes('assign') && (
          <Button
            icon="magnify"
            label={t('payments.actions.assign')}
            onPress={() => setSheet({ name: 'assign' })}
          />
        )}
        {payment?.matchState === 'matched' && payment.source !== 'credit' && (
          <ShareReceiptButton payment={payment} />
        )}
      </FloatingActions>
      {payment && sheet && (
        <PaymentActionSheets payment={payment} sheet={sheet} onChange={setSheet} />
      )}
    </Screen>
  );
}

interface PaymentBodyProps {
  payment: Schemas['PaymentDetail'];
  onAssign: (loan: Schemas['PaymentLoan']) => void;
}

function PaymentBody({ payment, onAssign }: PaymentBodyProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { loan, split, matchState, reversedAt } = payment;
  return (
    <>
      <PaymentHeadline payment={payment} />
      {reversedAt && (
        <Notice
          tone="muted"
          title={t(`payments.detail.${matchState === 'refunded' ? 'refunded' : 'reversed'}`, {
            time: formatInstant(reversedAt),
          })}
          message={payment.reversalReason ?? ''}
        />
      )}
      {payment.isBeforeCutover && <Notice message={t('payments.detail.beforeCutover')} />}
      {payment.allowedActions.includes('assign') && (
        <SuggestionsSection paymentId={payment.id} onPick={onAssign} />
      )}
      {loan && (
        <Section title={t('payments.detail.loan')}>
          <RowGroup>
            <MenuRow
              leading={<Avatar name={loan.clientName} />}
              label={loan.clientName}
              description={t('payments.detail.loanBalance', loan)}
              onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
            />
          </RowGroup>
        </Section>
      )}
      {split && !payment.isBeforeCutover && (
        <Section title={t('payments.split.title')}>
          <Card>
            <SplitLines split={split} />
          </Card>
        </Section>
      )}
      <ReceiptFacts payment={payment} />
    </>
  );
}
