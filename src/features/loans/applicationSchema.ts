import { t } from 'i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { wholeAmountSchema } from '@/features/products/productSchema';
import { requireInteger, requireText } from '@/lib/validation';

/** `availableLimit` is undefined until it has loaded. The server checks it again on submit. */
export function buildApplicationSchema(
  product: Schemas['LoanProductDetail'],
  availableLimit: string | undefined,
) {
  const { minAmount, maxAmount, minTerm, maxTerm } = product;
  return z.object({
    principal: wholeAmountSchema
      .refine(amount => Number(amount) <= Number(availableLimit ?? Infinity), {
        error: () => t('loans.errors.credit_limit_exceeded', { availableLimit }),
      })
      .refine(
        amount => Number(amount) >= Number(minAmount) && Number(amount) <= Number(maxAmount),
        {
          error: () => t('loans.errors.amount_out_of_range', { minAmount, maxAmount }),
        },
      ),
    termCount: requireInteger(minTerm, maxTerm),
    purpose: requireText(200),
  });
}

export type ApplicationSchema = ReturnType<typeof buildApplicationSchema>;
