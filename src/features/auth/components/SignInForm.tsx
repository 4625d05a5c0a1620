import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  EmailField,
  FieldList,
  Notice,
  PasswordField,
  Row,
  useFormSubmit,
  useZodForm,
} from '@/ui';
import { useSignIn } from '../api';
import { passwordSchema } from '../validation';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signIn = useSignIn();
  const form = useZodForm(schema, { email: '', password: '' });
  const { submit, notice, isBlocked, isSubmitting } = useFormSubmit({
    form,
    onSubmit: body => signIn.mutateAsync({ body }),
  });
  return (
    <FieldList>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        icon="email-outline"
        placeholder="name@example.com"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password.label')}
        icon="lock-outline"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {notice && <Notice {...notice} />}
      <Row wraps gap="sm" justify="space-between">
        <Button
          label={t('auth.signIn.submit')}
          icon="login"
          isLoading={isSubmitting}
          isDisabled={isBlocked}
          onPress={submit}
        />
        <Button
          variant="plain"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </Row>
    </FieldList>
  );
}
