import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '@/lib/useSearchText';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  Column,
  DayHeader,
  EmptyState,
  FloatingActions,
  NoMatchesState,
  PagedList,
  PickerChip,
  Screen,
  SearchBox,
} from '@/ui';
import { useExpenseCategories, useExpenses, useExpenseTotal } from '../api';
import { ExpenseCard } from '../components/ExpenseCard';
import { LedgerFilterBar } from '../components/LedgerFilterBar';
import { TotalCard } from '../components/TotalCard';
import { useLedgerFilter } from '../useLedgerFilter';

export function ExpensesScreen({ route }: RouteProps<'Expenses'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [ledgerFilter, setLedgerFilter] = useLedgerFilter(route.params);
  const [categoryId, setCategoryId] = useState<string>();
  const { box, search } = useSearchText();
  const { data: categories = [] } = useExpenseCategories();
  const filter = { ...ledgerFilter, categoryId, search };
  const query = useExpenses(filter);
  const { data: total } = useExpenseTotal(filter);
  return (
    <Screen
      title={t('finance.expenses.title')}
      toolbar={<SearchBox placeholder={t('finance.expenses.search')} {...box} />}
    >
      <PagedList
        query={query}
        header={
          <Column gap="xs">
            <LedgerFilterBar value={ledgerFilter} onChange={setLedgerFilter}>
              <PickerChip
                title={t('finance.expenses.category')}
                value={categoryId}
                onChange={setCategoryId}
                options={[
                  { value: undefined, label: t('finance.expenses.allCategories') },
                  ...categories.map(({ id, name }) => ({ value: id, label: name })),
                ]}
              />
            </LedgerFilterBar>
            <TotalCard label={t('finance.expenses.total')} amount={total?.amount} />
          </Column>
        }
        renderItem={(expense, previous) => (
          <>
            <DayHeader date={expense.date} previousDate={previous?.date} />
            <ExpenseCard expense={expense} />
          </>
        )}
        empty={
          search || categoryId ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="receipt-text-outline"
              title={t('finance.expenses.empty')}
              message={t('finance.expenses.emptyHint')}
            />
          )
        }
      />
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
