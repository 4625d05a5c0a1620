/** The fields that every form which posts to the journal has in common. */
import { z } from 'zod';
import { useDefaultBranchId } from '@/features/branches/api';
import { getToday } from '@/lib/dates';
import { amountSchema, selectionSchema } from '@/lib/validation';

export const cashAccountSchema = selectionSchema.pipe(z.enum(['cash', 'bank', 'mpesa']));

export const postedRecordSchema = z.object({
  amount: amountSchema,
  date: selectionSchema,
  branchId: selectionSchema,
});

export function usePostedRecordDefaults(): z.input<typeof postedRecordSchema> {
  return { amount: '', date: getToday(), branchId: useDefaultBranchId() };
}
