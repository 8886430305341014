/** Sentences about lost edits. A toast in the background is never seen, so they are stored. */
import { z } from 'zod';

import type { Adapters } from '@/lib/adapters/types';
import { readRecord, removeRecords, writeRecords } from '@/lib/storage/records';

import { createMutex } from './mutex';

const noticesSchema = z.array(z.string());

interface Notices {
  /** Shows the stored sentences and `sentences` in one toast, since toasts replace each other. */
  showNotices(sentences?: readonly string[]): Promise<void>;
  /** Keeps `sentences` for the next `showNotices`. */
  storeNotices(sentences: readonly string[]): Promise<void>;
  clearNotices(): Promise<void>;
}

export function createNotices({ storage, showToast }: Adapters, userId: string): Notices {
  const key = `notices/${userId}`;
  const runExclusive = createMutex();

  /** A storage failure costs a message at most, and must not fail the sync. */
  function updateNotices(update: (stored: string[]) => Promise<void>): Promise<void> {
    return runExclusive(async () =>
      update((await readRecord(storage, key, noticesSchema)) ?? []),
    ).catch(() => undefined);
  }

  return {
    showNotices: (sentences = []) =>
      updateNotices(async (stored) => {
        const text = [...stored, ...sentences].join('\n');
        if (text !== '') showToast({ text });
        if (stored.length > 0) await removeRecords(storage, [key]);
      }),

    storeNotices: (sentences) =>
      updateNotices((stored) =>
        writeRecords(storage, [[key, [...new Set([...stored, ...sentences])]]]),
      ),

    clearNotices: () => updateNotices(() => removeRecords(storage, [key])),
  };
}
