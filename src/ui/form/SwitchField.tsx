import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../controls/SwitchRow';
import { RowGroup } from '../display/Card';
import { Notice } from '../display/Notice';
import type { ControlledProps } from './Field';

export function SwitchField<Input extends FieldValues, Output>(
  props: ControlledProps<Input, Output>,
) {
  const { control, name, label, hint } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <RowGroup>
        <SwitchRow label={label} description={hint} value={field.value} onChange={field.onChange} />
      </RowGroup>
      {!!fieldState.error?.message && <Notice tone="danger" message={fieldState.error.message} />}
    </>
  );
}
