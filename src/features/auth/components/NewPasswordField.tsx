import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField, type TextFieldProps } from '@/ui';

export function NewPasswordField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  return <PasswordField autoComplete="new-password" hint={t('auth.password.hint')} {...props} />;
}
