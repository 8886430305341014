import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { FakeServer } from '@/dev/fake-server/createFakeServer';
import type { FakeRequest, FakeResponse } from '@/dev/fake-server/routes';
import type { Adapters, LiveSocket } from '@/lib/adapters/types';

import { openFakeSocket } from './fakeSocket';
import { createObservableFlag } from './observableFlag';

/** Answers a request in place of the server. `forwardRequest` lets the server process it. */
type Interceptor = (forwardRequest: () => FakeResponse) => FakeResponse | Promise<FakeResponse>;

/** One phone's connection to a fake server. A route is written as in `POST /changes`. */
export interface FakeNetwork {
  adapters: Pick<Adapters, 'apiBaseUrl' | 'httpAdapter' | 'openSocket' | 'subscribeToNetwork'>;
  /** Every request that the app has attempted, in order. */
  requests: FakeRequest[];
  countOpenSockets(): number;
  /** Turns the phone's network on or off, and tells the app. */
  setConnected(isConnected: boolean): void;
  /** Makes the server unreachable or reachable, without telling the app. */
  setServerReachable(isReachable: boolean): void;
  respondOnce(route: string, response: FakeResponse): void;
  /** Lets the server process the next request, and loses its response. */
  dropNextResponse(route: string): void;
  /** Lets the server process the next request, and holds its response until `release`. */
  holdNextResponse(route: string): { release(): void };
}

function toFakeRequest({ method, url, headers, params, data }: InternalAxiosRequestConfig) {
  return {
    route: `${method?.toUpperCase()} ${url}`,
    token: String(headers.Authorization).replace('Bearer ', ''),
    fields: { ...params, ...JSON.parse(data ?? '{}') },
  };
}

export function createFakeNetwork(server: FakeServer): FakeNetwork {
  const connection = createObservableFlag(true);
  const requests: FakeRequest[] = [];
  const openSockets = new Set<LiveSocket>();
  const interceptors: { route: string; interceptRequest: Interceptor }[] = [];
  let isServerReachable = true;

  const isOnline = () => connection.get() && isServerReachable;

  function closeSocketsIfOffline(): void {
    if (!isOnline()) openSockets.forEach((socket) => socket.close());
  }

  function takeInterceptor(route: string): Interceptor | undefined {
    const index = interceptors.findIndex((interceptor) => interceptor.route === route);
    return index === -1 ? undefined : interceptors.splice(index, 1)[0]?.interceptRequest;
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = toFakeRequest(config);
    requests.push(request);
    if (!isOnline()) throw new Error('Network Error');
    const forwardRequest = () => server.handleRequest(request);
    const interceptRequest = takeInterceptor(request.route);
    const {
      status,
      body,
      headers = {},
    } = interceptRequest ? await interceptRequest(forwardRequest) : forwardRequest();
    return { status, statusText: '', headers, config, data: JSON.stringify(body) ?? '' };
  };

  function openSocket(): LiveSocket {
    const socket = openFakeSocket(server, isOnline());
    openSockets.add(socket);
    socket.addEventListener('close', () => openSockets.delete(socket));
    return socket;
  }

  return {
    adapters: {
      apiBaseUrl: 'https://api.twoshift.test',
      httpAdapter,
      openSocket,
      subscribeToNetwork: connection.subscribe,
    },
    requests,
    countOpenSockets: () => openSockets.size,

    setConnected(isConnected) {
      connection.set(isConnected);
      closeSocketsIfOffline();
    },

    setServerReachable(isReachable) {
      isServerReachable = isReachable;
      closeSocketsIfOffline();
    },

    respondOnce(route, response) {
      interceptors.push({ route, interceptRequest: () => response });
    },

    dropNextResponse(route) {
      const interceptRequest: Interceptor = (forwardRequest) => {
        forwardRequest();
        throw new Error('Network Error');
      };
      interceptors.push({ route, interceptRequest });
    },

    holdNextResponse(route) {
      const isReleased = createObservableFlag(false);
      const interceptRequest: Interceptor = (forwardRequest) => {
        const response = forwardRequest();
        return new Promise((resolve) =>
          isReleased.subscribe((value) => value && resolve(response)),
        );
      };
      interceptors.push({ route, interceptRequest });
      return { release: () => isReleased.set(true) };
    },
  };
}
