import type { Adapters, LiveSocket, Unsubscribe } from '@/lib/adapters/types';

import { getBackoffDelay } from './backoff';

/** The server also accepts a socket that it is about to refuse, so opening alone is no success. */
const STABLE_CONNECTION_MS = 10_000;

/**
 * Keeps a socket to `/live` open, reconnecting with backoff. Calls `onPossibleChange` for each
 * message, and when the socket opens or is lost, because messages in between are not replayed.
 */
export function subscribeToLiveUpdates(
  { apiBaseUrl, openSocket, clock }: Pick<Adapters, 'apiBaseUrl' | 'openSocket' | 'clock'>,
  token: string,
  onPossibleChange: () => void,
): Unsubscribe {
  const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let isSubscribed = true;
  let failureCount = 0;
  let cancelReconnect: (() => void) | undefined;
  let socket = connectSocket();

  function connectSocket(): LiveSocket {
    const newSocket = openSocket(url);
    let openedAt: number | null = null;

    function addListener(type: 'open' | 'message' | 'close', listener: () => void): void {
      newSocket.addEventListener(type, () => {
        if (isSubscribed) listener();
      });
    }

    addListener('open', () => {
      openedAt = clock.now();
      newSocket.send(JSON.stringify({ token }));
      onPossibleChange();
    });
    addListener('message', onPossibleChange);
    addListener('close', () => {
      const wasStable = openedAt !== null && clock.now() - openedAt >= STABLE_CONNECTION_MS;
      failureCount = wasStable ? 1 : failureCount + 1;
      cancelReconnect = clock.startTimer(() => {
        socket = connectSocket();
      }, getBackoffDelay(failureCount));
      if (openedAt !== null) onPossibleChange();
    });
    return newSocket;
  }

  return () => {
    isSubscribed = false;
    cancelReconnect?.();
    socket.close();
  };
}
