import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  FloatingActions,
  MenuRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  SegmentedControl,
  showErrorToast,
  showToast,
  type IconName,
} from '@/ui';
import { useSmsSettings, useSmsTemplates, useUpdateSmsSettings } from '../api';
import { SmsNotConfiguredNotice } from '../components/SmsNotConfiguredNotice';
import { getTemplateName } from '../descriptions';

type Template = Schemas['SmsTemplateSummary'];

const LANGUAGES = ['en', 'sw'] as const;

const iconsByEvent: Record<Template['event'], IconName> = {
  disbursed: 'cash-fast',
  due_soon: 'calendar-clock-outline',
  missed: 'calendar-alert-outline',
  payment_received: 'check-circle-outline',
  custom: 'message-text-outline',
};

export function SmsTemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSmsTemplates();
  return (
    <Screen title={t('messaging.templates.title')}>
      <ScrollBody>
        <SmsNotConfiguredNotice />
        <QueryView query={query}>
          {templates => {
            const custom = templates.filter(template => template.event === 'custom');
            const automatic = templates.filter(template => template.event !== 'custom');
            return (
              <>
                <LanguageSection />
                <Section title={t('messaging.templates.automatic')}>
                  <TemplateRows templates={automatic} />
                </Section>
                <Section title={t('messaging.templates.custom')}>
                  {custom.length > 0 ? (
                    <TemplateRows templates={custom} />
                  ) : (
                    <Notice tone="muted" message={t('messaging.templates.noCustom')} />
                  )}
                </Section>
              </>
            );
          }}
        </QueryView>
      </ScrollBody>
      <FloatingActions>
        <Button
          icon="plus"
          label={t('messaging.templates.new')}
          onPress={() => navigation.navigate('SmsTemplateForm')}
        />
      </FloatingActions>
    </Screen>
  );
}

function LanguageSection() {
  const { t } = useTranslation();
  const { data: settings } = useSmsSettings();
  const update = useUpdateSmsSettings();

  function changeLanguage(language: Schemas['SmsLanguage']) {
    const onSuccess = () => showToast(t(`messaging.templates.languageChanged.${language}`));
    update.mutate({ body: { language } }, { onSuccess, onError: showErrorToast });
  }

  return (
    settings && (
      <Section title={t('messaging.templates.language')}>
        <SegmentedControl
          value={settings.language}
          onChange={changeLanguage}
          options={LANGUAGES.map(value => ({ value, label: t(`messaging.languages.${value}`) }))}
        />
      </Section>
    )
  );
}

function TemplateRows({ templates }: { templates: Template[] }) {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {templates.map(template => (
        <MenuRow
          key={template.id}
          icon={iconsByEvent[template.event]}
          label={getTemplateName(template)}
          description={template.body}
          onPress={() => navigation.navigate('SmsTemplateForm', { template })}
        />
      ))}
    </RowGroup>
  );
}
