/** The stored queue of one user. Each change has its own key, so a corrupt value loses only one. */
import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/adapters/types';
import type { PendingChange } from '@/lib/api/types';
import {
  decodeRecord,
  listKeys,
  removeRecords,
  removeRecordsByPrefix,
  writeRecords,
} from '@/lib/storage/records';
import { pendingChangeSchema } from '@/lib/storage/rowSchemas';

const entrySchema = z.object({ sequence: z.number(), change: pendingChangeSchema });

interface QueueStorage {
  /** Returns the changes in commit order, and the ids of those that are unreadable. */
  read(): Promise<{ changes: PendingChange[]; unreadableIds: string[] }>;
  append(changes: readonly PendingChange[]): Promise<void>;
  remove(changeIds: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}

export function createQueueStorage(storage: KeyValueStorage, userId: string): QueueStorage {
  const keyPrefix = `queue/${userId}/`;
  let nextSequence = 0;

  return {
    async read() {
      const entries: z.infer<typeof entrySchema>[] = [];
      const unreadableIds: string[] = [];
      for (const [key, text] of await storage.multiGet(await listKeys(storage, keyPrefix))) {
        const entry = decodeRecord(text, entrySchema);
        if (entry) entries.push(entry);
        else unreadableIds.push(key.slice(keyPrefix.length));
      }
      entries.sort((first, second) => first.sequence - second.sequence);
      nextSequence = (entries.at(-1)?.sequence ?? -1) + 1;
      return { changes: entries.map(({ change }) => change), unreadableIds };
    },

    append: (changes) =>
      writeRecords(
        storage,
        changes.map((change) => [keyPrefix + change.id, { sequence: nextSequence++, change }]),
      ),

    remove: (changeIds) =>
      removeRecords(
        storage,
        changeIds.map((id) => keyPrefix + id),
      ),

    clear: () => removeRecordsByPrefix(storage, keyPrefix),
  };
}
