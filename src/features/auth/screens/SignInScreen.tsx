import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { languageOptions } from '@/features/settings/languages';
import { updatePreferences, usePreferences } from '@/lib/preferences';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { spacing } from '@/theme';
import {
  Column,
  EmptyState,
  HeadlineCard,
  Logo,
  MenuRow,
  PickerChip,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
} from '@/ui';
import { useServerHealth, useServerUrl } from '../api';
import { ServerSheet } from '../components/ServerSheet';
import { SignInForm } from '../components/SignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const serverUrl = useServerUrl();
  const language = usePreferences(preferences => preferences.language);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  useServerHealth();
  return (
    <Screen hidesHeader>
      <ScrollBody isRefreshable={false}>
        <Row justify="space-between" style={styles.brand}>
          <Logo size={40} />
          <PickerChip
            title={t('settings.preferences.language')}
            icon="translate"
            options={languageOptions}
            value={language}
            onChange={value => updatePreferences({ language: value })}
          />
        </Row>
        <HeadlineCard>
          <Column gap="xs" style={styles.greeting}>
            <Text role="heading" variant="display" color="onPrimary">
              {t('auth.signIn.title')}
            </Text>
            <Text color="onPrimary">{t('auth.signIn.message')}</Text>
          </Column>
        </HeadlineCard>
        {serverUrl ? (
          <Column gap="xl" style={styles.form}>
            <SignInForm />
            <RowGroup>
              <MenuRow
                icon="bank-plus"
                label={t('auth.institution.title')}
                description={t('auth.institution.description')}
                onPress={() => navigation.navigate('CreateInstitution')}
              />
              <MenuRow
                icon="server-outline"
                tone="muted"
                label={t('auth.server.title')}
                description={serverUrl.replace('https://', '')}
                onPress={() => setIsServerSheetOpen(true)}
              />
            </RowGroup>
          </Column>
        ) : (
          <EmptyState
            icon="server-outline"
            title={t('auth.server.missingTitle')}
            message={t('auth.server.hint')}
            action={{ label: t('auth.server.enter'), onPress: () => setIsServerSheetOpen(true) }}
          />
        )}
      </ScrollBody>
      {isServerSheetOpen && <ServerSheet onClose={() => setIsServerSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.lg },
  greeting: { paddingTop: spacing.xxl },
  form: { paddingTop: spacing.sm },
});
