/** Ids that every device and the server derive alike. Each hashes, so keep them off hot paths. */
import { v5 as uuid5 } from 'uuid';

import type { LocalDate } from './rows';

export function getAssignmentId(userId: string, date: LocalDate): string {
  return uuid5(date, userId);
}

export function getConflictId(householdId: string, fingerprint: string): string {
  return uuid5(fingerprint, householdId);
}
