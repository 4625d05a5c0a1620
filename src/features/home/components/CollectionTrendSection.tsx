import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { formatShortDate } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { BarChart, Card, Column, Money, QueryView, Section, Text } from '@/ui';
import { useCollectionTrend } from '../api';

interface CollectionTrendSectionProps {
  branchId: string | undefined;
  today: string;
}

export function CollectionTrendSection({ branchId, today }: CollectionTrendSectionProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const canViewReports = usePermission('view_reports');
  const query = useCollectionTrend(branchId);
  const title = t('home.trend.title');
  const from = query.data?.weeks[0]?.firstDay;
  const reportAction = {
    label: t('home.details'),
    onPress: () => navigate('CollectionsReport', { from, to: today, branchId }),
  };
  return (
    <Section title={title} action={canViewReports ? reportAction : undefined}>
      <QueryView query={query} skeletonRowCount={2}>
        {({ weeks, collected, due }) => (
          <Card>
            <Column>
              <Money amount={collected} variant="title" />
              <Text variant="secondary" color="muted">
                {t('home.trend.summary', { due, weekCount: weeks.length })}
              </Text>
            </Column>
            <BarChart
              title={title}
              categories={weeks.map(week => formatShortDate(week.firstDay))}
              series={[
                {
                  name: t('home.trend.due'),
                  amounts: weeks.map(week => week.due),
                  color: 'muted',
                  isFaint: true,
                },
                {
                  name: t('home.trend.collected'),
                  amounts: weeks.map(week => week.collected),
                  color: 'primary',
                },
              ]}
            />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
