import { useTranslation } from 'react-i18next';
import { useWorklistTotals } from '@/features/collections/api';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup, Section } from '@/ui';

/** The lists of clients whom an officer should call, without those that are empty. */
export function FollowUpSection({ branchId }: { branchId: string | undefined }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { data: totals } = useWorklistTotals(branchId);
  if (!totals) {
    return null;
  }
  const rows = [
    {
      worklist: 'promises_broken',
      icon: 'close-circle-outline',
      tone: 'danger',
      count: totals.promisesBrokenCount,
    },
    {
      worklist: 'promises_due',
      icon: 'handshake-outline',
      tone: 'warning',
      count: totals.promisesDueCount,
    },
    {
      worklist: 'due_this_week',
      icon: 'calendar-clock-outline',
      tone: 'info',
      count: totals.dueThisWeek.count,
    },
  ] as const;
  const visibleRows = rows.filter(row => row.count > 0);
  return (
    visibleRows.length > 0 && (
      <Section title={t('home.attention.title')}>
        <RowGroup>
          {visibleRows.map(({ worklist, count, ...appearance }) => (
            <MenuRow
              key={worklist}
              {...appearance}
              label={t(`home.attention.${worklist}`, { count })}
              onPress={() => navigate('Collect', { worklist, branchId })}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
