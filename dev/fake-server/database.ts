/** The fake server's state, and the reads and writes that its routes share. */
import type { Clock } from '@/lib/adapters/types';
import type { RejectedResult } from '@/lib/api/types';
import { createTable, type HouseholdView } from '@/lib/domain/householdView';
import type { Household, IsoInstant, Member, User } from '@/lib/domain/rows';
import type { Instant } from '@/lib/domain/zones';
import { buildTables, type RowByTable, type TableName } from '@/lib/sync/tables';

export type Row = RowByTable[TableName];

export interface StoredHousehold {
  row: Household;
  syncedAt: Instant;
  membershipChangedAt: Instant;
}

interface StoredRow<Name extends TableName = TableName> {
  tableName: Name;
  row: RowByTable[Name];
  syncedAt: Instant;
}

export interface Database {
  clock: Pick<Clock, 'now'>;
  users: Map<string, User>;
  userIdByToken: Map<string, string>;
  signInByEmail: Map<string, { code: string; language: User['language'] }>;
  households: Map<string, StoredHousehold>;
  rows: Map<string, StoredRow>;
  appliedChangeIds: Set<string>;
}

/** Becomes a response with an error body. */
export class RequestError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Becomes the `rejected` result of one change. */
export class RejectionError extends Error {
  readonly code: RejectedResult['code'];

  constructor(code: RejectedResult['code'], message: string) {
    super(message);
    this.code = code;
  }
}

export function createDatabase(clock: Database['clock']): Database {
  return {
    clock,
    users: new Map(),
    userIdByToken: new Map(),
    signInByEmail: new Map(),
    households: new Map(),
    rows: new Map(),
    appliedChangeIds: new Set(),
  };
}

/** Keeps the milliseconds, which order the writes. */
export function formatInstant(instant: Instant): IsoInstant {
  return new Date(instant).toISOString();
}

export function getNow(database: Database): IsoInstant {
  return formatInstant(database.clock.now());
}

export function getUser(database: Database, userId: string): User {
  const user = database.users.get(userId);
  if (!user) throw new Error(`The fake server has no user with id "${userId}".`);
  return user;
}

export function findHousehold(database: Database, user: User): StoredHousehold | undefined {
  return user.householdId === null ? undefined : database.households.get(user.householdId);
}

export function getHousehold(database: Database, user: User): StoredHousehold {
  const household = findHousehold(database, user);
  if (!household) throw new RequestError(409, 'no_household', 'The user has no household.');
  return household;
}

export function advanceSyncTimestamp(database: Database, household: StoredHousehold): void {
  household.syncedAt = Math.max(database.clock.now(), household.syncedAt + 1);
}

export function writeRow<Name extends TableName>(
  database: Database,
  household: StoredHousehold,
  tableName: Name,
  row: RowByTable[Name],
): void {
  database.rows.set(row.id, {
    tableName,
    row: { ...row, householdId: household.row.id },
    syncedAt: household.syncedAt,
  });
}

/** Lists the rows and tombstones written after `since`, or without it the rows alone. */
export function listRows<Name extends TableName>(
  database: Database,
  household: StoredHousehold | undefined,
  tableName: Name,
  since?: Instant,
): RowByTable[Name][] {
  return [...database.rows.values()]
    .filter((stored): stored is StoredRow<Name> => stored.tableName === tableName)
    .filter(({ row }) => row.householdId === household?.row.id)
    .filter(({ row, syncedAt }) => (since === undefined ? !row.deleted : syncedAt > since))
    .map(({ row }) => row);
}

export function listMembers(database: Database, memberIds: readonly string[]): Member[] {
  return memberIds.map((id) => {
    const { displayName, colour, timeZone } = getUser(database, id);
    return { id, displayName, colour, timeZone };
  });
}

/** Returns everything that the server holds for the household of `userId`. */
export function readView(database: Database, userId: string): HouseholdView {
  const user = getUser(database, userId);
  const household = getHousehold(database, user);
  const partnerIds = household.row.memberIds.filter((id) => id !== userId);
  return {
    user,
    household: household.row,
    members: listMembers(database, [userId, ...partnerIds]),
    ...buildTables((name) => createTable(listRows(database, household, name))),
  };
}
