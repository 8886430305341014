import { LIMITS } from '@/constants/limits';
import type { AcceptedStatus, ChangeResult, PendingChange } from '@/lib/api/types';
import { TABLE_NAME_BY_ENTITY } from '@/lib/domain/edits';
import { mergeExcludedDates } from '@/lib/domain/excludedDates';
import type { IsoInstant, User } from '@/lib/domain/rows';

import { recomputeConflicts } from './conflicts';
import {
  advanceSyncTimestamp,
  type Database,
  findHousehold,
  formatInstant,
  getUser,
  listRows,
  RejectionError,
  RequestError,
  type Row,
  type StoredHousehold,
  writeRow,
} from './database';
import { checkEditRight, setOwnership } from './rights';
import { checkRow, checkTextLengths } from './validation';

type RowChange = Exclude<PendingChange, { entity: 'profile' | 'household' }>;

interface WriteContext {
  database: Database;
  household: StoredHousehold;
  user: User;
  /** The change's `updatedAt`, clamped to the household's sync timestamp. */
  updatedAt: IsoInstant;
}

function isSuperseded({ updatedAt }: WriteContext, storedRow: { updatedAt: IsoInstant }): boolean {
  return Date.parse(updatedAt) < Date.parse(storedRow.updatedAt);
}

function clearShiftType({ database, household }: WriteContext, shiftTypeId: string): void {
  for (const assignment of listRows(database, household, 'assignments')) {
    if (assignment.shiftTypeId !== shiftTypeId) continue;
    writeRow(database, household, 'assignments', { ...assignment, deleted: true });
  }
  for (const pattern of listRows(database, household, 'patterns')) {
    if (!pattern.steps.includes(shiftTypeId)) continue;
    const steps = pattern.steps.map((id) => (id === shiftTypeId ? null : id));
    writeRow(database, household, 'patterns', { ...pattern, steps });
  }
}

function deleteRow(
  context: WriteContext,
  change: RowChange,
  storedRow: Row | undefined,
): AcceptedStatus {
  if (!storedRow) return 'applied';
  if (isSuperseded(context, storedRow)) return 'superseded';
  const { database, household, updatedAt } = context;
  const content = 'title' in storedRow ? { ...storedRow, title: '', note: '' } : storedRow;
  const tableName = TABLE_NAME_BY_ENTITY[change.entity];
  writeRow(database, household, tableName, { ...content, updatedAt, deleted: true });
  if (change.entity === 'shiftType') clearShiftType(context, storedRow.id);
  return 'applied';
}

function upsertRow(
  context: WriteContext,
  change: RowChange & { op: 'upsert' },
  storedRow: Row | undefined,
): AcceptedStatus {
  const { database, household, user, updatedAt } = context;
  const { entity, payload } = change;
  const baseExcludedDates = 'baseExcludedDates' in change ? change.baseExcludedDates : undefined;
  const tableName = TABLE_NAME_BY_ENTITY[entity];
  const isOlder =
    storedRow !== undefined && entity !== 'conflict' && isSuperseded(context, storedRow);
  if (!isOlder) checkRow(database, user, payload);

  let row = isOlder
    ? storedRow
    : setOwnership(user, { ...payload, updatedAt, deleted: false }, storedRow);
  if ('patternId' in row && row.patternId !== null && !database.rows.has(row.patternId)) {
    row = { ...row, patternId: null };
  }
  if (
    baseExcludedDates &&
    storedRow &&
    'excludedDates' in storedRow &&
    'excludedDates' in payload
  ) {
    const excludedDates = mergeExcludedDates(
      storedRow.excludedDates,
      baseExcludedDates,
      payload.excludedDates,
    );
    row = { ...row, excludedDates };
  }
  writeRow(database, household, tableName, row);
  return isOlder ? 'superseded' : 'applied';
}

function applyChange(database: Database, user: User, change: PendingChange): AcceptedStatus {
  const household = findHousehold(database, user);
  if (!household) throw new RejectionError('no_household', 'The user has no household.');
  const updatedAt = formatInstant(
    Math.min(Date.parse(change.payload.updatedAt), household.syncedAt),
  );
  const context = { database, household, user, updatedAt };

  if (change.entity === 'profile') {
    checkTextLengths(change.payload);
    if (isSuperseded(context, user)) return 'superseded';
    database.users.set(user.id, { ...user, ...change.payload, id: user.id, updatedAt });
    return 'applied';
  }
  if (change.entity === 'household') {
    if (isSuperseded(context, household.row)) return 'superseded';
    household.row = { ...household.row, timeZone: change.payload.timeZone, updatedAt };
    return 'applied';
  }
  const storedRow = database.rows.get(change.payload.id)?.row;
  if (storedRow) checkEditRight(user, storedRow);
  return change.op === 'delete'
    ? deleteRow(context, change, storedRow)
    : upsertRow(context, change, storedRow);
}

function resolveChange(database: Database, userId: string, change: PendingChange): ChangeResult {
  const { id } = change;
  if (database.appliedChangeIds.has(id)) return { id, status: 'applied' };
  try {
    const status = applyChange(database, getUser(database, userId), change);
    if (status === 'applied') database.appliedChangeIds.add(id);
    return { id, status };
  } catch (error) {
    if (!(error instanceof RejectionError)) throw error;
    return { id, status: 'rejected', code: error.code, message: error.message };
  }
}

export function applyChanges(
  database: Database,
  user: User,
  changes: readonly PendingChange[],
): ChangeResult[] {
  if (changes.length > LIMITS.batchSize) {
    throw new RequestError(400, 'invalid', `changes: At most ${LIMITS.batchSize} are allowed.`);
  }
  const household = findHousehold(database, user);
  if (household) advanceSyncTimestamp(database, household);
  const results = changes.map((change) => resolveChange(database, user.id, change));
  if (household) recomputeConflicts(database, household);
  return results;
}
