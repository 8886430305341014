/** Arranges accounts and rows through the real API. */
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { LIMITS } from '@/constants/limits';
import { TIME_ZONE } from '@/dev/factories';
import { fetchLatestCode } from '@/dev/mailbox';
import { type ApiClient, createApiClient } from '@/lib/api/client';
import type { OnboardingProfile } from '@/lib/api/types';
import { TABLE_NAME_BY_ENTITY } from '@/lib/domain/edits';
import type { User } from '@/lib/domain/rows';

import { API_BASE_URL } from './addresses';

const CONNECTION = { apiBaseUrl: API_BASE_URL, httpAdapter: 'http' } as const;
const ANA_PROFILE = {
  displayName: 'Ana',
  colour: 'rose',
  timeZone: TIME_ZONE,
  country: 'ES',
} as const;
const LUIS_PROFILE = { ...ANA_PROFILE, displayName: 'Luis', colour: 'blue' } as const;

export interface TestMember {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
}

type TableName = (typeof TABLE_NAME_BY_ENTITY)[keyof typeof TABLE_NAME_BY_ENTITY];

export function createEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns a signed-in user without a household. */
export async function signUp(email = createEmail()): Promise<TestMember> {
  const anonymousApi = createApiClient(CONNECTION);
  await anonymousApi.requestCode(email, 'en');
  const { code } = await fetchLatestCode(API_BASE_URL, email);
  const { token, user } = await anonymousApi.verifyCode(email, code);
  return { id: user.id, email, token, api: createApiClient(CONNECTION, { token }) };
}

/** Returns Ana, alone in a new household. */
export async function createSoleMember(profile: Partial<OnboardingProfile> = {}) {
  const member = await signUp();
  const { inviteCode } = await member.api.createHousehold({ ...ANA_PROFILE, ...profile });
  return { ...member, inviteCode };
}

export async function createCouple(
  anaProfile: Partial<OnboardingProfile> = {},
  luisProfile: Partial<OnboardingProfile> = {},
) {
  const [ana, luis] = await Promise.all([createSoleMember(anaProfile), signUp()]);
  await luis.api.joinHousehold(ana.inviteCode, { ...LUIS_PROFILE, ...luisProfile });
  return { ana, luis };
}

export async function fetchUser(member: TestMember): Promise<User> {
  return (await member.api.pullRows()).user;
}

/** Stores rows from `dev/factories` as `member`, who must be their owner. */
export async function saveRows(
  member: TestMember,
  rows: Partial<Record<TableName, object[]>>,
): Promise<void> {
  const updatedAt = new Date().toISOString();
  const changes = Object.entries(TABLE_NAME_BY_ENTITY).flatMap(([entity, tableName]) =>
    (rows[tableName] ?? []).map((row) => ({
      id: randomUUID(),
      entity,
      op: 'upsert',
      payload: { ...row, updatedAt },
    })),
  );
  while (changes.length > 0) {
    const results = await member.api.pushChanges(changes.splice(0, LIMITS.batchSize));
    expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
  }
}
