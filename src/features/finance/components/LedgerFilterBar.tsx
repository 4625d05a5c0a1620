import type { ReactNode } from 'react';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { DateRangeFilter } from '@/ui';
import type { LedgerFilter } from '../useLedgerFilter';

interface LedgerFilterBarProps {
  value: LedgerFilter;
  onChange: (filter: LedgerFilter) => void;
  /** More chips, after the branch filter. */
  children?: ReactNode;
}

export function LedgerFilterBar({ value, onChange, children }: LedgerFilterBarProps) {
  return (
    <DateRangeFilter value={value} onChange={range => onChange({ ...value, ...range })}>
      <BranchFilter
        value={value.branchId}
        onChange={branchId => onChange({ ...value, branchId })}
      />
      {children}
    </DateRangeFilter>
  );
}
