import { LIMITS } from '@/constants/limits';

import {
  type CareWindow,
  getSingleDate,
  getWindowEntity,
  type WindowEntity,
  type WindowFields,
} from '../careWindows';
import { DAY_MS, getWeekday } from '../dates';
import type { Edit } from '../edits';
import { addExcludedDates } from '../excludedDates';
import type { HouseholdView } from '../householdView';
import type { Interval } from '../intervals';
import type { CaregiverWindow, LocalDate, LocalTime } from '../rows';
import { toLocalDate, toLocalTime } from '../zones';

/** A period on one date, in the household's zone. */
export interface OneDayPeriod {
  date: LocalDate;
  start: LocalTime;
  end: LocalTime;
}

function setExcludedDates(window: CareWindow, excludedDates: LocalDate[]): Edit[] {
  return 'caregiverName' in window
    ? [{ entity: 'caregiverWindow', op: 'upsert', row: { ...window, excludedDates } }]
    : [{ entity: 'careNeed', op: 'upsert', row: { ...window, excludedDates } }];
}

/** Cancels the period of `window` that starts on `date`. */
export function excludeDate(window: CareWindow, date: LocalDate): Edit[] {
  const excludedDates = addExcludedDates(window.excludedDates, [date]);
  // At the limit, the earliest date is dropped.
  return setExcludedDates(window, excludedDates.slice(-LIMITS.excludedDateCount));
}

export function deleteWindow(window: CareWindow): Edit[] {
  return [{ entity: getWindowEntity(window), op: 'delete', id: window.id }];
}

/** Excludes `date` from a recurring window, and deletes a window that has no other date. */
export function cancelDate(window: CareWindow, date: LocalDate): Edit[] {
  return getSingleDate(window) === null ? excludeDate(window, date) : deleteWindow(window);
}

export function restoreDate(window: CareWindow, date: LocalDate): Edit[] {
  const excludedDates = window.excludedDates.filter((excludedDate) => excludedDate !== date);
  return setExcludedDates(window, excludedDates);
}

/** Returns the fields of a care need or caregiver window that applies on one date only. */
export function createOneDayWindow({ date, start, end }: OneDayPeriod): WindowFields {
  return {
    weekdays: [getWeekday(date)],
    start,
    end,
    active: true,
    startDate: date,
    endDate: date,
    excludedDates: [],
  };
}

/** Returns the period that covers `gap`, or its first 24 hours, which is the longest period. */
export function getCoverPeriod({ household }: HouseholdView, gap: Interval): OneDayPeriod {
  const date = toLocalDate(gap.start, household.timeZone);
  const start = toLocalTime(gap.start, household.timeZone);
  const end = toLocalTime(gap.end, household.timeZone);
  return { date, start, end: gap.end - gap.start >= DAY_MS ? start : end };
}

/** Saves a caregiver window for one date. */
export function addCover(
  view: HouseholdView,
  cover: OneDayPeriod & Pick<CaregiverWindow, 'id' | 'caregiverName'>,
): Edit[] {
  const { id, caregiverName } = cover;
  return saveWindow(view, 'caregiverWindow', {
    id,
    name: caregiverName,
    ...createOneDayWindow(cover),
  });
}

export function saveWindow(
  view: HouseholdView,
  entity: WindowEntity,
  { name, ...fields }: WindowFields & { id: string; name: string },
): Edit[] {
  const row = { ...fields, householdId: view.household.id };
  return entity === 'careNeed'
    ? [{ entity, op: 'upsert', row: { ...row, label: name } }]
    : [{ entity, op: 'upsert', row: { ...row, caregiverName: name } }];
}
