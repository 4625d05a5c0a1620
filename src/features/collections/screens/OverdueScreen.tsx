import { useTranslation } from 'react-i18next';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { useSearchText } from '@/lib/useSearchText';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ChipBar, ChipOptions, Screen, SearchBox } from '@/ui';
import { useWorklistTotals } from '../api';
import { DAYS_LATE_BANDS } from '../bands';
import { WorklistBody } from '../components/WorklistBody';
import { WorklistTotal } from '../components/WorklistTotal';

export function OverdueScreen({ route }: RouteProps<'Overdue'>) {
  const { band, branchId } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { box, search } = useSearchText();
  const { data: totals } = useWorklistTotals(branchId);
  const getTotal = (value: typeof band) =>
    value ? totals?.bands.find(total => total.band === value) : totals?.overdue;
  const options = [undefined, ...DAYS_LATE_BANDS].map(value => ({
    value,
    label: value ? t(`collections.bands.${value}`) : t('common.all'),
    count: getTotal(value)?.count,
  }));
  return (
    <Screen
      title={t('collections.tabs.overdue')}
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
              value={band}
              onChange={value => navigation.setParams({ band: value })}
            />
          </ChipBar>
        </>
      }
    >
      <WorklistBody
        filter={{ worklist: 'overdue', band, branchId, search }}
        header={<WorklistTotal kind="arrears" total={getTotal(band)} />}
      />
    </Screen>
  );
}
