import { useState } from 'react';
import { getMonthRange, getToday, toMonth, type DateRange } from '@/lib/dates';

export interface LedgerParams extends Partial<DateRange> {
  branchId?: string;
}

export interface LedgerFilter extends DateRange {
  branchId?: string;
}

/** Starts from a route's parameters. The range defaults to the month that `to` is in. */
export function useLedgerFilter(params: LedgerParams = {}) {
  const to = params.to ?? getToday();
  const from = params.from ?? getMonthRange(toMonth(to)).from;
  return useState<LedgerFilter>({ from, to, branchId: params.branchId });
}

export function isValidRange({ from, to }: DateRange): boolean {
  return from <= to;
}
