import { useEffect } from 'react';
import { io } from 'socket.io-client';
import { useDebouncedCallback } from 'use-debounce';
import { refreshQueries } from './queryClient';
import { getServerUrl } from './serverUrl';
import { useSession } from './session';

const MIN_REFRESH_INTERVAL_MILLISECONDS = 2_000;

/** Refreshes open screens on each live event, and after a reconnect, which may have missed some. */
export function useLiveEvents(): void {
  const accessToken = useSession(session => session.accessToken);
  const refreshThrottled = useDebouncedCallback(refreshQueries, MIN_REFRESH_INTERVAL_MILLISECONDS, {
    leading: true,
    maxWait: MIN_REFRESH_INTERVAL_MILLISECONDS,
  });

  useEffect(() => {
    const socket = io(getServerUrl(), { transports: ['websocket'], auth: { token: accessToken } });
    socket.onAny(refreshThrottled);
    // If the access token has expired, this refresh also renews it, which opens a new socket.
    socket.io.on('reconnect', refreshThrottled);
    socket.on('disconnect', reason => {
      if (reason === 'io server disconnect') {
        refreshThrottled();
        socket.connect();
      }
    });
    return () => {
      socket.disconnect();
    };
  }, [accessToken, refreshThrottled]);
}
