import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { formatAmount } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  ChipBar,
  FloatingActions,
  getPresetRange,
  MenuRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '@/ui';
import { useAccountingMonths, useCashPosition, useExpenseTotal, useIncomeTotal } from '../api';
import { Headline } from '../components/Headline';

interface BranchProps {
  branchId: string | undefined;
}

export function FinanceScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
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
          onPress={() => navigate('ExpenseForm')}
        />
      </FloatingActions>
    </Screen>
  );
}

function CashHeadline({ branchId }: BranchProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <QueryView query={useCashPosition(branchId)} skeletonRowCount={2}>
      {({ total, accounts }) => (
        <Headline
          label={t('finance.cash.total')}
          amount={total}
          onPress={() => navigate('Cash')}
          figures={accounts.map(({ account, accountId, balance }) => ({
            label: t(`cashAccounts.${account}`),
            value: formatAmount(balance),
            onPress: () => navigate('AccountLedger', { accountId, branchId }),
          }))}
        />
      )}
    </QueryView>
  );
}

function MoneySection({ branchId }: BranchProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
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
          onPress={() => navigate('Expenses', filter)}
        />
        <MenuRow
          icon="cash-plus"
          tone="success"
          label={t('finance.income.title')}
          description={income && t('finance.thisMonth', { amount: income.amount })}
          onPress={() => navigate('Income', filter)}
        />
        <MenuRow
          icon="swap-horizontal"
          tone="info"
          label={t('finance.cash.title')}
          description={t('finance.cash.hint')}
          onPress={() => navigate('Cash')}
        />
        <MenuRow
          icon="handshake-outline"
          label={t('investors.title')}
          description={t('investors.hint')}
          onPress={() => navigate('Investors')}
        />
      </RowGroup>
    </Section>
  );
}

function BooksSection({ branchId }: BranchProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isAdministrator = usePermission('administer');
  const day = useAccountingMonths().data?.closedThrough;
  return (
    <Section title={t('finance.booksSection')}>
      <RowGroup>
        <MenuRow
          icon="book-open-outline"
          label={t('finance.journal.title')}
          onPress={() => navigate('Journal', { branchId })}
        />
        <MenuRow
          icon="format-list-numbered"
          label={t('finance.accounts.title')}
          onPress={() => navigate('Accounts')}
        />
        <MenuRow
          icon="calendar-lock-outline"
          label={t('finance.months.title')}
          description={day ? t('finance.months.closedThrough', { day }) : undefined}
          onPress={() => navigate('Months')}
        />
        <MenuRow
          icon="shield-check-outline"
          label={t('finance.check.title')}
          onPress={() => navigate('BookCheck')}
        />
        {isAdministrator && (
          <MenuRow
            icon="tag-multiple-outline"
            label={t('finance.categories.title')}
            onPress={() => navigate('ExpenseCategories')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
