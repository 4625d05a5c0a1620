/** Form rules that give an answer before a request is sent. The server has the last word. */
import { t } from 'i18next';
import { z } from 'zod';

z.config({
  customError: issue =>
    issue.code === 'too_big' && issue.origin === 'string'
      ? t('validation.tooLong', { count: Number(issue.maximum) })
      : t('validation.required'),
});

const AMOUNT_PATTERN = /^\d+(\.\d{1,2})?$/;

export function requireText(maxLength = 120) {
  return z.string().trim().min(1).max(maxLength);
}

export function allowText(maxLength = 200) {
  return z.string().trim().max(maxLength);
}

export const noteSchema = requireText(2000);

/** For a choice or date field, whose value is '' until one is picked. */
export const selectionSchema = z.string().min(1, { error: () => t('validation.choose') });

export const CASH_ACCOUNTS = ['mpesa', 'cash', 'bank'] as const;

export const cashAccountSchema = z.enum(CASH_ACCOUNTS);

export const emailSchema = requireText(254).pipe(z.email({ error: () => t('validation.email') }));

export const phoneSchema = requireText(30).regex(/^(0\d{3} ?\d{3} ?\d{3}|\+[\d ]{8,18})$/, {
  error: () => t('errors.invalid_phone'),
});

export const nationalIdSchema = requireText(14);

export const nonNegativeAmountSchema = requireText(13).regex(AMOUNT_PATTERN, {
  error: () => t('validation.amount'),
});

export const amountSchema = nonNegativeAmountSchema.refine(amount => Number(amount) > 0, {
  error: () => t('validation.positive'),
});

export const percentageSchema = requireText(10).refine(
  text => /^\d+(\.\d{1,6})?$/.test(text) && Number(text) <= 100,
  { error: () => t('validation.percentage') },
);

/** Typed as text, submitted as a number. */
export function requireInteger(min: number, max: number) {
  return requireText(10)
    .refine(text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, {
      error: () => t('validation.integer', { min, max }),
    })
    .transform(Number);
}

/** Accepts an empty field and submits it as null. */
export function allowEmpty<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}
