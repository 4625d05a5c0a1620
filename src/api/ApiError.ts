import type { Schemas } from './types';

type ErrorBody = Schemas['ErrorBody'];

export type ErrorCode =
  ErrorBody['code'] | 'offline' | 'server_unreachable' | 'draft_not_saved' | 'unexpected';

/** Every failed request rejects with this. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: ErrorBody['fieldErrors'];
  readonly details: ErrorBody['details'];

  constructor(status: number, code: ErrorCode, body: Partial<ErrorBody> = {}) {
    super(body.message ?? code);
    this.status = status;
    this.code = code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.details = body.details ?? {};
  }
}

/** A proxy's error page has no error code. */
export function parseErrorResponse(status: number, text: string): ApiError {
  const fallbackCode = status >= 502 ? 'server_unreachable' : 'unexpected';
  try {
    const body: Partial<ErrorBody> = JSON.parse(text);
    return new ApiError(status, body.code ?? fallbackCode, body);
  } catch {
    return new ApiError(status, fallbackCode);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when the server, or its database, was not reached. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 502);
}

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  const retryableStatuses = [401, 408, 429];
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !retryableStatuses.includes(error.status)
  );
}
