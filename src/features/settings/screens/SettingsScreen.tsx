import { useTranslation } from 'react-i18next';
import { useServerUrl } from '@/features/auth/api';
import { LockSetting } from '@/features/lock/components/LockSetting';
import { updatePreferences, usePreferences } from '@/lib/preferences';
import { Card, Field, Screen, ScrollBody, Section, SegmentedControl, Text } from '@/ui';
import { version } from '../../../../package.json';
import { LinkSection } from '../components/LinkSection';
import { languageOptions } from '../languages';
import { accountLinks, institutionLinks, lendingSetupLinks } from '../links';

const appearances = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appearance, language } = usePreferences();
  const serverUrl = useServerUrl();
  return (
    <Screen title={t('settings.links.Settings')}>
      <ScrollBody isRefreshable={false}>
        <Section title={t('settings.sections.thisPhone')}>
          <Card>
            <Field label={t('settings.preferences.appearance')}>
              <SegmentedControl
                options={appearances.map(value => ({
                  value,
                  label: t(`settings.preferences.${value}`),
                }))}
                value={appearance}
                onChange={value => updatePreferences({ appearance: value })}
              />
            </Field>
            <Field label={t('settings.preferences.language')}>
              <SegmentedControl
                options={languageOptions}
                value={language}
                onChange={value => updatePreferences({ language: value })}
              />
            </Field>
          </Card>
          <LockSetting />
        </Section>
        <LinkSection
          title={t('settings.sections.institution')}
          links={institutionLinks}
          tone="info"
        />
        <LinkSection title={t('settings.sections.lending')} links={lendingSetupLinks} />
        <LinkSection title={t('settings.sections.account')} links={accountLinks} tone="muted" />
        <Text variant="caption" color="muted" align="center">
          {`Mizania ${version} · ${serverUrl.replace('https://', '')}`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
