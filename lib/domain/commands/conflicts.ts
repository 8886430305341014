import type { Draft, Edit } from '../edits';
import type { HouseholdView } from '../householdView';
import { getConflictId } from '../ids';
import type { ConflictRow } from '../rows';
import type { DetectedConflict } from '../rules/detection';
import { toIsoInstant } from '../zones';

export function toConflictRow(
  householdId: string,
  conflict: DetectedConflict,
  state: ConflictRow['state'],
): Draft<ConflictRow> {
  const { type, date, userIds, refIds, fingerprint } = conflict;
  return {
    id: getConflictId(householdId, fingerprint),
    householdId,
    type,
    date,
    start: toIsoInstant(conflict.start),
    end: toIsoInstant(conflict.end),
    intervals: conflict.intervals.map(({ start, end }) => ({
      start: toIsoInstant(start),
      end: toIsoInstant(end),
    })),
    userIds,
    refIds,
    state,
    fingerprint,
  };
}

export function acknowledgeConflict(view: HouseholdView, conflict: DetectedConflict): Edit[] {
  const row = toConflictRow(view.household.id, conflict, 'acknowledged');
  return [{ entity: 'conflict', op: 'upsert', row }];
}

export function reopenConflict(view: HouseholdView, conflict: DetectedConflict): Edit[] {
  const row = toConflictRow(view.household.id, conflict, 'open');
  return [{ entity: 'conflict', op: 'upsert', row }];
}
