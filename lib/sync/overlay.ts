/** Overlays the confirmed rows with the pending changes. */
import isDeepEqual from 'fast-deep-equal';
import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';

import type { PendingChange } from '@/lib/api/types';
import { TABLE_NAME_BY_ENTITY } from '@/lib/domain/edits';
import type { HouseholdView, Table } from '@/lib/domain/householdView';
import type { Household, Member, User } from '@/lib/domain/rows';

import type { Replica } from './replica';
import { buildTables, type RowByTable, type TableName, type Tables } from './tables';

type TableChange<Name extends TableName> = PendingChange &
  ({ op: 'upsert'; payload: RowByTable[Name] } | { op: 'delete' });

const tableNameByEntity: Partial<Record<PendingChange['entity'], TableName>> = TABLE_NAME_BY_ENTITY;

function overlayTable<Name extends TableName>(
  tables: Tables,
  name: Name,
  changes: readonly PendingChange[],
): Table<RowByTable[Name]> {
  const tableChanges = changes.filter(
    (change): change is TableChange<Name> => tableNameByEntity[change.entity] === name,
  );
  if (tableChanges.length === 0) return tables[name];

  const table = new Map<string, RowByTable[Name]>(tables[name]);
  for (const change of tableChanges) {
    if (change.op === 'upsert') table.set(change.payload.id, change.payload);
    else table.delete(change.payload.id);
  }
  return table;
}

export function overlayUser(user: User, changes: readonly PendingChange[]): User {
  const latestChange = changes.filter((change) => change.entity === 'profile').pop();
  return { ...user, ...latestChange?.payload };
}

function overlayHousehold(household: Household, changes: readonly PendingChange[]): Household {
  const latestChange = changes.filter((change) => change.entity === 'household').pop();
  return { ...household, ...latestChange?.payload };
}

function listMembers(user: User, members: readonly Member[]): Member[] {
  const { id, displayName, colour, timeZone } = user;
  return [{ id, displayName, colour, timeZone }, ...members.filter((member) => member.id !== id)];
}

/** Returns `previous` when it equals `next`, so that caches keyed by identity stay valid. */
export function reuseIfEqual<Value>(
  previous: Value | undefined,
  next: Value,
  isEqual: (first: Value, second: Value) => boolean = isDeepEqual,
): Value {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

/** Builds the view. Each part that has not changed since `previous` keeps its identity. */
export function buildView(
  overlaidUser: User,
  replica: Replica,
  changes: readonly PendingChange[],
  previous: HouseholdView | undefined,
): HouseholdView {
  const previousTables: Tables | undefined = previous;
  const view: HouseholdView = {
    user: overlaidUser,
    household: reuseIfEqual(previous?.household, overlayHousehold(replica.household, changes)),
    members: reuseIfEqual(previous?.members, listMembers(overlaidUser, replica.members)),
    ...buildTables((name) =>
      reuseIfEqual(
        previousTables?.[name],
        overlayTable(replica.tables, name, changes),
        isShallowEqual,
      ),
    ),
  };
  return reuseIfEqual(previous, view, isShallowEqual);
}
