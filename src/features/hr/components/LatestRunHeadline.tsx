import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMonth } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Headline } from '@/ui';
import { listRunFigures } from '../format';

export function LatestRunHeadline({ run }: { run: Schemas['PayrollRunSummary'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Headline
      label={`${t('hr.pay.net')} · ${formatMonth(run.month)}`}
      amount={run.net}
      caption={t(`hr.payroll.nextSteps.${run.state}`)}
      figures={listRunFigures(run)}
      onPress={() => navigation.navigate('PayrollRun', { runId: run.id })}
    />
  );
}
