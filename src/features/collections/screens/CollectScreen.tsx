import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { useSearchText } from '@/lib/useSearchText';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ChipBar, ChipOptions, Screen, SearchBox } from '@/ui';
import { useWorklistTotals } from '../api';
import { WorklistBody } from '../components/WorklistBody';
import { WorklistTotal } from '../components/WorklistTotal';

type Worklist = Schemas['Worklist'];

function listWorklists(totals: Schemas['WorklistTotals'] | undefined) {
  return [
    { value: 'due_today', count: totals?.dueToday.count, total: totals?.dueToday },
    { value: 'overdue', count: totals?.overdue.count, total: totals?.overdue },
    { value: 'due_this_week', count: totals?.dueThisWeek.count, total: totals?.dueThisWeek },
    { value: 'promises_due', count: totals?.promisesDueCount },
    { value: 'promises_broken', count: totals?.promisesBrokenCount },
    { value: 'promises_kept', count: totals?.promisesKeptCount },
  ] satisfies { value: Worklist; count?: number; total?: Schemas['WorklistTotal'] }[];
}

export function CollectScreen({ route }: RouteProps<'Collect'>) {
  const { worklist = 'due_today', branchId } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { box, search } = useSearchText();
  const worklists = listWorklists(useWorklistTotals(branchId).data);
  const options = worklists.map(({ value, count }) => ({
    value,
    count,
    label: t(`collections.worklists.${value}`),
  }));
  const total = worklists.find(({ value }) => value === worklist)?.total;
  return (
    <Screen
      title={t('tabs.Collect')}
      toolbar={
        <>
          <SearchBox {...box} placeholder={t('collections.search')} />
          <ChipBar>
            <BranchFilter
              value={branchId}
              onChange={id => navigation.setParams({ branchId: id })}
            />
            <ChipOptions
              options={options}
              value={worklist}
              onChange={value => navigation.setParams({ worklist: value })}
            />
          </ChipBar>
        </>
      }
    >
      <WorklistBody
        filter={{ worklist, branchId, search }}
        header={
          total && <WorklistTotal kind={worklist === 'overdue' ? 'arrears' : 'due'} total={total} />
        }
      />
    </Screen>
  );
}
