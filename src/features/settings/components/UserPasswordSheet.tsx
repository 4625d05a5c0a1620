import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { NewPasswordField } from '@/features/auth/components/NewPasswordField';
import { newPasswordSchema } from '@/features/auth/validation';
import { FormSheet, showToast, useZodForm } from '@/ui';
import { useSetUserPassword } from '../api';

const schema = z.object({ password: newPasswordSchema });

interface UserPasswordSheetProps {
  user: Schemas['UserSummary'];
  onClose: () => void;
}

export function UserPasswordSheet({ user, onClose }: UserPasswordSheetProps) {
  const { t } = useTranslation();
  const setPassword = useSetUserPassword();
  const form = useZodForm(schema, { password: '' });

  async function savePassword(body: z.output<typeof schema>) {
    await setPassword.mutateAsync({ params: { path: { user_id: user.id } }, body });
    showToast(t('auth.password.changed'));
    onClose();
  }

  return (
    <FormSheet
      title={t('settings.users.setPassword')}
      subtitle={user.name}
      form={form}
      onSubmit={savePassword}
      onClose={onClose}
    >
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password.new')}
        hint={t('settings.users.setPasswordHint')}
        autoComplete="off"
      />
    </FormSheet>
  );
}
