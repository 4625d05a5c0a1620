import { t as translate } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { formatAmount } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  ChipBar,
  FloatingActions,
  getPresetRange,
  Headline,
  MenuRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '@/ui';
import { useAccountingMonths, useCashPosition, useExpenseTotal, useIncomeTotal } from '../api';

interface BranchProps {
  branchId: string | undefined;
}

export function FinanceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [branchId, setBranchId] = useState<string>();
  return (
    <Screen
      title={t('tabs.Finance')}
      toolbar={
        <ChipBar>
          <BranchFilter value={branchId} onChange={setBranchId} />
        </ChipBar>
      }
    >
      <ScrollBody>
        <CashHeadline branchId={branchId} />
        <MoneySection branchId={branchId} />
        <BooksSection branchId={branchId} />
      </ScrollBody>
      <FloatingActions>
        <Button
          icon="plus"
          label={t('finance.expenses.record')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      </FloatingActions>
    </Screen>
  );
}

function CashHeadline({ branchId }: BranchProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <QueryView query={useCashPosition(branchId)} skeletonRowCount={2}>
      {({ total, accounts }) => (
        <Headline
          label={t('finance.cash.total')}
          amount={total}
          onPress={() => navigation.navigate('Cash')}
          figures={accounts.map(({ account, accountId, balance }) => ({
            label: t(`cashAccounts.${account}`),
            value: formatAmount(balance),
            onPress: () => navigation.navigate('AccountLedger', { accountId, branchId }),
          }))}
        />
      )}
    </QueryView>
  );
}

function MoneySection({ branchId }: BranchProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filter = { ...getPresetRange('thisMonth'), branchId };
  const { data: expenses } = useExpenseTotal(filter);
  const { data: income } = useIncomeTotal(filter);
  return (
    <Section title={t('finance.moneySection')}>
      <RowGroup>
        <MenuRow
          icon="receipt-text-outline"
          tone="warning"
          label={t('finance.expenses.title')}
          description={expenses && t('finance.thisMonth', { amount: expenses.amount })}
          onPress={() => navigation.navigate('Expenses', filter)}
        />
        <MenuRow
          icon="cash-plus"
          tone="success"
          label={t('finance.income.title')}
          description={income && t('finance.thisMonth', { amount: income.amount })}
          onPress={() => navigation.navigate('Income', filter)}
        />
        <MenuRow
          icon="swap-horizontal"
          tone="info"
          label={t('finance.cash.title')}
          description={t('finance.cash.hint')}
          onPress={() => navigation.navigate('Cash')}
        />
        <MenuRow
          icon="handshake-outline"
          label={t('investors.title')}
          description={t('investors.hint')}
          onPress={() => navigation.navigate('Investors')}
        />
      </RowGroup>
    </Section>
  );
}

function BooksSection({ branchId }: BranchProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdministrator = usePermission('administer');
  const { data: periods } = useAccountingMonths();
  return (
    <Section title={t('finance.booksSection')}>
      <RowGroup>
        <MenuRow
          icon="book-open-outline"
          label={t('finance.journal.title')}
          description={t('finance.journal.purpose')}
          onPress={() => navigation.navigate('Journal', { branchId })}
        />
        <MenuRow
          icon="format-list-numbered"
          label={t('finance.accounts.title')}
          description={t('finance.accounts.purpose')}
          onPress={() => navigation.navigate('Accounts')}
        />
        <MenuRow
          icon="calendar-lock-outline"
          label={t('finance.months.title')}
          description={periods && describeMonthEnd(periods)}
          onPress={() => navigation.navigate('Months')}
        />
        <MenuRow
          icon="shield-check-outline"
          label={t('finance.check.title')}
          description={t('finance.check.purpose')}
          onPress={() => navigation.navigate('BookCheck')}
        />
        {isAdministrator && (
          <MenuRow
            icon="tag-multiple-outline"
            label={t('finance.categories.title')}
            description={t('finance.categories.purpose')}
            onPress={() => navigation.navigate('ExpenseCategories')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function describeMonthEnd({ months, closedThrough }: Schemas['AccountingMonths']): string {
  const openMonth = months.find(item => item.state === 'open');
  if (openMonth) {
    return translate('finance.months.stillOpen', { month: openMonth.month });
  }
  return closedThrough
    ? translate('finance.months.closedThrough', { day: closedThrough })
    : translate('finance.months.purpose');
}
