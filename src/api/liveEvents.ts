import { useEffect, useRef } from 'react';
import { io } from 'socket.io-client';
import { useDebouncedCallback } from 'use-debounce';
import { refreshQueries } from './queryClient';
import { getServerUrl } from './serverUrl';
import { useSession } from './session';

const MIN_REFRESH_INTERVAL_MILLISECONDS = 2_000;
const RETRY_DELAY_MILLISECONDS = 5_000;

/** Refreshes open screens on each live event, and after a reconnect, which may have missed some. */
export function useLiveEvents(): void {
  const accessToken = useSession(session => session.accessToken);
  const hasBeenInterruptedRef = useRef(false);
  const refreshThrottled = useDebouncedCallback(refreshQueries, MIN_REFRESH_INTERVAL_MILLISECONDS, {
    leading: true,
    maxWait: MIN_REFRESH_INTERVAL_MILLISECONDS,
  });

  useEffect(() => {
    const socket = io(getServerUrl(), { transports: ['websocket'], auth: { token: accessToken } });
    socket.onAny(refreshThrottled);
    socket.on('connect', () => {
      if (hasBeenInterruptedRef.current) {
        refreshThrottled();
      }
    });

    // The library reconnects after a network failure, but not after the server refuses or ends
    // the connection. The refresh renews an expired access token, which opens a new socket.
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    function handleInterruption() {
      hasBeenInterruptedRef.current = true;
      if (!socket.active) {
        refreshThrottled();
        retryTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MILLISECONDS);
      }
    }
    socket.on('connect_error', handleInterruption);
    socket.on('disconnect', handleInterruption);

    return () => {
      clearTimeout(retryTimer);
      socket.off('disconnect', handleInterruption);
      socket.disconnect();
    };
  }, [accessToken, refreshThrottled]);
}
