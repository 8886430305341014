import { MINUTES_PER_DAY } from '../dates';
import type { HouseholdView } from '../householdView';
import { compareByStart, type Interval, overlaps } from '../intervals';
import type { Assignment, LocalDate, Member } from '../rows';
import { getAssignment } from '../rules/assignments';
import type { BusyPeriod } from '../rules/busyTime';
import { type Coverage, getCoverage } from '../rules/coverage';
import { groupOccurrencesByDate, type Occurrence } from '../rules/occurrences';
import { listParticipants } from '../rules/participants';
import { listShiftSegments } from '../rules/shifts';
import {
  type CaregiverPeriod,
  type CarePeriod,
  listCaregiverPeriods,
  listCarePeriods,
} from '../rules/windows';
import { getDayInterval, toLocalMinute } from '../zones';

import { type Conflict, listVisibleConflicts } from './conflicts';
import { assignLanes, type Lane } from './lanes';
import { getShiftChip, type ShiftChip } from './month';

/** Lanes leave room to draw every event at least this many minutes long. */
export const MIN_EVENT_BLOCK_MINUTES = 60;

/** An item clipped to the day and positioned by wall-clock minute, from 0 to 1440. */
export interface Block<Item> {
  item: Item;
  startMinute: number;
  endMinute: number;
  startsEarlier: boolean;
  endsLater: boolean;
}

export interface MemberColumn {
  member: Member;
  assignment: Assignment | null;
  chip: ShiftChip;
  /** Shift segments, then timed occurrences. */
  blocks: (Block<BusyPeriod> & Lane)[];
}

export interface DayTimeline {
  date: LocalDate;
  coverage: Coverage;
  /** The viewer's column is first. */
  columns: MemberColumn[];
  allDayEvents: Occurrence[];
  /** Sorted by start. An occurrence that both columns show is listed once. */
  timedEvents: Occurrence[];
  careBlocks: Block<CarePeriod>[];
  caregiverBlocks: Block<CaregiverPeriod>[];
  /** One block for each interval of a conflict. */
  conflictBlocks: Block<Conflict>[];
  /** The conflicts that are dated this day or reach into it. */
  conflicts: Conflict[];
}

function getBlockExtent({ item, startMinute, endMinute }: Block<BusyPeriod>): Interval {
  const minLength = item.kind === 'event' ? MIN_EVENT_BLOCK_MINUTES : 0;
  return { start: startMinute, end: Math.max(endMinute, startMinute + minLength) };
}

/** Lays out `date` in the viewer's zone. */
export function buildTimeline(view: HouseholdView, date: LocalDate): DayTimeline {
  const { timeZone } = view.user;
  const day = getDayInterval(date, timeZone);
  const occurrences = groupOccurrencesByDate(view, { from: date, to: date }).get(date) ?? [];
  const timedEvents = occurrences.filter(({ event }) => !event.allDay).sort(compareByStart);
  const conflicts = listVisibleConflicts(view, { from: date, to: date });

  function createBlock<Item>(item: Item, { start, end }: Interval): Block<Item> {
    const startMinute = start <= day.start ? 0 : toLocalMinute(start, timeZone);
    const endMinute = end >= day.end ? MINUTES_PER_DAY : toLocalMinute(end, timeZone);
    return {
      item,
      startMinute,
      // Within a repeated hour, the end can show an earlier time than the start.
      endMinute: Math.max(startMinute, endMinute),
      startsEarlier: start < day.start,
      endsLater: end > day.end,
    };
  }

  function buildColumn(member: Member): MemberColumn {
    const events = timedEvents.filter(({ event }) =>
      listParticipants(event, view.members).includes(member),
    );
    const periods = [...listShiftSegments(view, member.id, day), ...events];
    const blocks = periods.map((period) => createBlock(period, period));
    return {
      member,
      assignment: getAssignment(view, member.id, date),
      chip: getShiftChip(view, member.id, date),
      blocks: assignLanes(blocks, getBlockExtent),
    };
  }

  return {
    date,
    coverage: getCoverage(view, date, conflicts),
    columns: view.members.map(buildColumn),
    allDayEvents: occurrences.filter(({ event }) => event.allDay),
    timedEvents,
    careBlocks: listCarePeriods(view, day).map((period) => createBlock(period, period)),
    caregiverBlocks: listCaregiverPeriods(view, day).map((period) => createBlock(period, period)),
    conflictBlocks: conflicts.flatMap((conflict) =>
      conflict.intervals
        .filter((interval) => overlaps(interval, day))
        .map((interval) => createBlock(conflict, interval)),
    ),
    conflicts,
  };
}
