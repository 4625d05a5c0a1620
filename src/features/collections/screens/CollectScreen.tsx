import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { useSearchText } from '@/lib/useSearchText';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ChipBar, ChipOptions, Column, Screen, SearchBox, SegmentedControl } from '@/ui';
import { useWorklistTotals } from '../api';
import { WorklistBody } from '../components/WorklistBody';
import { WorklistTotal } from '../components/WorklistTotal';

type Worklist = Schemas['Worklist'];

/** The last tab holds all three lists of promises. */
const TABS = ['due_today', 'overdue', 'due_this_week', 'promises_due'] as const;

export function CollectScreen({ route }: RouteProps<'Collect'>) {
  const { worklist = 'due_today', branchId } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { box, search } = useSearchText();
  const { data: totals } = useWorklistTotals(branchId);
  const selectWorklist = (value: Worklist) => navigation.setParams({ worklist: value });
  const tab = TABS.find(value => value === worklist) ?? 'promises_due';
  const tabOptions = TABS.map(value => ({
    value,
    label: t(`collections.tabs.${value}`),
    count: value === 'overdue' ? totals?.overdue.count : undefined,
  }));
  const promiseOptions = [
    { value: 'promises_due', label: t('states.due'), count: totals?.promisesDueCount },
    { value: 'promises_broken', label: t('states.broken'), count: totals?.promisesBrokenCount },
    { value: 'promises_kept', label: t('states.kept'), count: totals?.promisesKeptCount },
  ] as const;
  const headersByTab = {
    due_today: <WorklistTotal kind="due" total={totals?.dueToday} />,
    overdue: <WorklistTotal kind="arrears" total={totals?.overdue} />,
    due_this_week: <WorklistTotal kind="due" total={totals?.dueThisWeek} />,
    promises_due: undefined,
  };
  return (
    <Screen
      title={t('tabs.Collect')}
      toolbar={
        <>
          <Column gap="sm">
            <SegmentedControl options={tabOptions} value={tab} onChange={selectWorklist} />
            <SearchBox {...box} placeholder={t('collections.search')} />
          </Column>
          <ChipBar>
            <BranchFilter
              value={branchId}
              onChange={id => navigation.setParams({ branchId: id })}
            />
            {tab === 'promises_due' && (
              <ChipOptions options={promiseOptions} value={worklist} onChange={selectWorklist} />
            )}
          </ChipBar>
        </>
      }
    >
      <WorklistBody filter={{ worklist, branchId, search }} header={headersByTab[tab]} />
    </Screen>
  );
}
