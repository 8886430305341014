/** The server's limits on row counts, so that an edit is refused before it is queued. */
import { LIMITS } from '@/constants/limits';

import { applyEdits } from '../applyEdits';
import type { Edit } from '../edits';
import type { HouseholdView } from '../householdView';
import { listOwnPatterns } from '../queries/patterns';
import { listOwnShiftTypes } from '../queries/shiftTypes';

const LIMIT_NAMES = [
  'shiftTypeCount',
  'patternCount',
  'careNeedCount',
  'caregiverWindowCount',
  'eventCount',
  'repeatingEventCount',
  'excludedDateCount',
] as const;

export type CountLimitName = (typeof LIMIT_NAMES)[number];

function countUsage(view: HouseholdView): Record<CountLimitName, number> {
  const series = Array.from(view.events.values()).filter(({ repeat }) => repeat.freq !== 'none');
  return {
    shiftTypeCount: listOwnShiftTypes(view).length,
    patternCount: listOwnPatterns(view).length,
    careNeedCount: view.careNeeds.size,
    caregiverWindowCount: view.caregiverWindows.size,
    eventCount: view.events.size,
    repeatingEventCount: series.length,
    excludedDateCount: Math.max(0, ...series.map(({ excludedDates }) => excludedDates.length)),
  };
}

/** Returns the name of a count that `edits` raise above its limit. */
export function findExceededLimit(
  view: HouseholdView,
  edits: readonly Edit[],
): CountLimitName | undefined {
  const before = countUsage(view);
  const after = countUsage(applyEdits(view, edits));
  return LIMIT_NAMES.find((name) => after[name] > Math.max(LIMITS[name], before[name]));
}
