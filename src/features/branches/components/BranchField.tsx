import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, type ControlledProps } from '@/ui';
import { useBranches } from '../api';

type BranchFieldProps<Input extends FieldValues, Output> = Omit<
  ControlledProps<Input, Output>,
  'label'
> & { label?: string };

/** Hidden from a user who has only one branch, which `useDefaultBranchId` has filled in. */
export function BranchField<Input extends FieldValues, Output>(
  props: BranchFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const { data: branches = [] } = useBranches();
  const options = branches.map(branch => ({ value: branch.id, label: branch.name }));
  const value = useWatch({ control: props.control, name: props.name });
  return branches.length === 1 && value ? null : (
    <ChoiceField label={t('common.branch')} {...props} options={options} />
  );
}
