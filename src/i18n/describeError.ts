import { t } from 'i18next';
import { ApiError } from '@/api/ApiError';

/** The message for a request that failed. The server's own message is technical and never shown. */
export function describeError(error: unknown): string {
  return error instanceof ApiError
    ? translateErrorCode(error.code, error.details)
    : t('errors.unexpected');
}

export function translateErrorCode(code: string, details: Record<string, string> = {}): string {
  return t(`errors.${code}`, { replace: details, defaultValue: t('errors.invalid_input') });
}
