import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/lib/money';
import { BarChart, Card, Column, Section, Text } from '@/ui';
import { useFigureLinks } from '../useFigureLinks';
import type { DashboardProps } from './DashboardProps';

const colorsByBucket = {
  current: 'primary',
  days_1_to_30: 'warning',
  days_31_to_60: 'danger',
  days_61_to_90: 'danger',
  over_90_days: 'danger',
} as const;

export function PortfolioSection({ dashboard, branchId }: DashboardProps) {
  const { t } = useTranslation();
  const links = useFigureLinks(branchId);
  const buckets = dashboard.portfolioBuckets;
  const onTimePct = buckets.find(item => item.bucket === 'current')?.sharePct ?? '0';
  const title = t('home.lateness.title');
  return (
    <Section
      title={title}
      action={{ label: t('home.details'), onPress: links.openPortfolioAtRisk }}
    >
      <Card>
        <Column>
          <Text isTabular variant="title">
            {formatPercent(onTimePct)}
          </Text>
          <Text variant="secondary" color="muted">
            {t('home.lateness.summary', { amount: dashboard.portfolioOutstanding })}
          </Text>
        </Column>
        <BarChart
          title={title}
          categories={buckets.map(item => t(`home.lateness.${item.bucket}`))}
          series={[
            {
              name: t('home.portfolio'),
              amounts: buckets.map(item => item.principal),
              color: 'primary',
              barColors: buckets.map(item => colorsByBucket[item.bucket]),
            },
          ]}
        />
      </Card>
    </Section>
  );
}
