/** Starts the app's services on stand-ins, against the fake server. */
import { setImmediate } from 'node:timers/promises';

import { ANA, parseLocal, type ViewRows } from '@/dev/factories';
import { createFakeServer, type FakeServer } from '@/dev/fake-server/createFakeServer';
import { createServices } from '@/lib/createServices';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { Instant } from '@/lib/domain/zones';
import type { Services } from '@/lib/services';
import { writeCredentials } from '@/lib/storage/credentialStorage';

import { type AdapterOverrides, createTestAdapters, type TestAdapters } from './createTestAdapters';
import { createManualClock, type ManualClock } from './manualClock';

/** A Monday morning. */
export const TEST_NOW = parseLocal('2027-03-01 09:00');

export interface TestPhone {
  services: Services;
  adapters: TestAdapters;
  server: FakeServer;
  clock: ManualClock;
  /** Returns what the screens show. Throws when there is no view. */
  getView(): HouseholdView;
}

export interface TestPhoneOptions {
  /** Ana by default. Null starts the phone signed out. */
  userId?: string | null;
  /** The household of a new server, as for `buildView`: Ana and Luis unless `members` is given. */
  rows?: ViewRows;
  now?: Instant;
  /** Another phone's server and clock, in place of new ones. */
  server?: FakeServer;
  clock?: ManualClock;
  adapters?: AdapterOverrides;
}

/** The stand-ins use only promises, so all their work is done when the event loop next turns. */
export async function waitUntilIdle(): Promise<void> {
  await setImmediate();
}

/** Builds services on `adapters` without starting them, as when a new process launches. */
export function launchTestPhone(server: FakeServer, adapters: TestAdapters): TestPhone {
  const services = createServices(adapters);
  function getView(): HouseholdView {
    const { view } = services.stores.replica.getState();
    if (view === null) throw new Error('The replica store has no view.');
    return view;
  }
  return { services, adapters, server, clock: adapters.clock, getView };
}

async function startServices(phone: TestPhone): Promise<TestPhone> {
  await phone.services.start();
  await waitUntilIdle();
  return phone;
}

/** Starts a phone that is signed in and has pulled once. */
export async function startTestPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const { userId = ANA.id, rows, now = TEST_NOW, clock = createManualClock(now) } = options;
  const server = options.server ?? createFakeServer(clock);
  if (!options.server) server.seedHousehold(rows);

  const adapters = createTestAdapters(server, clock, options.adapters);
  if (userId !== null) await writeCredentials(adapters, server.issueCredentials(userId));
  return startServices(launchTestPhone(server, adapters));
}

/** Stops `phone` and starts new services on what it has stored. */
export function restartTestPhone({ services, server, adapters }: TestPhone): Promise<TestPhone> {
  services.stop();
  return startServices(launchTestPhone(server, adapters));
}

/** Signs in through the API. An unknown `email` creates a user without a household. */
export async function signIn({ services, server }: TestPhone, email: string): Promise<void> {
  await services.account.requestCode(email);
  await services.account.verifyCode(email, server.getSignInCode(email));
  await waitUntilIdle();
}
