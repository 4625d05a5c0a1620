import type { Schemas } from '@/api/types';

export const DAYS_LATE_BANDS = [
  '1_to_7',
  '8_to_30',
  '31_to_90',
  'over_90',
] as const satisfies Schemas['DaysLateBand'][];
