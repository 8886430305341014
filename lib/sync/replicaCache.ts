/** The stored replica: a header, and each table in shards, because Android limits a value to 2 MB. */
import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/adapters/types';
import type { Table } from '@/lib/domain/householdView';
import {
  decodeRecord,
  removeRecordsByPrefix,
  type Validator,
  writeRecords,
} from '@/lib/storage/records';
import { householdSchema, memberSchema, ROW_SCHEMAS } from '@/lib/storage/rowSchemas';

import type { Replica } from './replica';
import { buildTables, type RowByTable, TABLE_NAMES, type TableName } from './tables';

const KEY_PREFIX = 'replica/';
/** One shard for each value of the last hexadecimal digit of a row's UUID. */
const SHARD_COUNT = 16;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

const headerSchema = z.object({
  cursor: z.iso.datetime(),
  pulledAt: z.number(),
  household: householdSchema,
  members: z.array(memberSchema),
});

const rowSchemas: { [Name in TableName]: Validator<RowByTable[Name]> } = ROW_SCHEMAS;

type AnyTable = Table<RowByTable[TableName]>;

interface ReplicaCache {
  /** Returns null when any part is missing or damaged. */
  read(): Promise<Replica | null>;
  /** Writes the shards that changed since the last read or write, then the header. */
  write(replica: Replica): Promise<void>;
  clear(): Promise<void>;
}

function getShardIndex(id: string): number {
  return Number.parseInt(id.slice(-1), 16) || 0;
}

function listChangedShardIndexes(table: AnyTable, storedTable: AnyTable): number[] {
  const indexes = new Set<number>();
  table.forEach((row, id) => {
    if (storedTable.get(id) !== row) indexes.add(getShardIndex(id));
  });
  storedTable.forEach((_, id) => {
    if (!table.has(id)) indexes.add(getShardIndex(id));
  });
  return [...indexes];
}

export function createReplicaCache(storage: KeyValueStorage, userId: string): ReplicaCache {
  const headerKey = `${KEY_PREFIX}${userId}/header`;
  const getShardKey = (name: TableName, index: number) => `${KEY_PREFIX}${userId}/${name}/${index}`;
  /** Null when the stored content is unknown, which makes the next write a complete one. */
  let storedReplica: Replica | null = null;

  function listChangedShards(name: TableName, table: AnyTable): [string, unknown][] {
    const storedTable = storedReplica?.tables[name];
    if (table === storedTable) return [];

    const indexes = storedTable ? listChangedShardIndexes(table, storedTable) : SHARD_INDEXES;
    const rowsByIndex = new Map(indexes.map((index): [number, unknown[]] => [index, []]));
    table.forEach((row, id) => rowsByIndex.get(getShardIndex(id))?.push(row));
    return [...rowsByIndex].map(([index, rows]) => [getShardKey(name, index), rows]);
  }

  async function readReplica(): Promise<Replica> {
    const shardKeys = TABLE_NAMES.flatMap((name) =>
      SHARD_INDEXES.map((index) => getShardKey(name, index)),
    );
    const textByKey = new Map(await storage.multiGet([headerKey, ...shardKeys]));

    function decodeValue<Data>(key: string, schema: Validator<Data>): Data {
      const data = decodeRecord(textByKey.get(key) ?? null, schema);
      if (data === null) throw new Error(`The value of key "${key}" is missing or damaged.`);
      return data;
    }

    const header = decodeValue(headerKey, headerSchema);
    const tables = buildTables(<Name extends TableName>(name: Name) => {
      const shardSchema = z.array<Validator<RowByTable[Name]>>(rowSchemas[name]);
      const table = new Map<string, RowByTable[Name]>();
      for (const index of SHARD_INDEXES) {
        decodeValue(getShardKey(name, index), shardSchema).forEach((row) => table.set(row.id, row));
      }
      return table;
    });
    return { ...header, tables };
  }

  return {
    async read() {
      storedReplica = await readReplica().catch(() => null);
      return storedReplica;
    },

    async write(replica) {
      const { tables, ...header } = replica;
      const shards = TABLE_NAMES.flatMap((name) => listChangedShards(name, tables[name]));
      storedReplica = null;
      await writeRecords(storage, shards);
      // The cursor comes last: after an interruption, the next pull repeats the rows.
      await writeRecords(storage, [[headerKey, header]]);
      storedReplica = replica;
    },

    async clear() {
      storedReplica = null;
      await removeRecordsByPrefix(storage, KEY_PREFIX);
    },
  };
}
