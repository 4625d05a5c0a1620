import { useTranslation } from 'react-i18next';
import { computeRatio, formatMoney, formatPercent, isZero } from '@/lib/money';
import { Headline, ProgressBar } from '@/ui';
import { useFigureLinks } from '../useFigureLinks';
import type { DashboardProps } from './DashboardProps';

function useFigures({ dashboard, branchId }: DashboardProps) {
  const { t } = useTranslation();
  const links = useFigureLinks(branchId);
  return [
    {
      label: t('home.collectedToday'),
      value: formatMoney(dashboard.todayCollections),
      onPress: links.openCollections,
    },
    {
      label: t('home.overdue', { loanCount: dashboard.overdueCount }),
      value: formatMoney(dashboard.overdueAmount),
      onPress: links.openOverdue,
    },
    {
      label: t('home.par30'),
      value: formatPercent(dashboard.par30Pct),
      onPress: links.openPortfolioAtRisk,
    },
  ];
}

export function PortfolioHeadline(props: DashboardProps) {
  const { t } = useTranslation();
  return (
    <Headline
      label={t('home.portfolio')}
      amount={props.dashboard.portfolioOutstanding}
      caption={t('home.openLoans', { count: props.dashboard.openLoanCount })}
      onPress={useFigureLinks(props.branchId).openPortfolio}
      figures={useFigures(props)}
    />
  );
}

export function DueTodayHeadline(props: DashboardProps) {
  const { t } = useTranslation();
  const { amount, paid, unpaidCount } = props.dashboard.dueToday;
  const progress = t('home.dueProgress', { paid, count: unpaidCount });
  return (
    <Headline
      label={t('home.dueToday')}
      amount={amount}
      caption={isZero(amount) ? t('home.nothingDue') : progress}
      onPress={useFigureLinks(props.branchId).openDueToday}
      figures={useFigures(props)}
    >
      {!isZero(amount) && (
        <ProgressBar label={progress} ratio={computeRatio(paid, amount)} color="onPrimary" />
      )}
    </Headline>
  );
}
