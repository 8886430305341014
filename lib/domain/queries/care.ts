import type { HouseholdView } from '../householdView';
import type { CaregiverWindow, CareNeed, LocalDate } from '../rows';
import { isScheduledOn } from '../rules/windows';

const RECENT_NAME_COUNT = 5;

/** Returns the distinct names of the most recently saved caregiver windows, latest first. */
export function listRecentCaregiverNames(view: HouseholdView): string[] {
  const names = Array.from(view.caregiverWindows.values())
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .map(({ caregiverName }) => caregiverName);
  return Array.from(new Set(names)).slice(0, RECENT_NAME_COUNT);
}

/** Returns the care needs and caregiver windows that are cancelled on `date`. */
export function listExcludedWindows(
  view: HouseholdView,
  date: LocalDate,
): (CareNeed | CaregiverWindow)[] {
  return [...view.careNeeds.values(), ...view.caregiverWindows.values()].filter(
    (window) => window.excludedDates.includes(date) && isScheduledOn(window, date),
  );
}
