import type { Adapters, LiveSocket, Unsubscribe } from '@/lib/adapters/types';

import { getBackoffDelay } from './backoff';

/**
 * Keeps a socket to `/live` open, reconnecting with backoff. The server sends its first message on
 * accepting the token, which covers the writes that happened while there was no socket.
 */
export function subscribeToLiveUpdates(
  { apiBaseUrl, openSocket, clock }: Pick<Adapters, 'apiBaseUrl' | 'openSocket' | 'clock'>,
  token: string,
  requestSync: () => void,
): Unsubscribe {
  const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let isSubscribed = true;
  let failureCount = 0;
  let cancelReconnect: (() => void) | undefined;
  let socket: LiveSocket;

  function handleMessage(): void {
    if (!isSubscribed) return;
    failureCount = 0;
    requestSync();
  }

  function handleClose(): void {
    if (!isSubscribed) return;
    failureCount += 1;
    cancelReconnect = clock.startTimer(connectSocket, getBackoffDelay(failureCount));
    // A sync finds the cause: an outage, a revoked token or a departure from the household.
    if (failureCount === 1) requestSync();
  }

  function connectSocket(): void {
    socket = openSocket(url);
    socket.addEventListener('open', () => {
      if (isSubscribed) socket.send(JSON.stringify({ token }));
    });
    socket.addEventListener('message', handleMessage);
    socket.addEventListener('close', handleClose);
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    cancelReconnect?.();
    socket.close();
  };
}
