import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RouteProps } from '@/navigation/types';
import { Button, FormScreen, showErrorToast, showToast, TextField, useZodForm } from '@/ui';
import { useRequestResetCode, useResetPassword } from '../api';
import { Introduction } from '../components/Introduction';
import { NewPasswordField } from '../components/NewPasswordField';
import { newPasswordSchema, RESET_CODE_LENGTH, resetCodeSchema } from '../validation';

const schema = z.object({ code: resetCodeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const requestCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const form = useZodForm(schema, { code: '', newPassword: '' });

  function resendCode() {
    requestCode.mutate(
      { body: { email } },
      { onSuccess: () => showToast(t('auth.reset.codeResent')), onError: showErrorToast },
    );
  }

  async function savePassword(values: z.output<typeof schema>) {
    await resetPassword.mutateAsync({ body: { email, ...values } });
    showToast(t('auth.password.changed'));
  }

  return (
    <FormScreen
      title={t('auth.reset.title')}
      submitLabel={t('auth.reset.submit')}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('auth.reset.resend')}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      }
      form={form}
      onSubmit={savePassword}
    >
      <Introduction
        icon="email-check-outline"
        title={t('auth.reset.codeTitle')}
        message={t('auth.reset.codeMessage', { email })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        icon="dialpad"
        inputMode="numeric"
        autoComplete="one-time-code"
        parseText={text => text.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH)}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.password.new')}
        icon="lock-outline"
      />
    </FormScreen>
  );
}
