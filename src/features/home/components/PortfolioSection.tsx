import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/lib/money';
import { BarChart, Card, Column, Section, Text } from '@/ui';
import { useFigureLinks } from '../useFigureLinks';
import type { DashboardProps } from './DashboardProps';

export function PortfolioSection({ dashboard, branchId }: DashboardProps) {
  const { t } = useTranslation();
  const links = useFigureLinks(branchId);
  const buckets = dashboard.portfolioBuckets;
  const onTimePct = buckets.find(item => item.bucket === 'current')?.sharePct ?? '0';
  // The on-time bar would be so tall that the others could not be compared.
  const lateBuckets = buckets.filter(item => item.bucket !== 'current');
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
        {dashboard.overdueCount > 0 && (
          <BarChart
            title={title}
            categories={lateBuckets.map(item => t(`home.lateness.${item.bucket}`))}
            series={[
              {
                name: t('home.portfolio'),
                amounts: lateBuckets.map(item => item.principal),
                color: 'danger',
                barColors: lateBuckets.map(item =>
                  item.bucket === 'days_1_to_30' ? 'warning' : 'danger',
                ),
              },
            ]}
          />
        )}
      </Card>
    </Section>
  );
}
