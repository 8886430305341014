import isDeepEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import {
  type EventFields,
  type EventTimes,
  getStoredInterval,
  toEventTimes,
} from '@/lib/domain/commands/eventFields';
import { canEditEvent } from '@/lib/domain/commands/events';
import { addDays, DAY_MS, DAYS_PER_WEEK } from '@/lib/domain/dates';
import { getPartner, type HouseholdView } from '@/lib/domain/householdView';
import { getDuration, type Interval, isEmpty } from '@/lib/domain/intervals';
import type { Occurrence } from '@/lib/domain/rules/occurrences';
import { SHARED_OWNER_ID } from '@/lib/domain/rules/participants';
import { getRangeInterval } from '@/lib/domain/zones';

import { createTextSchema } from './textSchema';

const MAX_DAYS_BY_FREQUENCY = { daily: 1, weekly: DAYS_PER_WEEK, monthly: 28 };
const SUPPORTED_INSTANTS = getRangeInterval({ from: LIMITS.minDate, to: LIMITS.maxDate }, 'UTC');

type Repeat = EventFields['repeat'];
type Period = EventTimes & Pick<EventFields, 'allDay'>;

/** The fields that are not typed. Components that watch only these ignore each keystroke. */
export type EventSettings = Omit<EventFields, 'title' | 'note'>;

export interface EventValues extends Pick<EventFields, 'title' | 'note'> {
  settings: EventSettings;
}

interface EventErrors {
  times?: string;
  repeat?: string;
}

export function toEventValues({ title, note, ...settings }: EventFields): EventValues {
  return { title, note, settings };
}

/** The partner may become the owner of a shared event while the editor is open. */
export function canStillEdit(view: HouseholdView, { event }: Occurrence): boolean {
  return canEditEvent(view, view.events.get(event.id) ?? event);
}

/** The partner may leave the household while the editor is open. */
export function removeFormerPartner(view: HouseholdView, settings: EventSettings): EventSettings {
  if (getPartner(view)) return settings;
  const requires = settings.requires === 'partner' ? 'none' : settings.requires;
  const ownerId = settings.ownerId === SHARED_OWNER_ID ? SHARED_OWNER_ID : view.user.id;
  const isUnchanged = requires === settings.requires && ownerId === settings.ownerId;
  return isUnchanged ? settings : { ...settings, requires, ownerId };
}

/** Lengths are measured on the clock, so a clock change neither stretches nor shortens them. */
function getClockInterval(period: Period): Interval {
  return getStoredInterval(period, 'UTC');
}

/** Keeps the event's length. An end that is not after the start stays, so the start can fix it. */
export function moveStart(
  period: Period,
  newStart: Partial<Pick<EventTimes, 'startDate' | 'startTime'>>,
): EventTimes {
  const before = getClockInterval({ ...period, allDay: false });
  const { start } = getClockInterval({ ...period, ...newStart, allDay: false });
  const end = isEmpty(getClockInterval(period)) ? before.end : start + getDuration(before);
  return toEventTimes({ start, end }, 'UTC');
}

/** An end at midnight is on the date after the last date of the same all-day event. */
export function switchAllDay(period: Period, allDay: boolean): Pick<Period, 'allDay' | 'endDate'> {
  const { startDate, endDate, endTime } = period;
  if (endTime !== '00:00') return { allDay, endDate };
  if (!allDay) return { allDay, endDate: addDays(endDate, 1) };
  return { allDay, endDate: endDate > startDate ? addDays(endDate, -1) : endDate };
}

function findTimesError(t: TFunction, period: Period, timeZone: string): string | undefined {
  const clockInterval = getClockInterval(period);
  if (isEmpty(clockInterval)) {
    return t(period.allDay ? 'events.errors.lastDayBeforeFirst' : 'events.errors.endBeforeStart');
  }
  const interval = getStoredInterval(period, timeZone);
  if (isEmpty(interval)) return t('events.errors.skippedTime');
  if (interval.start < SUPPORTED_INSTANTS.start) return t('events.errors.tooEarly');
  if (interval.end > SUPPORTED_INSTANTS.end || period.endDate > LIMITS.maxDate) {
    return t('events.errors.tooLate');
  }
  const maxDays = LIMITS.eventDurationDays;
  const isTooLong = getDuration(clockInterval) > maxDays * DAY_MS;
  return isTooLong ? t('events.errors.tooLong', { days: maxDays }) : undefined;
}

function findRepeatError(
  t: TFunction,
  settings: EventSettings,
  savedRepeat: Repeat | undefined,
): string | undefined {
  const { freq, until } = settings.repeat;
  if (freq === 'none') return undefined;
  const maxDays = MAX_DAYS_BY_FREQUENCY[freq];
  if (getDuration(getClockInterval(settings)) > maxDays * DAY_MS) {
    return t(`events.errors.tooLongToRepeat.${freq}`, { days: maxDays });
  }
  // The last occurrence of a saved series may move past its end date: see `extendRepeat`.
  const endsTooEarly = until !== null && until < settings.startDate;
  return endsTooEarly && !isDeepEqual(settings.repeat, savedRepeat)
    ? t('events.errors.repeatEndsTooEarly')
    : undefined;
}

export function findEventErrors(
  t: TFunction,
  settings: EventSettings,
  timeZone: string,
  savedRepeat?: Repeat,
): EventErrors {
  const times = findTimesError(t, settings, timeZone);
  return times ? { times } : { repeat: findRepeatError(t, settings, savedRepeat) };
}

/** Moves the repeat's end date, where needed, so that the series includes the edited occurrence. */
export function extendRepeat(fields: EventFields): EventFields {
  const { repeat, startDate } = fields;
  const endsBeforeStart = repeat.until !== null && repeat.until < startDate;
  return endsBeforeStart ? { ...fields, repeat: { ...repeat, until: startDate } } : fields;
}

/** Validates the typed fields. `findEventErrors` checks the settings as soon as they change. */
export function createEventSchema(t: TFunction): z.ZodType<EventValues, EventValues> {
  return z.object({
    title: createTextSchema(t, {
      maxLength: LIMITS.titleLength,
      requiredMessage: t('events.errors.titleRequired'),
    }),
    note: createTextSchema(t, { maxLength: LIMITS.noteLength, isMultiline: true }),
    settings: z.custom<EventSettings>(),
  });
}
