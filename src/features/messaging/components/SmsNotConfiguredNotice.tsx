import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui';
import { useSmsSettings } from '../api';

/** Renders nothing when the server has an SMS gateway. */
export function SmsNotConfiguredNotice() {
  const { t } = useTranslation();
  return (
    useSmsSettings().data?.isConfigured === false && (
      <Notice
        tone="warning"
        title={t('messaging.notConfigured.title')}
        message={t('messaging.notConfigured.message')}
      />
    )
  );
}
