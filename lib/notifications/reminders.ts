import { addDays, DAY_MS, MINUTE_MS } from '@/lib/domain/dates';
import type { HouseholdView } from '@/lib/domain/householdView';
import type { Interval } from '@/lib/domain/intervals';
import type { CalendarEvent, LocalDate } from '@/lib/domain/rows';
import { getOccurrence, listStartDates, type Occurrence } from '@/lib/domain/rules/occurrences';
import { listParticipants } from '@/lib/domain/rules/participants';
import { getIntervalRange, type Instant, toInstant } from '@/lib/domain/zones';

const ALL_DAY_START_TIME = '09:00';
/** Covers the longest reminder offset, one day, and the difference between any two zones. */
const MARGIN_DAYS = 3;
/** The search widens only while it has too few reminders, so daily repeats stay cheap. */
const SEARCH_DAY_COUNTS = [14, 60, 366];

export interface Reminder {
  occurrence: Occurrence;
  /** The instant from which the offset counts back. */
  startsAt: Instant;
  dueAt: Instant;
}

/** Returns null when the viewer gets no reminder of `occurrence`. */
function getReminder(view: HouseholdView, occurrence: Occurrence): Reminder | null {
  const { event, date, start } = occurrence;
  if (event.reminderMinutes === null) return null;
  if (!listParticipants(event, view.members).some(({ id }) => id === view.user.id)) return null;
  const startsAt = event.allDay
    ? toInstant(date, ALL_DAY_START_TIME, view.household.timeZone)
    : start;
  return { occurrence, startsAt, dueAt: startsAt - event.reminderMinutes * MINUTE_MS };
}

function expandReminders(
  view: HouseholdView,
  event: CalendarEvent,
  from: LocalDate,
  to: LocalDate,
): Reminder[] {
  return listStartDates(event, { from, to }).flatMap(
    (date) => getReminder(view, getOccurrence(event, view.household.timeZone, date)) ?? [],
  );
}

/** Returns the viewer's reminder of the event's occurrence on `date`, if there is one. */
export function findReminder(
  view: HouseholdView,
  eventId: string,
  date: LocalDate,
): Reminder | undefined {
  const event = view.events.get(eventId);
  return event && expandReminders(view, event, date, date)[0];
}

/** Returns the viewer's reminders that are due after `start` and by `end`, earliest first. */
function listReminders(view: HouseholdView, { start, end }: Interval): Reminder[] {
  const range = getIntervalRange({ start, end }, view.user.timeZone);
  const from = addDays(range.from, -MARGIN_DAYS);
  const to = addDays(range.to, MARGIN_DAYS);
  // ISO strings sort by time, so most rows are ruled out without being parsed.
  return Array.from(view.events.values())
    .filter((event) => event.reminderMinutes !== null && event.start < to)
    .filter((event) => event.start > from || event.repeat.freq !== 'none')
    .flatMap((event) => expandReminders(view, event, from, to))
    .filter(({ dueAt }) => start < dueAt && dueAt <= end)
    .sort((first, second) => first.dueAt - second.dueAt);
}

/** Returns the first `count` reminders that are due within a year after `now`. */
export function listNextReminders(view: HouseholdView, now: Instant, count: number): Reminder[] {
  let reminders: Reminder[] = [];
  for (const dayCount of SEARCH_DAY_COUNTS) {
    reminders = listReminders(view, { start: now, end: now + dayCount * DAY_MS });
    if (reminders.length >= count) break;
  }
  return reminders.slice(0, count);
}

/** Returns the reminders whose time has passed and whose event has not started. */
export function listOverdueReminders(view: HouseholdView, now: Instant): Reminder[] {
  return listReminders(view, { start: now - DAY_MS, end: now }).filter(
    ({ startsAt }) => startsAt > now,
  );
}
