import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type ControlledProps } from '@/ui';

/** The reference of money sent to a client. */
export function PayoutReferenceField<Input extends FieldValues, Output>(
  props: Pick<ControlledProps<Input, Output>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isOptional
      label={t('loans.overview.reference')}
      hint={t('loans.disburse.referenceHint')}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
