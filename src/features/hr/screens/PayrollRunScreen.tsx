import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '@/lib/dates';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  ConfirmationSheet,
  EmptyState,
  getVisibleData,
  QueryView,
  RecordList,
  Screen,
  SectionHeader,
  showToast,
} from '@/ui';
import { useDeletePayrollRun, usePayrollRun } from '../api';
import { PayslipCard } from '../components/PayslipCard';
import { RunActions } from '../components/RunActions';
import { RunBlockers } from '../components/RunBlockers';
import { RunSummary } from '../components/RunSummary';

export function PayrollRunScreen({ route }: RouteProps<'PayrollRun'>) {
  const { runId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePayrollRun(runId);
  const run = getVisibleData(query);
  const deleteRun = useDeletePayrollRun();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('hr.payroll.deleteDraft'),
    onPress: () => setIsConfirmingDelete(true),
  } as const;
  return (
    <Screen
      title={run ? formatMonth(run.month) : t('hr.payroll.title')}
      headerAction={run?.state === 'draft' ? deleteAction : undefined}
    >
      <RecordList
        items={run?.payslips.map(payslip => ({ id: payslip.employeeId, payslip })) ?? []}
        renderItem={({ payslip }, previousItem) => (
          <>
            {!previousItem && (
              <SectionHeader
                title={t('hr.payroll.payslips')}
                detail={t('hr.employeeCount', { count: run?.employeeCount ?? 0 })}
              />
            )}
            <PayslipCard payslip={payslip} />
          </>
        )}
        header={
          <QueryView query={query}>
            {loadedRun => (
              <>
                <RunSummary run={loadedRun} />
                <RunBlockers run={loadedRun} />
              </>
            )}
          </QueryView>
        }
        empty={
          <>
            {run && (
              <EmptyState
                icon="badge-account-outline"
                title={t('hr.payroll.noEmployeesTitle')}
                message={t('hr.errors.empty_payroll')}
              />
            )}
          </>
        }
      />
      {run && <RunActions run={run} />}
      {isConfirmingDelete && (
        <ConfirmationSheet
          isDestructive
          title={t('hr.payroll.deleteTitle')}
          message={t('hr.payroll.deleteMessage')}
          confirmLabel={t('hr.payroll.deleteDraft')}
          onClose={() => setIsConfirmingDelete(false)}
          onConfirm={async () => {
            await deleteRun.mutateAsync({ params: { path: { run_id: runId } } });
            showToast(t('hr.payroll.deleted'));
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
