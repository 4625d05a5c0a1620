import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { SmsNotConfiguredNotice } from '@/features/messaging/components/SmsNotConfiguredNotice';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  ConfirmationSheet,
  FloatingActions,
  MenuRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  showToast,
} from '@/ui';
import { useLastJobRuns, useReminderRule, useRunDailyJobs } from '../api';
import { JobRunRow } from '../components/JobRunRow';
import { ReminderRuleSheet } from '../components/ReminderRuleSheet';

export function ReminderSettingsScreen() {
  const { t } = useTranslation();
  const ruleQuery = useReminderRule();
  const runsQuery = useLastJobRuns();
  const jobRun = useRunDailyJobs();
  const [isConfirmingRun, setIsConfirmingRun] = useState(false);

  async function runDailyJobs() {
    await jobRun.mutateAsync({});
    showToast(t('collections.jobs.finished'));
  }

  return (
    <Screen title={t('collections.reminders.title')}>
      <ScrollBody>
        <SmsNotConfiguredNotice />
        <QueryView query={ruleQuery}>
          {rule => (
            <>
              <RuleSection rule={rule} />
              <Section title={t('collections.jobs.title')}>
                <QueryView query={runsQuery} skeletonRowCount={2}>
                  {runs => (
                    <RowGroup>
                      <JobRunRow job="overdueCheck" run={runs.overdueCheck} />
                      <JobRunRow job="reminders" run={runs.reminders} />
                    </RowGroup>
                  )}
                </QueryView>
              </Section>
            </>
          )}
        </QueryView>
      </ScrollBody>
      <FloatingActions>
        <Button
          icon="play-outline"
          label={t('collections.jobs.runNow')}
          onPress={() => setIsConfirmingRun(true)}
        />
      </FloatingActions>
      {isConfirmingRun && (
        <ConfirmationSheet
          title={t('collections.jobs.confirmTitle')}
          message={t('collections.jobs.confirmMessage')}
          confirmLabel={t('collections.jobs.runNow')}
          onConfirm={runDailyJobs}
          onClose={() => setIsConfirmingRun(false)}
        />
      )}
    </Screen>
  );
}

function RuleSection({ rule }: { rule: Schemas['ReminderRuleSettings'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { daysBefore, daysAfter } = rule;
  return (
    <Section title={t('collections.reminders.rules')}>
      <RowGroup>
        <MenuRow
          icon="calendar-clock-outline"
          label={t('messaging.events.due_soon')}
          description={t('collections.reminders.before', { count: daysBefore })}
          onPress={() => setIsEditing(true)}
        />
        <MenuRow
          icon="calendar-alert-outline"
          label={t('messaging.events.missed')}
          description={t('collections.reminders.after', {
            count: daysAfter.length,
            days: daysAfter.join(', '),
          })}
          onPress={() => setIsEditing(true)}
        />
        <MenuRow
          icon="text-box-edit-outline"
          label={t('messaging.templates.title')}
          description={t('collections.reminders.templatesHint')}
          onPress={() => navigation.navigate('SmsTemplates')}
        />
      </RowGroup>
      {isEditing && <ReminderRuleSheet rule={rule} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
