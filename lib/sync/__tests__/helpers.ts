import { LUIS } from '@/dev/factories';
import { startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';

export const buildUpsert = (entity, row) => ({ entity, op: 'upsert', row });
export const buildDelete = (entity, { id }) => ({ entity, op: 'delete', id });

/** Commits `edits` and lets the sync that follows finish. */
export async function commitAndSync(phone, ...edits) {
  await phone.services.commitEdits(edits);
  await waitUntilIdle();
}

export async function setConnected(phone, isConnected) {
  phone.adapters.network.setConnected(isConnected);
  await waitUntilIdle();
}

export async function advanceTime(phone, durationMs) {
  phone.clock.advance(durationMs);
  await waitUntilIdle();
}

export async function startOfflinePhone(options = {}) {
  const phone = await startTestPhone(options);
  await setConnected(phone, false);
  return phone;
}

export const startPartnerPhone = ({ server, clock }) =>
  startTestPhone({ userId: LUIS.id, server, clock });

export const getSyncStatus = (phone) => phone.services.stores.syncStatus.getState();
export const getSession = (phone) => phone.services.stores.session.getState();
export const listToasts = (phone) => phone.adapters.toasts.map(({ text }) => text);
export const listTitles = (view) => [...view.events.values()].map(({ title }) => title).sort();

export const listStoredKeys = (phone, prefix) =>
  [...phone.adapters.storage.values.keys()].filter((key) => key.startsWith(prefix));

export const listRequests = (phone, route) =>
  phone.adapters.network.requests.filter((request) => request.route === route);

export const buildErrorResponse = (status, headers = {}) => ({
  status,
  headers,
  body: { code: 'error', message: `Status ${status}.` },
});
