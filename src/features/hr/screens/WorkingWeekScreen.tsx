import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/ui';
import { useWorkingWeek } from '../api';
import { WorkingWeekForm } from '../components/WorkingWeekForm';

export function WorkingWeekScreen() {
  const { t } = useTranslation();
  const query = useWorkingWeek();
  return (
    <QueryScreen title={t('hr.workingWeek.title')} query={query}>
      {workingWeek => <WorkingWeekForm workingWeek={workingWeek} />}
    </QueryScreen>
  );
}
