import { useTranslation } from 'react-i18next';
import { PickerChip } from '@/ui';
import { useBranches } from '../api';

interface BranchFilterProps {
  /** Undefined selects every branch. */
  value: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

/** A chip for a ChipBar. Hidden from a user who has only one branch. */
export function BranchFilter({ value, onChange }: BranchFilterProps) {
  const { t } = useTranslation();
  const { data: branches = [] } = useBranches();
  if (branches.length < 2) {
    return null;
  }
  return (
    <PickerChip
      title={t('common.branch')}
      icon="map-marker-outline"
      value={value}
      onChange={onChange}
      options={[
        { value: undefined, label: t('common.allBranches') },
        ...branches.map(branch => ({ value: branch.id, label: branch.name })),
      ]}
    />
  );
}
