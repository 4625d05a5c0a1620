import { requireText } from '@/lib/validation';

export const smsBodySchema = requireText(612);

export const PLACEHOLDERS = ['name', 'amount', 'due', 'balance', 'account'] as const;
