import { hasErrorCode, ApiError } from './ApiError';
import { getServerUrl } from './serverUrl';
import { endSession, startSession, useSession } from './session';
import { fetchWithTimeout } from './transport';
import type { Schemas } from './types';

let pendingRefresh: Promise<void> | null = null;

/** Sends with the access token. After a 401 it refreshes once, and then ends the session. */
export async function sendAuthorized<Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const { accessToken } = useSession.getState();
  if (!accessToken) {
    return send({});
  }
  try {
    return await send(createAuthorizationHeader());
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
  }
  try {
    if (useSession.getState().accessToken === accessToken) {
      await refreshSession();
    }
    return await send(createAuthorizationHeader());
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      endSession();
    }
    throw error;
  }
}

function createAuthorizationHeader(): Record<string, string> {
  return { Authorization: `Bearer ${useSession.getState().accessToken}` };
}

/** Concurrent callers share one request, because each refresh rotates the token. */
function refreshSession(): Promise<void> {
  pendingRefresh ??= requestNewTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

async function requestNewTokens(): Promise<void> {
  const { refreshToken } = useSession.getState();
  const response = await fetchWithTimeout(
    new Request(`${getServerUrl()}/auth/refresh`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken }),
    }),
  );
  const tokens: Schemas['AuthTokens'] = await response.json();
  // The user may have signed out while the request was in flight.
  if (useSession.getState().refreshToken === refreshToken) {
    startSession(tokens);
  }
}
