import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { useSearchText } from '@/lib/useSearchText';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  ChipBar,
  ChipOptions,
  EmptyState,
  FloatingActions,
  NoMatchesState,
  PagedList,
  Screen,
  SearchBox,
} from '@/ui';
import { useLoanCounts, useLoans } from '../api';
import { LoanCard } from '../components/LoanRow';

const STATES = [
  'pending',
  'approved',
  'active',
  'overdue',
  'closed',
  'rejected',
  'written_off',
] as const;

export function LoansScreen({ route }: RouteProps<'Loans'>) {
  const { state, branchId } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canApply = usePermission('apply_for_loans');
  const { box, search } = useSearchText();
  const query = useLoans({ search, branchId, state: state && [state] });
  const { data: counts } = useLoanCounts({ search, branchId });

  const stateOptions = [
    { value: undefined, label: t('common.all'), count: counts?.total },
    ...STATES.filter(value => value === state || counts?.[value] !== 0).map(value => ({
      value,
      label: t(`states.${value}`),
      count: counts?.[value],
    })),
  ];

  return (
    <Screen
      title={t('loans.list.title')}
      toolbar={
        <>
          <SearchBox placeholder={t('loans.list.search')} {...box} />
          <ChipBar>
            <BranchFilter
              value={branchId}
              onChange={value => navigation.setParams({ branchId: value })}
            />
            <ChipOptions
              options={stateOptions}
              value={state}
              onChange={value => navigation.setParams({ state: value })}
            />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={loan => (
          <LoanCard loan={loan} onPress={() => navigation.navigate('Loan', { loanId: loan.id })} />
        )}
        empty={
          search || state || branchId ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="hand-coin-outline"
              title={t('loans.list.emptyTitle')}
              message={t('loans.list.emptyMessage')}
            />
          )
        }
      />
      {canApply && (
        <FloatingActions>
          <Button
            icon="plus"
            label={t('loans.application.title')}
            onPress={() => navigation.navigate('LoanApplication')}
          />
        </FloatingActions>
      )}
    </Screen>
  );
}
