import type { SyncResponse } from '@/lib/api/types';
import type { User } from '@/lib/domain/rows';
import type { TableName } from '@/lib/sync/tables';

import { type Database, findHousehold, formatInstant, listMembers, listRows } from './database';

export function pullRows(database: Database, user: User, cursor?: string): SyncResponse {
  const household = findHousehold(database, user);
  const isSnapshot = !household || !cursor || Date.parse(cursor) < household.membershipChangedAt;
  const listTable = <Name extends TableName>(name: Name) =>
    listRows(database, household, name, isSnapshot ? undefined : Date.parse(cursor));
  return {
    cursor: formatInstant(household?.syncedAt ?? 0),
    isSnapshot,
    user,
    household: household?.row ?? null,
    members: listMembers(database, household?.row.memberIds ?? []),
    shiftTypes: listTable('shiftTypes'),
    patterns: listTable('patterns'),
    assignments: listTable('assignments'),
    events: listTable('events'),
    careNeeds: listTable('careNeeds'),
    caregiverWindows: listTable('caregiverWindows'),
    conflicts: listTable('conflicts'),
  };
}
