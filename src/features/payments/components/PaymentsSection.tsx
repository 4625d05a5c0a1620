import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatRelativeDate } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmptyState, PagedSection, RecordRow, StateBadge } from '@/ui';
import { usePayments } from '../api';
import { getSourceName } from '../descriptions';
import { PaymentIcon } from './PaymentIcon';

interface PaymentsSectionProps {
  loanId?: string;
  clientId?: string;
}

/** The payments of one loan or one client, newest first, for a ScrollBody. */
export function PaymentsSection({ loanId, clientId }: PaymentsSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const payments = usePayments({ loanId, clientId });

  function renderPayment(payment: Schemas['PaymentListItem']) {
    const isMatched = payment.matchState === 'matched';
    const reference = loanId ? payment.receiptNo : payment.loan?.accountNo;
    return (
      <RecordRow
        leading={<PaymentIcon payment={payment} />}
        title={formatRelativeDate(payment.paidOn)}
        subtitle={`${getSourceName(payment.source)} · ${reference}`}
        amount={payment.amount}
        amountColor={isMatched ? undefined : 'muted'}
        badge={!isMatched && <StateBadge state={payment.matchState} />}
        onPress={() => navigation.push('Payment', { paymentId: payment.id })}
      />
    );
  }

  return (
    <PagedSection
      query={payments}
      renderItem={renderPayment}
      empty={
        <EmptyState
          icon="cash-multiple"
          title={t('payments.empty.all.title')}
          message={t('payments.empty.all.message')}
        />
      }
    />
  );
}
