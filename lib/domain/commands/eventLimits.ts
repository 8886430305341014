/** The server's limits on events, so that an edit is refused before it is queued. */
import { LIMITS } from '@/constants/limits';

import { applyEdits } from '../applyEdits';
import { DAYS_PER_WEEK } from '../dates';
import type { Edit } from '../edits';
import type { HouseholdView } from '../householdView';
import type { CalendarEvent } from '../rows';

const SHORTEST_MONTH_DAYS = 28;

export const MAX_DAYS_BY_FREQUENCY: Record<CalendarEvent['repeat']['freq'], number> = {
  none: LIMITS.eventDurationDays,
  daily: 1,
  weekly: DAYS_PER_WEEK,
  monthly: SHORTEST_MONTH_DAYS,
};

const LIMIT_NAMES = ['eventCount', 'repeatingEventCount', 'excludedDateCount'] as const;

export type EventLimitName = (typeof LIMIT_NAMES)[number];

function countUsage(view: HouseholdView): Record<EventLimitName, number> {
  const series = Array.from(view.events.values()).filter(({ repeat }) => repeat.freq !== 'none');
  return {
    eventCount: view.events.size,
    repeatingEventCount: series.length,
    excludedDateCount: Math.max(0, ...series.map(({ excludedDates }) => excludedDates.length)),
  };
}

/** Returns the name of a count that `edits` raise above its limit. */
export function findExceededLimit(
  view: HouseholdView,
  edits: readonly Edit[],
): EventLimitName | undefined {
  const before = countUsage(view);
  const after = countUsage(applyEdits(view, edits));
  return LIMIT_NAMES.find((name) => after[name] > Math.max(LIMITS[name], before[name]));
}
