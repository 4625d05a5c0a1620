import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CASH_ACCOUNTS } from '@/lib/validation';
import { ChipOptions } from '../controls/ChipBar';
import type { Option } from '../controls/Option';
import { SelectBox } from '../controls/SelectBox';
import { Row } from '../primitives/Stack';
import { PickerSheet } from '../sheets/PickerSheet';
import { Field, type ControlledProps } from './Field';

const MAX_CHIP_COUNT = 7;

interface ChoiceFieldProps<Input extends FieldValues, Output> extends ControlledProps<
  Input,
  Output
> {
  options: readonly Option<string>[];
}

/** Chips for a few options, otherwise a picker sheet. */
export function ChoiceField<Input extends FieldValues, Output>(
  props: ChoiceFieldProps<Input, Output>,
) {
  const { control, name, options, ...labels } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selector = { options, value: String(field.value), onChange: field.onChange };
  return (
    <Field {...labels} error={fieldState.error?.message}>
      {options.length <= MAX_CHIP_COUNT ? (
        <Row wraps role="radiogroup" aria-label={labels.label} gap="sm" style={{ rowGap: 0 }}>
          <ChipOptions {...selector} />
        </Row>
      ) : (
        <SelectBox
          label={labels.label}
          text={options.find(option => option.value === field.value)?.label}
          placeholder={t('common.choose')}
          isInvalid={fieldState.invalid}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <PickerSheet title={labels.label} {...selector} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}

export function CashAccountField<Input extends FieldValues, Output>(
  props: ControlledProps<Input, Output>,
) {
  const { t } = useTranslation();
  const options = CASH_ACCOUNTS.map(value => ({ value, label: t(`cashAccounts.${value}`) }));
  return <ChoiceField {...props} options={options} />;
}
