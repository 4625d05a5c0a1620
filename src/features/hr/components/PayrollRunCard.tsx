import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMonth } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getStateTone, IconTile, RecordCard, StateBadge } from '@/ui';

const iconsByState = {
  draft: 'pencil-outline',
  approved: 'check-decagram-outline',
  paid: 'cash-check',
} as const;

export function PayrollRunCard({ run }: { run: Schemas['PayrollRunSummary'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RecordCard
      leading={<IconTile name={iconsByState[run.state]} tone={getStateTone(run.state)} />}
      title={formatMonth(run.month)}
      subtitle={t('hr.employeeCount', { count: run.employeeCount })}
      amount={run.net}
      badge={<StateBadge state={run.state} />}
      onPress={() => navigation.navigate('PayrollRun', { runId: run.id })}
    />
  );
}
