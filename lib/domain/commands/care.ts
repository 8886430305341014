import { DAY_MS, getWeekday } from '../dates';
import type { Draft, Edit } from '../edits';
import type { HouseholdView } from '../householdView';
import type { Interval } from '../intervals';
import type { CaregiverWindow, CareNeed, LocalDate, LocalTime } from '../rows';
import { toLocalDate, toLocalTime } from '../zones';

type WindowRow = CareNeed | CaregiverWindow;
type WindowFields = Omit<Draft<CareNeed>, 'id' | 'householdId' | 'label'>;

/** A period on one date, in the household's zone. */
export interface OneDayPeriod {
  date: LocalDate;
  start: LocalTime;
  end: LocalTime;
}

function setExcludedDates(window: WindowRow, excludedDates: LocalDate[]): Edit[] {
  return 'caregiverName' in window
    ? [{ entity: 'caregiverWindow', op: 'upsert', row: { ...window, excludedDates } }]
    : [{ entity: 'careNeed', op: 'upsert', row: { ...window, excludedDates } }];
}

/** Cancels the period of `window` that starts on `date`. */
export function excludeDate(window: WindowRow, date: LocalDate): Edit[] {
  return setExcludedDates(window, Array.from(new Set([...window.excludedDates, date])).sort());
}

export function restoreDate(window: WindowRow, date: LocalDate): Edit[] {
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
  const row = { id, householdId: view.household.id, caregiverName, ...createOneDayWindow(cover) };
  return [{ entity: 'caregiverWindow', op: 'upsert', row }];
}
