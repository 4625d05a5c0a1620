import type { Schemas } from '@/api/types';

export const roles = [
  'officer',
  'manager',
  'accountant',
  'hr',
  'admin',
] as const satisfies Schemas['Role'][];
