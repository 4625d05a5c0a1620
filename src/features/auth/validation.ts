import { t } from 'i18next';
import { z } from 'zod';
import { requireText } from '@/lib/validation';

export const RESET_CODE_LENGTH = 8;

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** Not trimmed, because a space is part of a password. */
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, { error: () => t('auth.password.tooShort') })
  .max(MAX_PASSWORD_LENGTH);

export const resetCodeSchema = z
  .string()
  .length(RESET_CODE_LENGTH, { error: () => t('auth.reset.codeLength') });

/** Converts `loans.example.com/` to `https://loans.example.com`. */
export const serverUrlSchema = requireText(200)
  .transform(text => (text.includes('://') ? text : `https://${text}`))
  .transform(url => url.replace(/^\w+/, scheme => scheme.toLowerCase()).replace(/\/+$/, ''))
  .refine(url => /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(url), {
    error: () => t('auth.server.invalid'),
  })
  .refine(url => __DEV__ || url.startsWith('https://'), {
    error: () => t('auth.server.httpsOnly'),
  });
