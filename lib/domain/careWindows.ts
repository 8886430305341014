/** What care needs and caregiver windows have in common. */
import { type Draft, TABLE_NAME_BY_ENTITY } from './edits';
import type { HouseholdView } from './householdView';
import type { CaregiverWindow, CareNeed, LocalDate } from './rows';

export type CareWindow = CareNeed | CaregiverWindow;
export type WindowEntity = 'careNeed' | 'caregiverWindow';
export type WindowFields = Omit<Draft<CareNeed>, 'id' | 'householdId' | 'label'>;

export function getWindowEntity(window: CareWindow): WindowEntity {
  return 'label' in window ? 'careNeed' : 'caregiverWindow';
}

export function getWindowName(window: CareWindow): string {
  return 'label' in window ? window.label : window.caregiverName;
}

export function findWindow(
  view: HouseholdView,
  entity: WindowEntity,
  id: string,
): CareWindow | undefined {
  return view[TABLE_NAME_BY_ENTITY[entity]].get(id);
}

/** Returns the date of a window that applies on one date only, or null. */
export function getSingleDate({ startDate, endDate }: WindowFields): LocalDate | null {
  return startDate === endDate ? startDate : null;
}
