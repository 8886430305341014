import type { KeyValueStorage, TokenStore } from '@/lib/adapters/types';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The key of every write so far, in order. */
  writtenKeys: string[];
  /** Makes each write of a key that contains `keyPart` fail, as on a full disk. */
  failWrites(keyPart?: string): void;
  allowWrites(): void;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const writtenKeys: string[] = [];
  let isFailingKey = (_key: string) => false;

  async function multiSet(entries: [string, string][]): Promise<void> {
    if (entries.some(([key]) => isFailingKey(key))) throw new Error('database or disk is full');
    for (const [key, value] of entries) {
      values.set(key, value);
      writtenKeys.push(key);
    }
  }

  return {
    values,
    writtenKeys,
    getAllKeys: async () => [...values.keys()].sort(),
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet,
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    failWrites(keyPart = '') {
      isFailingKey = (key) => key.includes(keyPart);
    },
    allowWrites() {
      isFailingKey = () => false;
    },
  };
}

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    read: async () => storedToken,
    async write(token) {
      storedToken = token;
    },
    async clear() {
      storedToken = null;
    },
  };
}
