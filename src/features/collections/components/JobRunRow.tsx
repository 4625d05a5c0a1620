import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { spacing } from '@/theme';
import { Column, IconTile, Notice, Row, Text } from '@/ui';

const iconsByJob = { overdueCheck: 'weather-night', reminders: 'weather-sunset-up' } as const;

interface JobRunRowProps {
  job: keyof Schemas['LastJobRuns'];
  run: Schemas['JobRunSummary'] | null;
}

export function JobRunRow({ job, run }: JobRunRowProps) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start" style={styles.row}>
      <IconTile name={iconsByJob[job]} size={36} />
      <Column isFlexible gap="sm">
        <Column>
          <Text weight="medium">{t(`collections.jobs.${job}.title`)}</Text>
          <Text variant="secondary" color="muted">
            {t(`collections.jobs.${job}.schedule`)}
          </Text>
        </Column>
        <Column>
          <Text variant="secondary" weight="semibold">
            {run
              ? t('collections.jobs.lastRun', { time: formatInstant(run.startedAt) })
              : t('collections.jobs.neverRun')}
          </Text>
          {run && (
            <Text variant="secondary" color="muted">
              {t(`collections.jobs.${job}.result`, { count: run.resultCount })}
            </Text>
          )}
        </Column>
        {!!run?.failedCount && (
          <Notice
            tone="danger"
            message={t('collections.jobs.failed', { count: run.failedCount })}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md + 2 } });
