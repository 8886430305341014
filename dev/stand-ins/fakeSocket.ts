import type { FakeServer } from '@/dev/fake-server/createFakeServer';
import type { LiveSocket, Unsubscribe } from '@/lib/adapters/types';

type EventType = Parameters<LiveSocket['addEventListener']>[0];

/** Opens a socket to `server`. Like a real one, it dispatches its events asynchronously. */
export function openFakeSocket(server: FakeServer, isReachable: boolean): LiveSocket {
  const listeners: { type: EventType; listener: () => void }[] = [];
  let unsubscribe: Unsubscribe | undefined;
  let isClosed = false;

  function dispatchEvent(type: EventType): void {
    void Promise.resolve().then(() =>
      listeners.filter((entry) => entry.type === type).forEach(({ listener }) => listener()),
    );
  }

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    unsubscribe?.();
    dispatchEvent('close');
  }

  if (isReachable) dispatchEvent('open');
  else close();

  return {
    addEventListener: (type, listener) => listeners.push({ type, listener }),
    close,
    send(data) {
      if (isClosed) return;
      unsubscribe = server.subscribe(JSON.parse(data).token, {
        onChange: () => dispatchEvent('message'),
        onClose: close,
      });
    },
  };
}
