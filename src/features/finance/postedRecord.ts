/** The fields that every form which posts to the journal has in common. */
import { z } from 'zod';
import { useDefaultBranchId } from '@/features/branches/api';
import { getToday } from '@/lib/dates';
import { amountSchema, cashAccountSchema, selectionSchema } from '@/lib/validation';

/** For a field that starts with no account chosen. */
export const cashAccountChoiceSchema = selectionSchema.pipe(cashAccountSchema);

export const postedRecordSchema = z.object({
  amount: amountSchema,
  date: selectionSchema,
  branchId: selectionSchema,
});

export function usePostedRecordDefaults(): z.input<typeof postedRecordSchema> {
  return { amount: '', date: getToday(), branchId: useDefaultBranchId() };
}
