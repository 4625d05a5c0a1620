import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import { useCurrentUser } from '@/api/currentUser';
import { useDevice } from '@/device/DeviceContext';
import { useSignOut } from '@/features/auth/api';
import { useBackButton } from '@/lib/useBackButton';
import { spacing } from '@/theme';
import { Avatar, Button, Column, IconTile, Screen, ScrollBody, Text, Touchable } from '@/ui';
import { PasswordUnlockForm } from '../components/PasswordUnlockForm';
import { unlock } from '../lockState';

export function LockScreen() {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const [usesPassword, setUsesPassword] = useState(false);

  async function unlockWithBiometrics() {
    if (await biometrics.authenticate({ prompt: t('lock.prompt'), cancel: t('common.cancel') })) {
      unlock();
    }
  }

  const promptOnOpen = useEffectEvent(unlockWithBiometrics);
  useEffect(() => void promptOnOpen(), []);
  // Otherwise the button would navigate the screens underneath.
  useBackButton(() => BackHandler.exitApp());

  return (
    <Screen hidesHeader>
      <ScrollBody isRefreshable={false}>
        <Column align="center" gap="md" style={styles.greeting}>
          <Avatar name={user.name} size={80} />
          <Column gap="xs">
            <Text role="heading" variant="largeTitle" align="center">
              {t('lock.greeting', { name: user.name.split(' ')[0] })}
            </Text>
            <Text color="muted" align="center">
              {t('lock.locked')}
            </Text>
          </Column>
        </Column>
        {usesPassword ? (
          <PasswordUnlockForm />
        ) : (
          <Touchable onPress={unlockWithBiometrics} style={styles.sensor}>
            <IconTile name="fingerprint" size={88} />
            <Text weight="medium" align="center">
              {t('lock.useBiometrics')}
            </Text>
          </Touchable>
        )}
        <Column align="center">
          <Button
            variant="plain"
            label={t(usesPassword ? 'lock.useBiometrics' : 'lock.usePassword')}
            onPress={usesPassword ? unlockWithBiometrics : () => setUsesPassword(true)}
          />
          {usesPassword && (
            <Button variant="plain" label={t('auth.signOut.confirm')} onPress={signOut} />
          )}
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingTop: spacing.xxl * 2.5, paddingBottom: spacing.lg },
  sensor: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
});
