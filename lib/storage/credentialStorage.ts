/** The stored session: its token in the secure store, and its user beside the replica. */
import type { Adapters, KeyValueStorage } from '@/lib/adapters/types';
import { createApiClient } from '@/lib/api/client';
import type { Credentials } from '@/lib/api/types';
import type { User } from '@/lib/domain/rows';

import { decodeRecord, removeRecords, writeRecords } from './records';
import { userSchema } from './rowSchemas';

const USER_KEY = 'user';

async function refetchUser(adapters: Adapters, token: string): Promise<User> {
  const { user } = await createApiClient(adapters, { token }).pullRows();
  await writeUser(adapters.storage, user);
  return user;
}

export async function readCredentials(adapters: Adapters): Promise<Credentials | null> {
  const [token, userText] = await Promise.all([
    adapters.tokenStore.read(),
    adapters.storage.getItem(USER_KEY),
  ]);
  // A token without a user is no session: iOS keeps the keychain when the app is uninstalled.
  if (token === null || userText === null) return null;
  return {
    token,
    user: decodeRecord(userText, userSchema) ?? (await refetchUser(adapters, token)),
  };
}

export async function writeUser(storage: KeyValueStorage, user: User): Promise<void> {
  await writeRecords(storage, [[USER_KEY, user]]);
}

export async function writeCredentials(
  { tokenStore, storage }: Adapters,
  { token, user }: Credentials,
): Promise<void> {
  // An interruption must not leave an earlier user's token paired with this user.
  await tokenStore.clear();
  await writeUser(storage, user);
  await tokenStore.write(token);
}

export async function clearCredentials({ tokenStore, storage }: Adapters): Promise<void> {
  await Promise.all([tokenStore.clear(), removeRecords(storage, [USER_KEY])]);
}
