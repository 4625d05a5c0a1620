import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NewPasswordField } from '@/features/auth/components/NewPasswordField';
import { newPasswordSchema, passwordSchema } from '@/features/auth/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { FormScreen, Notice, PasswordField, showToast, useZodForm } from '@/ui';
import { useChangePassword } from '../api';

const schema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const changePassword = useChangePassword();
  const form = useZodForm(schema, { currentPassword: '', newPassword: '' });

  async function savePassword(body: z.output<typeof schema>) {
    await changePassword.mutateAsync({ body });
    showToast(t('auth.password.changed'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.links.ChangePassword')} form={form} onSubmit={savePassword}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.password.current')}
        autoComplete="current-password"
      />
      <NewPasswordField control={form.control} name="newPassword" label={t('auth.password.new')} />
      <Notice tone="muted" message={t('settings.profile.otherSignIns')} />
    </FormScreen>
  );
}
