import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateInput, type DateInputProps } from '../controls/DateInput';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../primitives/Stack';
import { Field, type ControlledProps } from './Field';

interface DateFieldProps<Input extends FieldValues, Output>
  extends ControlledProps<Input, Output>, Pick<DateInputProps, 'min' | 'max' | 'initialDate'> {}

export function DateField<Input extends FieldValues, Output>(props: DateFieldProps<Input, Output>) {
  const { control, name, label, hint, isOptional, ...limits } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <Row gap="xs">
        <Column isFlexible>
          <DateInput
            {...limits}
            label={label}
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        </Column>
        {isOptional && !!field.value && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => field.onChange('')}
          />
        )}
      </Row>
    </Field>
  );
}
