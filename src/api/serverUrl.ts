import { usePreferences } from '@/lib/preferences';

let defaultServerUrl = '';

export function setDefaultServerUrl(url: string): void {
  defaultServerUrl = url;
}

/** Empty when the build has no default and the user has entered no address yet. */
export function getServerUrl(): string {
  return usePreferences.getState().serverUrl ?? defaultServerUrl;
}
