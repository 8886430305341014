/** Versioned JSON values in the key-value storage. */
import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/adapters/types';

/** A release that changes a stored shape raises this and upgrades older values on reading them. */
const FORMAT_VERSION = 1;

const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** A schema that checks a value and does not transform it. */
export type Validator<Data> = z.ZodType<Data, Data>;

export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}

/** Returns null when `text` is missing, damaged or of an unknown format version. */
export function decodeRecord<Data>(text: string | null, schema: Validator<Data>): Data | null {
  if (text === null) return null;
  let record: unknown;
  try {
    record = JSON.parse(text);
  } catch {
    return null;
  }
  return z.validate(recordSchema, record) && z.validate(schema, record.data) ? record.data : null;
}

/** Returns null when the value of `key` is missing or unreadable. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: Validator<Data>,
): Promise<Data | null> {
  return decodeRecord(await storage.getItem(key).catch(() => null), schema);
}

export async function writeRecords(
  storage: KeyValueStorage,
  entries: readonly (readonly [key: string, data: unknown])[],
): Promise<void> {
  // AsyncStorage rejects an empty list.
  if (entries.length === 0) return;
  try {
    await storage.multiSet(
      entries.map(([key, data]) => [key, JSON.stringify({ version: FORMAT_VERSION, data })]),
    );
  } catch (cause) {
    throw new StorageWriteError(`Writing ${entries.length} keys failed.`, { cause });
  }
}

export async function removeRecords(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Stores `items` under `key`. An empty list removes the key. */
export async function writeList(
  storage: KeyValueStorage,
  key: string,
  items: readonly unknown[],
): Promise<void> {
  await (items.length === 0
    ? removeRecords(storage, [key])
    : writeRecords(storage, [[key, items]]));
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeRecordsByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  await removeRecords(storage, await listKeys(storage, prefix));
}
