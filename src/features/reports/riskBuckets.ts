import type { Schemas } from '@/api/types';
import type { Tone } from '@/theme';

export const tonesByBucket: Record<Schemas['RiskBucket'], Tone> = {
  current: 'success',
  days_1_to_30: 'warning',
  days_31_to_60: 'danger',
  days_61_to_90: 'danger',
  over_90_days: 'danger',
};
