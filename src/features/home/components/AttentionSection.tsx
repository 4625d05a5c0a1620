import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup, Section } from '@/ui';
import type { DashboardProps } from './DashboardProps';

export function AttentionSection({ dashboard, branchId }: DashboardProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { attention, monthToClose } = dashboard;
  if (attention.length === 0 && !monthToClose) {
    return null;
  }
  const rowsByKind = {
    loans_to_approve: {
      icon: 'file-check-outline',
      tone: 'warning',
      onPress: () => navigate('Loans', { state: 'pending', branchId }),
    },
    loans_to_disburse: {
      icon: 'cash-fast',
      tone: 'info',
      onPress: () => navigate('Loans', { state: 'approved', branchId }),
    },
    unmatched_receipts: {
      icon: 'link-variant-off',
      tone: 'danger',
      onPress: () => navigate('Payments', { matchState: 'unmatched', branchId }),
    },
  } as const;
  return (
    <Section title={t('home.attention.title')}>
      <RowGroup>
        {attention.map(({ kind, count, amount }) => (
          <MenuRow
            key={kind}
            {...rowsByKind[kind]}
            label={t(`home.attention.${kind}`, { count })}
            value={formatMoney(amount)}
          />
        ))}
        {monthToClose && (
          <MenuRow
            icon="calendar-lock-outline"
            label={t('home.attention.closeMonth', { month: monthToClose })}
            onPress={() => navigate('Months')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
