import type { SyncResponse } from '@/lib/api/types';
import type { Table } from '@/lib/domain/householdView';
import type { Household, IsoInstant, Member } from '@/lib/domain/rows';
import type { Instant } from '@/lib/domain/zones';

import { buildTables, type RowByTable, type RowLists, type TableName, type Tables } from './tables';

/** The household's rows as the server last confirmed them. */
export interface Replica {
  cursor: IsoInstant;
  pulledAt: Instant;
  household: Household;
  members: Member[];
  tables: Tables;
}

/** The phone detects conflicts itself, and needs the server's rows only for acknowledgements. */
function isRetained(row: RowByTable[TableName]): boolean {
  return !row.deleted && (!('state' in row) || row.state === 'acknowledged');
}

function mergeRows<Row extends RowByTable[TableName]>(
  table: Table<Row>,
  rows: readonly Row[],
): Table<Row> {
  const changedRows = rows.filter((row) => isRetained(row) || table.has(row.id));
  if (changedRows.length === 0) return table;

  const mergedTable = new Map(table);
  for (const row of changedRows) {
    if (isRetained(row)) mergedTable.set(row.id, row);
    else mergedTable.delete(row.id);
  }
  return mergedTable;
}

/** Returns the replica after a pull, or null when the user has no household. */
export function mergePull(
  replica: Replica | null,
  response: SyncResponse,
  pulledAt: Instant,
): Replica | null {
  const { cursor, household, members, isSnapshot } = response;
  if (household === null) return null;

  const rowLists: RowLists = response;
  const baseTables = replica && !isSnapshot ? replica.tables : buildTables(() => new Map());
  const tables = buildTables((name) => mergeRows(baseTables[name], rowLists[name]));
  return { cursor, pulledAt, household, members, tables };
}
