import type { User } from '@/lib/domain/rows';
import { SHARED_OWNER_ID } from '@/lib/domain/rules/participants';

import { RejectionError, type Row } from './database';

/** Returns null for a row that belongs to the household. */
export function getOwnerId(row: Row): string | null {
  if ('userId' in row) return row.userId;
  return 'ownerId' in row && row.ownerId !== SHARED_OWNER_ID ? row.ownerId : null;
}

export function checkEditRight(user: User, storedRow: Row): void {
  if (
    storedRow.householdId !== user.householdId ||
    (getOwnerId(storedRow) ?? user.id) !== user.id
  ) {
    throw new RejectionError('forbidden', 'The row belongs to another user.');
  }
}

/** Returns `row` with the fields that the server sets. */
export function setOwnership(user: User, row: Row, storedRow: Row | undefined): Row {
  if ('userId' in row) return { ...row, userId: user.id };
  if (!('ownerId' in row)) return row;
  if (!('createdBy' in row)) return { ...row, ownerId: user.id };

  const storedEvent = storedRow && 'createdBy' in storedRow ? storedRow : undefined;
  const createdBy = storedEvent?.createdBy ?? user.id;
  if (
    storedEvent?.ownerId === SHARED_OWNER_ID &&
    row.ownerId !== SHARED_OWNER_ID &&
    createdBy !== user.id
  ) {
    throw new RejectionError('forbidden', 'Only its creator may change the owner of an event.');
  }
  return { ...row, createdBy };
}
