/** The route params with which the event editor opens, and those with which it leaves. */
import { z } from 'zod';

import { createEventFields, type EventFields } from '@/lib/domain/commands/eventFields';
import { fromMinuteOfDay, HOUR_MS } from '@/lib/domain/dates';
import { getPartner, type HouseholdView } from '@/lib/domain/householdView';
import type { LocalDate, LocalTime } from '@/lib/domain/rows';
import { getOccurrence, listStartDates, type Occurrence } from '@/lib/domain/rules/occurrences';
import { SHARED_OWNER_ID } from '@/lib/domain/rules/participants';
import {
  getPeriodInterval,
  type Instant,
  toInstant,
  toLocalDate,
  toLocalMinute,
} from '@/lib/domain/zones';

import { dateSchema, timeSchema } from './dateSchema';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MS = HOUR_MS;
const LAST_HOUR_OF_DAY = 23;

export const eventParamsSchema = z
  .object({
    id: z.string(),
    occurrence: dateSchema,
    date: dateSchema,
    time: timeSchema,
    endTime: timeSchema,
    allDay: z.literal('1'),
    shared: z.literal('1'),
  })
  .partial();

export type EventParams = z.infer<typeof eventParamsSchema>;

/** Returns the occurrence of event `id` that starts on `date`, by default its first. */
export function findOccurrence(
  view: HouseholdView,
  id: string,
  date?: LocalDate,
): Occurrence | undefined {
  const event = view.events.get(id);
  if (!event) return undefined;
  const { timeZone } = view.household;
  if (event.repeat.freq === 'none') return getOccurrence(event, timeZone);
  const occurrence = getOccurrence(event, timeZone, date);
  const startDates = listStartDates(event, { from: occurrence.date, to: occurrence.date });
  return startDates.length > 0 ? occurrence : undefined;
}

function getNextFullHour(now: Instant, timeZone: string): LocalTime {
  const hour = Math.floor(toLocalMinute(now, timeZone) / 60) + 1;
  return fromMinuteOfDay(Math.min(hour, LAST_HOUR_OF_DAY) * 60);
}

/** Without a `time`, an event starts at the next full hour today and at 09:00 on other dates. */
export function createPresetFields(
  view: HouseholdView,
  params: EventParams,
  now: Instant,
): EventFields {
  const { timeZone } = view.user;
  const today = toLocalDate(now, timeZone);
  const date = params.date ?? today;
  const time =
    params.time ?? (date === today ? getNextFullHour(now, timeZone) : DEFAULT_START_TIME);
  const start = toInstant(date, time, timeZone);
  const interval = params.endTime
    ? getPeriodInterval(date, time, params.endTime, timeZone)
    : { start, end: start + DEFAULT_DURATION_MS };
  const isShared = params.shared && getPartner(view) !== null;
  return {
    ...createEventFields(view, interval),
    ...(params.allDay && { allDay: true, endDate: date }),
    ...(isShared && { ownerId: SHARED_OWNER_ID, requires: 'both' }),
  };
}

/** Returns the route of the event's first day, which opens at the event's start. */
export function getDayPath({
  allDay,
  startDate,
  startTime,
}: Pick<EventFields, 'allDay' | 'startDate' | 'startTime'>): `/day/${string}` {
  return allDay ? `/day/${startDate}` : `/day/${startDate}?time=${startTime}`;
}
