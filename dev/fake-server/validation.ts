/** The most common of the server's checks on a payload. */
import { LIMITS } from '@/constants/limits';
import { getAssignmentId } from '@/lib/domain/ids';
import type { User } from '@/lib/domain/rows';

import { type Database, RejectionError, type Row } from './database';
import { getOwnerId } from './rights';

const MAX_LENGTH_BY_FIELD = new Map<string, number>([
  ['displayName', LIMITS.nameLength],
  ['name', LIMITS.nameLength],
  ['label', LIMITS.nameLength],
  ['caregiverName', LIMITS.nameLength],
  ['code', LIMITS.shiftCodeLength],
  ['title', LIMITS.titleLength],
]);

export function checkTextLengths(payload: object): void {
  for (const [field, value] of Object.entries(payload)) {
    const maxLength = MAX_LENGTH_BY_FIELD.get(field);
    const length = [...String(value).trim()].length;
    if (maxLength !== undefined && (length === 0 || length > maxLength)) {
      throw new RejectionError('invalid', `${field}: Must have 1 to ${maxLength} characters.`);
    }
  }
}

function listShiftTypeIds(row: Row): (string | null)[] {
  if ('steps' in row) return row.steps;
  return 'shiftTypeId' in row ? [row.shiftTypeId] : [];
}

export function checkRow(database: Database, user: User, row: Row): void {
  checkTextLengths(row);
  if ('title' in row && Date.parse(row.end) <= Date.parse(row.start)) {
    throw new RejectionError('invalid', 'end: Must be after start.');
  }
  if ('userId' in row && row.id !== getAssignmentId(user.id, row.date)) {
    throw new RejectionError('invalid', 'id: Must be derived from the user id and the date.');
  }
  for (const id of listShiftTypeIds(row)) {
    if (id === null) continue;
    const shiftType = database.rows.get(id)?.row;
    if (!shiftType || shiftType.deleted || getOwnerId(shiftType) !== user.id) {
      throw new RejectionError('unknown_reference', `The user has no shift type "${id}".`);
    }
  }
}
