import { CONFLICT_HORIZON_DAYS } from '@/constants/limits';
import { toConflictRow } from '@/lib/domain/commands/conflicts';
import { containsDate, createRange, type DateRange } from '@/lib/domain/dates';
import type { ConflictRow } from '@/lib/domain/rows';
import { detectConflicts } from '@/lib/domain/rules/detection';
import { toLocalDate } from '@/lib/domain/zones';

import { type Database, getNow, readView, type StoredHousehold, writeRow } from './database';

function formatIntervals({ intervals }: Pick<ConflictRow, 'intervals'>): string {
  return intervals.map(({ start, end }) => `${Date.parse(start)}-${Date.parse(end)}`).join();
}

/** Recomputes the next 60 days, and each other date that has an unresolved conflict. */
export function recomputeConflicts(database: Database, household: StoredHousehold): void {
  const [memberId] = household.row.memberIds;
  if (memberId === undefined) return;
  const view = readView(database, memberId);
  const unresolvedRows = [...view.conflicts.values()].filter(({ state }) => state !== 'resolved');

  const today = toLocalDate(database.clock.now(), view.household.timeZone);
  const horizon = createRange(today, CONFLICT_HORIZON_DAYS);
  const otherDates = unresolvedRows
    .map(({ date }) => date)
    .filter((date) => !containsDate(horizon, date));
  const ranges: DateRange[] = [
    horizon,
    ...[...new Set(otherDates)].map((date) => createRange(date, 1)),
  ];

  const staleRows = new Map(unresolvedRows.map((row) => [row.id, row]));
  const syncedFields = { updatedAt: getNow(database), deleted: false };
  for (const conflict of ranges.flatMap((range) => detectConflicts(view, range))) {
    const row = toConflictRow(view.household.id, conflict, 'open');
    const storedRow = staleRows.get(row.id);
    staleRows.delete(row.id);
    if (storedRow && formatIntervals(storedRow) === formatIntervals(row)) continue;
    writeRow(database, household, 'conflicts', { ...row, ...syncedFields });
  }
  for (const row of staleRows.values()) {
    writeRow(database, household, 'conflicts', { ...row, ...syncedFields, state: 'resolved' });
  }
}
