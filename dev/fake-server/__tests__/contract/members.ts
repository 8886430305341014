/** Arranges users and changes through the API alone. */
import { createId, TIME_ZONE } from '@/dev/factories';
import { createApiClient } from '@/lib/api/client';

export const PROFILE = { displayName: 'Ana', colour: 'rose', timeZone: TIME_ZONE, country: 'ES' };

export const createEmail = () => `user-${createId()}@example.com`;

export async function signIn(backend, email = createEmail()) {
  const anonymousApi = createApiClient(backend.adapters);
  await anonymousApi.requestCode(email, 'en');
  const { token, user } = await anonymousApi.verifyCode(email, await backend.getSignInCode(email));
  return { id: user.id, email, token, user, api: createApiClient(backend.adapters, { token }) };
}

export async function createOwner(backend) {
  const owner = await signIn(backend);
  return { ...owner, household: await owner.api.createHousehold(PROFILE) };
}

export async function createCouple(backend) {
  const owner = await createOwner(backend);
  const partner = await signIn(backend);
  await partner.api.joinHousehold(owner.household.inviteCode, { ...PROFILE, displayName: 'Luis' });
  return { owner, partner };
}

const getInstant = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();

/** `offsetMs` moves the change's `updatedAt` away from the present. */
export function buildUpsert(entity, row, offsetMs = 0) {
  return {
    id: createId(),
    entity,
    op: 'upsert',
    payload: { ...row, updatedAt: getInstant(offsetMs) },
  };
}

export function buildDelete(entity, { id }, offsetMs = 0) {
  return { id: createId(), entity, op: 'delete', payload: { id, updatedAt: getInstant(offsetMs) } };
}

/** Returns the status of each change, or its code when it was rejected. */
export async function pushChanges({ api }, ...changes) {
  return (await api.pushChanges(changes)).map(({ status, code }) => code ?? status);
}

export async function pullTitles({ api }) {
  return (await api.pullRows()).events.map(({ title }) => title).sort();
}
