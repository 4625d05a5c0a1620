import { t } from 'i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { toAmountInput } from '@/lib/money';
import {
  allowEmpty,
  amountSchema,
  percentageSchema,
  requireInteger,
  requireText,
} from '@/lib/validation';

const MAX_TERM_COUNT = 520;

export const wholeAmountSchema = amountSchema.refine(amount => Number.isInteger(Number(amount)), {
  error: () => t('products.form.wholeAmount'),
});

export const productSchema = z.object({
  name: requireText(),
  period: z.enum(['monthly', 'weekly']),
  rateType: z.enum(['flat', 'reducing']),
  ratePct: percentageSchema,
  feePct: percentageSchema.refine(percentage => Number(percentage) < 100, {
    error: () => t('products.form.feeTooHigh'),
  }),
  minAmount: wholeAmountSchema,
  maxAmount: wholeAmountSchema,
  minTerm: requireInteger(1, MAX_TERM_COUNT),
  maxTerm: requireInteger(1, MAX_TERM_COUNT),
  penaltyPctPerDay: percentageSchema,
  penaltyCapPct: allowEmpty(percentageSchema),
  graceDays: requireInteger(0, 365),
  active: z.boolean(),
});

export type ProductFormValues = z.input<typeof productSchema>;

export const NEW_PRODUCT_VALUES: ProductFormValues = {
  name: '',
  period: 'monthly',
  rateType: 'flat',
  ratePct: '',
  feePct: '0',
  minAmount: '',
  maxAmount: '',
  minTerm: '1',
  maxTerm: '12',
  penaltyPctPerDay: '0',
  // An installment's penalty then never exceeds the installment itself.
  penaltyCapPct: '100',
  graceDays: '0',
  active: true,
};

export function toFormValues(product: Schemas['LoanProductDetail']): ProductFormValues {
  return {
    ...product,
    minAmount: toAmountInput(product.minAmount),
    maxAmount: toAmountInput(product.maxAmount),
    minTerm: String(product.minTerm),
    maxTerm: String(product.maxTerm),
    penaltyCapPct: product.penaltyCapPct ?? '',
    graceDays: String(product.graceDays),
  };
}
