import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/DeviceContext';
import { updatePreferences, usePreferences } from '@/lib/preferences';
import { RowGroup, SwitchRow } from '@/ui';
import { LOCK_DELAY_MINUTES } from '../lockState';

export function LockSetting() {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const isEnabled = usePreferences(preferences => preferences.isBiometricUnlockEnabled);
  const { data: isAvailable } = useQuery({
    queryKey: ['biometrics'],
    queryFn: () => biometrics.isAvailable(),
  });
  const isUnavailable = isAvailable === false && !isEnabled;

  /** The sensor must recognize the user once before the app depends on it. */
  async function changeSetting(isBiometricUnlockEnabled: boolean) {
    const labels = { prompt: t('lock.prompt'), cancel: t('common.cancel') };
    if (!isBiometricUnlockEnabled || (await biometrics.authenticate(labels))) {
      updatePreferences({ isBiometricUnlockEnabled });
    }
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="fingerprint"
        label={t('lock.setting')}
        description={
          isUnavailable ? t('lock.unavailable') : t('lock.hint', { minutes: LOCK_DELAY_MINUTES })
        }
        value={isEnabled}
        isDisabled={isUnavailable}
        onChange={changeSetting}
      />
    </RowGroup>
  );
}
