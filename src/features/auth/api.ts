import createFetchClient from 'openapi-fetch';
import { api, fetchClient } from '@/api/client';
import type { paths } from '@/api/schema';
import { getServerUrl } from '@/api/serverUrl';
import { endSession, startSession } from '@/api/session';
import { fetchWithTimeout } from '@/api/transport';
import { usePreferences } from '@/lib/preferences';

export function useSignIn() {
  return api.useMutation('post', '/auth/login', { onSuccess: startSession });
}

/** The phone forgets its tokens even when the server cannot be told. */
export function useSignOut() {
  return () => fetchClient.POST('/auth/logout').then(endSession, endSession);
}

export function useCreateInstitution() {
  return api.useMutation('post', '/institutions', { onSuccess: startSession });
}

export function useRequestResetCode() {
  return api.useMutation('post', '/auth/reset');
}

export function useResetPassword() {
  return api.useMutation('post', '/auth/reset/confirm', { onSuccess: startSession });
}

export function useServerUrl(): string {
  return usePreferences(getServerUrl);
}

/** Gives the connection banner a request to retry while nobody is signed in. */
export function useServerHealth() {
  return api.useQuery('get', '/health', undefined, { enabled: useServerUrl() !== '' });
}

export function isMizaniaServer(baseUrl: string): Promise<boolean> {
  return createFetchClient<paths>({ baseUrl, fetch: fetchWithTimeout })
    .GET('/health')
    .then(
      ({ data }) => data?.service === 'mizania',
      () => false,
    );
}
