import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ConfirmationSheet, QueryView, ReasonSheet, showToast } from '@/ui';
import { useCloseMonth, useOperatingResult, useReopenMonth } from '../api';
import { OperatingResultCard } from './OperatingResultCard';

interface MonthSheetProps {
  period: Schemas['AccountingMonth'];
  onClose: () => void;
}

export function CloseMonthSheet({ period, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const { month, firstDay, lastDay } = period;
  const query = useOperatingResult({ from: firstDay, to: lastDay });
  const closeMonth = useCloseMonth();

  async function confirmClose() {
    await closeMonth.mutateAsync({ params: { path: { month } } });
    showToast(t('finance.months.closed', { month }));
  }

  return (
    <ConfirmationSheet
      title={t('finance.months.closeTitle', { month })}
      message={t('finance.months.closeMessage', { day: lastDay })}
      confirmLabel={t('finance.months.close')}
      onConfirm={confirmClose}
      onClose={onClose}
    >
      <QueryView query={query} skeletonRowCount={2}>
        {result => <OperatingResultCard result={result} />}
      </QueryView>
    </ConfirmationSheet>
  );
}

export function ReopenMonthSheet({ period: { month }, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const reopenMonth = useReopenMonth();

  async function confirmReopen(reason: string) {
    await reopenMonth.mutateAsync({ params: { path: { month } }, body: { reason } });
    showToast(t('finance.months.reopened', { month }));
  }

  return (
    <ReasonSheet
      title={t('finance.months.reopenTitle', { month })}
      message={t('finance.months.reopenMessage')}
      confirmLabel={t('finance.months.reopenConfirm')}
      onConfirm={confirmReopen}
      onClose={onClose}
    />
  );
}
