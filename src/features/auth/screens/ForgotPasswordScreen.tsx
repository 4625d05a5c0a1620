import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '@/lib/validation';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Button, EmailField, FormScreen, useZodForm } from '@/ui';
import { useRequestResetCode } from '../api';
import { Introduction } from '../components/Introduction';

const schema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ route }: RouteProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestCode = useRequestResetCode();
  const form = useZodForm(schema, { email: route.params.email });

  function openCodeEntry(values: z.output<typeof schema>) {
    form.reset(values);
    navigation.navigate('ResetPassword', values);
  }

  async function sendCode(body: z.output<typeof schema>) {
    await requestCode.mutateAsync({ body });
    openCodeEntry(body);
  }

  return (
    <FormScreen
      title={t('auth.reset.title')}
      submitLabel={t('auth.reset.sendCode')}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('auth.reset.haveCode')}
          onPress={form.handleSubmit(openCodeEntry)}
        />
      }
      form={form}
      onSubmit={sendCode}
    >
      <Introduction
        icon="lock-reset"
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        icon="email-outline"
        placeholder="name@example.com"
      />
    </FormScreen>
  );
}
