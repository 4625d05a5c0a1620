import { useState } from 'react';
import type { DateRange } from '@/lib/dates';
import { getPresetRange } from '@/ui';

export interface ReportFilter extends DateRange {
  branchId?: string;
}

/** Starts at this month, except for the values in `initial`. */
export function useReportFilter(initial: Partial<ReportFilter> = {}) {
  const thisMonth = getPresetRange('thisMonth');
  const { from = thisMonth.from, to = thisMonth.to, branchId } = initial;
  return useState<ReportFilter>({ from, to, branchId });
}

export function isValidRange({ from, to }: DateRange): boolean {
  return from <= to;
}
