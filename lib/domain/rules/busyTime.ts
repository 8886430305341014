import type { Schedule } from '../householdView';
import type { Interval } from '../intervals';

import { listOccurrences, type Occurrence } from './occurrences';
import { requiresMember } from './participants';
import { listShiftSegments, type ShiftSegment } from './shifts';

/** An interval in which a member is busy, with the reason as its `kind`. */
export type BusyPeriod = ShiftSegment | Occurrence;

/** Returns the member's shift segments, then their occurrences, that overlap `interval`. */
export function listBusyPeriods(
  schedule: Schedule,
  memberId: string,
  interval: Interval,
): BusyPeriod[] {
  const segments: BusyPeriod[] = listShiftSegments(schedule, memberId, interval);
  return segments.concat(
    listOccurrences(schedule, interval).filter(({ event }) => requiresMember(event, memberId)),
  );
}

/** Tells whether `period` keeps its member from looking after the children. */
export function preventsChildcare(period: BusyPeriod): boolean {
  return period.kind !== 'event' || !period.event.providesChildcare;
}

export function isOccurrenceOf(period: BusyPeriod, eventId: string): boolean {
  return period.kind === 'event' && period.event.id === eventId;
}
