/** The stored session: its token in the secure store, and its user beside the replica. */
import type { Adapters, KeyValueStorage } from '@/lib/adapters/types';
import type { Credentials } from '@/lib/api/types';
import type { User } from '@/lib/domain/rows';
import { readRecord, removeRecords, writeRecords } from '@/lib/storage/records';
import { userSchema } from '@/lib/storage/rowSchemas';

const USER_KEY = 'user';

/** A token without a user is no session: iOS keeps the keychain when the app is uninstalled. */
export async function readCredentials({
  tokenStore,
  storage,
}: Adapters): Promise<Credentials | null> {
  const [token, user] = await Promise.all([
    tokenStore.read(),
    readRecord(storage, USER_KEY, userSchema),
  ]);
  return token !== null && user !== null ? { token, user } : null;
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
