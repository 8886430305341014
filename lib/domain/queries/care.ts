import { type CareWindow, getSingleDate, type WindowEntity } from '../careWindows';
import { compareStrings } from '../collections';
import { TABLE_NAME_BY_ENTITY } from '../edits';
import type { HouseholdView } from '../householdView';
import type { LocalDate } from '../rows';
import {
  type CaregiverPeriod,
  type CarePeriod,
  isScheduledOn,
  listCaregiverPeriods,
  listCarePeriods,
} from '../rules/windows';
import { getDayInterval } from '../zones';

const RECENT_NAME_COUNT = 5;

/** Returns the distinct names of the most recently saved caregiver windows, latest first. */
export function listRecentCaregiverNames(view: HouseholdView): string[] {
  const names = Array.from(view.caregiverWindows.values())
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .map(({ caregiverName }) => caregiverName);
  return Array.from(new Set(names)).slice(0, RECENT_NAME_COUNT);
}

/** Returns the care needs and caregiver windows that are cancelled on `date`. */
export function listExcludedWindows(view: HouseholdView, date: LocalDate): CareWindow[] {
  return [...view.careNeeds.values(), ...view.caregiverWindows.values()].filter(
    (window) => window.excludedDates.includes(date) && isScheduledOn(window, date),
  );
}

/** Recurring windows come first, by start time; then one-day windows, by date. */
function compareWindows(first: CareWindow, second: CareWindow): number {
  return (
    compareStrings(getSingleDate(first) ?? '', getSingleDate(second) ?? '') ||
    compareStrings(first.start, second.start) ||
    compareStrings(first.id, second.id)
  );
}

/** Returns the windows of `entity`, split by whether their last date is before `today`. */
export function listWindows(
  view: HouseholdView,
  entity: WindowEntity,
  today: LocalDate,
): { current: CareWindow[]; past: CareWindow[] } {
  const windows = Array.from<CareWindow>(view[TABLE_NAME_BY_ENTITY[entity]].values()).sort(
    compareWindows,
  );
  const hasEnded = ({ endDate }: CareWindow) => endDate !== null && endDate < today;
  return {
    current: windows.filter((window) => !hasEnded(window)),
    past: windows.filter(hasEnded).reverse(),
  };
}

/** Returns the care periods, then the caregiver periods, that start on the household's `date`. */
export function listWindowPeriodsOn(
  view: HouseholdView,
  date: LocalDate,
): (CarePeriod | CaregiverPeriod)[] {
  const day = getDayInterval(date, view.household.timeZone);
  return [...listCarePeriods(view, day), ...listCaregiverPeriods(view, day)].filter(
    (period) => period.date === date,
  );
}
