import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FloatingActions,
  getVisibleData,
  listItems,
  PagedList,
  Screen,
  SectionHeader,
} from '@/ui';
import { usePayrollRuns } from '../api';
import { LatestRunHeadline } from '../components/LatestRunHeadline';
import { NewRunSheet } from '../components/NewRunSheet';
import { PayrollRunCard } from '../components/PayrollRunCard';

function getYear(month: string): string {
  return month.slice(0, 4);
}

export function PayrollScreen() {
  const { t } = useTranslation();
  const query = usePayrollRuns();
  const runs = listItems(getVisibleData(query));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const createAction = {
    label: t('hr.payroll.newRun'),
    icon: 'plus',
    onPress: () => setIsSheetOpen(true),
  } as const;
  return (
    <Screen title={t('hr.payroll.title')}>
      <PagedList
        query={query}
        header={runs[0] && <LatestRunHeadline run={runs[0]} />}
        renderItem={(run, previousRun) => (
          <>
            {getYear(run.month) !== getYear(previousRun?.month ?? '') && (
              <SectionHeader title={getYear(run.month)} />
            )}
            <PayrollRunCard run={run} />
          </>
        )}
        empty={
          <EmptyState
            icon="account-cash-outline"
            title={t('hr.payroll.emptyTitle')}
            message={t('hr.payroll.emptyMessage')}
            action={createAction}
          />
        }
      />
      <FloatingActions>
        <Button {...createAction} />
      </FloatingActions>
      {isSheetOpen && (
        <NewRunSheet
          existingMonths={runs.map(run => run.month)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
