import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCurrentUser } from '@/api/currentUser';
import { useSignIn } from '@/features/auth/api';
import { Button, FieldList, Notice, PasswordField, Row, useFormSubmit, useZodForm } from '@/ui';
import { unlock } from '../lockState';

const schema = z.object({ password: z.string().min(1) });

/** The server checks the password, because the phone stores nothing derived from it. */
export function PasswordUnlockForm() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const signIn = useSignIn();
  const form = useZodForm(schema, { password: '' });
  const { submit, notice, isSubmitting } = useFormSubmit({
    form,
    worksOffline: true,
    onSubmit: ({ password }) => signIn.mutateAsync({ body: { email, password } }).then(unlock),
  });
  return (
    <FieldList>
      <PasswordField
        autoFocus
        control={form.control}
        name="password"
        label={t('lock.password')}
        icon="lock-outline"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {notice && <Notice {...notice} />}
      <Row justify="center">
        <Button label={t('lock.unlock')} isLoading={isSubmitting} onPress={submit} />
      </Row>
    </FieldList>
  );
}
