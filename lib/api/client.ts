import { type AxiosRequestConfig, type AxiosResponse, create as createAxios } from 'axios';
import { z } from 'zod';

import type { Adapters } from '@/lib/adapters/types';
import type { Holiday, Household, Language } from '@/lib/domain/rows';
import type { HolidayQuery } from '@/lib/stores/createStores';

import { ApiError } from './ApiError';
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
  pushChanges(changes: readonly PendingChange[]): Promise<ChangeResult[]>;
  listHolidays(query: HolidayQuery): Promise<Holiday[]>;
  listHolidayRegions(country: string): Promise<HolidayRegion[]>;
}

interface ApiClientOptions {
  token?: string;
  /** Aborting it rejects every request, including one whose response is on its way. */
  signal?: AbortSignal;
  /** Awaited before a request rejects with status 401. */
  onUnauthorized?: () => Promise<void>;
}

function toApiError({ status, data, headers }: AxiosResponse): ApiError {
  const body = z.validate(errorBodySchema, data)
    ? data
    : { code: 'unknown', message: `The response has status ${status} and no error body.` };
  const retryAfterSeconds = Number.parseInt(String(headers['retry-after']), 10);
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

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const response = await http.request<Body>(config).catch((error: Error) => {
      throw new ApiError({ status: null, code: 'network', message: error.message });
    });
    if (response.status === 401) await onUnauthorized?.();
    if (response.status >= 300) throw toApiError(response);
    return response.data;
  }

  const get = <Body>(url: string, params: object) => sendRequest<Body>({ url, params });
  const post = <Body>(url: string, data: object = {}) =>
    sendRequest<Body>({ method: 'POST', url, data });

  return {
    requestCode: (email, language) => post('/auth/request', { email, language }),
    verifyCode: (email, code) => post('/auth/verify', { email, code }),
    revokeToken: () => post('/auth/logout'),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/me' }),
    createHousehold: (profile) => post('/households', { profile }),
    joinHousehold: (inviteCode, profile) => post('/households/join', { inviteCode, profile }),
    renewInviteCode: () => post('/households/invite'),
    leaveHousehold: () => post('/households/leave'),
    pullRows: (since) => get('/sync', { since }),
    pushChanges: async (changes) =>
      (await post<{ results: ChangeResult[] }>('/changes', { changes })).results,
    listHolidays: (query) => get('/holidays', query),
    listHolidayRegions: (country) => get('/holidays/regions', { country }),
  };
}
