import { useEffect } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, type ControlledProps } from '@/ui';
import { useBranches, useDefaultBranchId } from '../api';

type BranchFieldProps<Input extends FieldValues, Output> = Omit<
  ControlledProps<Input, Output>,
  'label'
> & { label?: string };

/** A user who has only one branch is not asked. */
export function BranchField<Input extends FieldValues, Output>(
  props: BranchFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const { data: branches = [] } = useBranches();
  const onlyBranchId = useDefaultBranchId();
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;

  // The branches can load after the form has read its default values.
  useEffect(() => {
    if (onlyBranchId && !value) {
      onChange(onlyBranchId);
    }
  }, [onChange, onlyBranchId, value]);

  const options = branches.map(branch => ({ value: branch.id, label: branch.name }));
  return onlyBranchId ? null : (
    <ChoiceField label={t('common.branch')} {...props} options={options} />
  );
}
