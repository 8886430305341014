import { AxiosHeaders, type AxiosResponse, create as createAxios } from 'axios';
import { z } from 'zod';

import type { Adapters } from '@/lib/adapters/types';
import type { Holiday, Household, Language } from '@/lib/domain/rows';
import type { HolidayQuery } from '@/lib/stores/createStores';

import { ApiError } from './ApiError';
import type { Method, Path, RouteInput, RouteOutput } from './routeTypes';
import type {
  ChangeResult,
  Credentials,
  HolidayRegion,
  OnboardingProfile,
  PendingChange,
  SyncResponse,
} from './types';

const REQUEST_TIMEOUT_MS = 30_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** One method for each route. Each rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<Credentials>;
  revokeToken(): Promise<void>;
  deleteAccount(): Promise<void>;
  createHousehold(profile: OnboardingProfile): Promise<Household>;
  joinHousehold(inviteCode: string, profile: OnboardingProfile): Promise<Household>;
  renewInviteCode(): Promise<Household>;
  leaveHousehold(): Promise<void>;
  pullRows(since?: string): Promise<SyncResponse>;
  pushChanges(changes: PendingChange[]): Promise<ChangeResult[]>;
  listHolidays(query: HolidayQuery): Promise<Holiday[]>;
  listHolidayRegions(country: string): Promise<HolidayRegion[]>;
}

interface ApiClientOptions {
  token?: string;
  /** Aborting it rejects every request, including one that is in flight. */
  signal?: AbortSignal;
  /** Awaited before a request rejects with status 401. */
  onUnauthorized?: () => Promise<void>;
}

function toApiError({ status, data, headers }: AxiosResponse): ApiError {
  const body = z.validate(errorBodySchema, data)
    ? data
    : { code: 'unknown', message: `The response has status ${status} and no error body.` };
  const retryAfter = headers instanceof AxiosHeaders ? headers.get('Retry-After') : null;
  const retryAfterSeconds = Number.parseInt(String(retryAfter), 10);
  return new ApiError({
    ...body,
    status,
    retryAfterMs: Number.isNaN(retryAfterSeconds) ? null : retryAfterSeconds * 1000,
  });
}

export function createApiClient(
  { apiBaseUrl, httpAdapter }: Pick<Adapters, 'apiBaseUrl' | 'httpAdapter'>,
  { token, signal, onUnauthorized }: ApiClientOptions = {},
): ApiClient {
  const http = createAxios({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
    // Every status resolves, so a rejection from axios means that no response arrived.
    validateStatus: () => true,
  });

  async function sendRequest<M extends Method, P extends Path>(
    method: M,
    url: P,
    { data, params }: RouteInput<P, M> = {},
  ): Promise<RouteOutput<P, M>> {
    const response = await http.request({ method, url, data, params }).catch((error: Error) => {
      throw new ApiError({ status: null, code: 'network', message: error.message });
    });
    if (response.status === 401) await onUnauthorized?.();
    if (response.status >= 300) throw toApiError(response);
    return response.data;
  }

  return {
    requestCode: (email, language) =>
      sendRequest('post', '/auth/request', { data: { email, language } }),
    verifyCode: (email, code) => sendRequest('post', '/auth/verify', { data: { email, code } }),
    revokeToken: () => sendRequest('post', '/auth/logout'),
    deleteAccount: () => sendRequest('delete', '/me'),
    createHousehold: (profile) => sendRequest('post', '/households', { data: { profile } }),
    joinHousehold: (inviteCode, profile) =>
      sendRequest('post', '/households/join', { data: { inviteCode, profile } }),
    renewInviteCode: () => sendRequest('post', '/households/invite'),
    leaveHousehold: () => sendRequest('post', '/households/leave'),
    pullRows: (since) => sendRequest('get', '/sync', { params: { since } }),
    pushChanges: async (changes) =>
      (await sendRequest('post', '/changes', { data: { changes } })).results,
    listHolidays: ({ region, ...query }) =>
      sendRequest('get', '/holidays', { params: { ...query, region: region ?? undefined } }),
    listHolidayRegions: (country) =>
      sendRequest('get', '/holidays/regions', { params: { country } }),
  };
}
