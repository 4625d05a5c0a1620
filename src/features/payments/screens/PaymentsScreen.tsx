import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { LoanPickerSheet } from '@/features/loans/components/LoanPickerSheet';
import { formatRelativeDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useSearchText } from '@/lib/useSearchText';
import { CASH_ACCOUNTS } from '@/lib/validation';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  ChipBar,
  Column,
  EmptyState,
  FloatingActions,
  NoMatchesState,
  PagedList,
  PickerChip,
  Screen,
  SearchBox,
  SectionHeader,
  SegmentedControl,
} from '@/ui';
import { usePayments, useReviewCounts } from '../api';
import { PaymentCard } from '../components/PaymentCard';
import { RecordPaymentSheet } from '../components/RecordPaymentSheet';
import { UnmatchedSummary } from '../components/UnmatchedSummary';
import { getSourceName } from '../descriptions';

type Payment = Schemas['PaymentListItem'];
type Tab = keyof typeof tabs;

const tabs = {
  all: { matchStates: [], emptyIcon: 'cash-multiple' },
  unmatched: { matchStates: ['unmatched'], emptyIcon: 'check-all' },
  reversed: { matchStates: ['reversed', 'refunded'], emptyIcon: 'undo-variant' },
} as const;

const tabsByMatchState: Record<Schemas['MatchState'], Tab> = {
  matched: 'all',
  unmatched: 'unmatched',
  reversed: 'reversed',
  refunded: 'reversed',
};

export function PaymentsScreen({ route }: RouteProps<'Payments'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tab = tabsByMatchState[route.params?.matchState ?? 'matched'];
  const { box, search } = useSearchText();
  const [source, setSource] = useState<Schemas['PaymentSource']>();
  const [loanToPay, setLoanToPay] = useState<Schemas['LoanSummary'] | 'picking'>();
  // An unmatched receipt always comes by M-PESA, and its branch is not known yet.
  const filters = tab === 'unmatched' ? {} : { source, branchId: route.params?.branchId };
  const payments = usePayments({ ...filters, search, matchState: [...tabs[tab].matchStates] });
  const { data: counts } = useReviewCounts();
  const isFiltered = !!(search || filters.source || filters.branchId);

  function renderPayment(payment: Payment, previousPayment: Payment | undefined) {
    return (
      <>
        {payment.paidOn !== previousPayment?.paidOn && (
          <SectionHeader
            title={formatRelativeDate(payment.paidOn)}
            detail={formatMoney(payment.dayTotal)}
          />
        )}
        <PaymentCard
          payment={payment}
          onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
        />
      </>
    );
  }

  const toolbar = (
    <>
      <Column gap="sm">
        <SegmentedControl<Tab>
          value={tab}
          onChange={value => navigation.setParams({ matchState: tabs[value].matchStates[0] })}
          options={[
            { value: 'all', label: t('payments.tabs.all') },
            {
              value: 'unmatched',
              label: t('payments.tabs.unmatched'),
              count: counts && counts.unmatchedCount + counts.heldCount,
            },
            { value: 'reversed', label: t('payments.tabs.reversed') },
          ]}
        />
        <SearchBox placeholder={t('payments.searchPlaceholder')} {...box} />
      </Column>
      {tab !== 'unmatched' && (
        <ChipBar>
          <BranchFilter
            value={filters.branchId}
            onChange={branchId => navigation.setParams({ branchId })}
          />
          <PickerChip
            title={t('payments.record.method')}
            icon="wallet-outline"
            value={source}
            onChange={setSource}
            options={[
              { value: undefined, label: t('payments.allMethods') },
              ...CASH_ACCOUNTS.map(value => ({ value, label: getSourceName(value) })),
            ]}
          />
        </ChipBar>
      )}
    </>
  );

  return (
    <Screen title={t('payments.title')} toolbar={toolbar}>
      <PagedList
        key={tab}
        query={payments}
        renderItem={renderPayment}
        header={tab === 'unmatched' && counts && !search && <UnmatchedSummary counts={counts} />}
        empty={
          isFiltered ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon={tabs[tab].emptyIcon}
              title={t(`payments.empty.${tab}.title`)}
              message={t(`payments.empty.${tab}.message`)}
            />
          )
        }
      />
      {tab === 'all' && (
        <FloatingActions>
          <Button
            icon="plus"
            label={t('payments.record.title')}
            onPress={() => setLoanToPay('picking')}
          />
        </FloatingActions>
      )}
      {loanToPay === 'picking' && (
        <LoanPickerSheet
          title={t('payments.record.pickLoan')}
          onPick={setLoanToPay}
          onClose={() => setLoanToPay(undefined)}
        />
      )}
      {typeof loanToPay === 'object' && (
        <RecordPaymentSheet loan={loanToPay} onClose={() => setLoanToPay(undefined)} />
      )}
    </Screen>
  );
}
