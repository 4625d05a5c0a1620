import { v4 as generateUuid } from 'uuid';
import { hasErrorCode, isRejection } from './ApiError';

/** The keys of requests that may have been committed although no success response arrived. */
const unresolvedKeysByUrl = new Map<string, string>();

/**
 * Sends with a new Idempotency-Key, or with that of an unresolved request to the same URL.
 *
 * The server then replays the first response if the body is the same. If the user changed the
 * body and the first request was committed, it refuses, so money never moves twice unnoticed.
 */
export async function sendIdempotent<Result>(
  url: string,
  send: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const unresolvedKey = unresolvedKeysByUrl.get(url);
  const key = unresolvedKey ?? generateUuid();
  unresolvedKeysByUrl.delete(url);
  try {
    return await send({ 'Idempotency-Key': key });
  } catch (error) {
    const wasUnresolved = key === unresolvedKey && !hasErrorCode(error, 'idempotency_key_reused');
    if (wasUnresolved || !isRejection(error)) {
      unresolvedKeysByUrl.set(url, key);
    }
    throw error;
  }
}

export function clearUnresolvedKeys(): void {
  unresolvedKeysByUrl.clear();
}
