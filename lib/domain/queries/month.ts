import { groupBy } from '../collections';
import { getMonthRange, listDates } from '../dates';
import { getPartner, type HouseholdView } from '../householdView';
import type { LocalDate, ShiftType } from '../rows';
import { getAssignment, getShiftType } from '../rules/assignments';
import { type Coverage, getCoverage } from '../rules/coverage';
import { groupOccurrencesByDate } from '../rules/occurrences';
import { SHARED_OWNER_ID } from '../rules/participants';

import { isOtherOpenConflict, listConflicts } from './conflicts';

/** What a member is assigned on a date: a shift type, "off", or null for no assignment. */
export type ShiftChip = ShiftType | 'off' | null;

/** Every field is a primitive or a row of the view, so a shallow comparison finds changes. */
export interface MonthCell {
  date: LocalDate;
  viewerChip: ShiftChip;
  partnerChip: ShiftChip;
  eventCount: number;
  hasViewerEvent: boolean;
  hasPartnerEvent: boolean;
  hasSharedEvent: boolean;
  coverage: Coverage;
  /** Whether the date has an open conflict that its coverage does not show. */
  hasOtherConflict: boolean;
}

export function getShiftChip(view: HouseholdView, memberId: string, date: LocalDate): ShiftChip {
  const assignment = getAssignment(view, memberId, date);
  return assignment && (getShiftType(view, assignment) ?? 'off');
}

/** Returns one cell for each date of the month that contains `dateInMonth`. */
export function buildMonth(view: HouseholdView, dateInMonth: LocalDate): MonthCell[] {
  const range = getMonthRange(dateInMonth);
  const partner = getPartner(view);
  const conflictsByDate = groupBy(listConflicts(view, range), (conflict) => conflict.date);
  const occurrencesByDate = groupOccurrencesByDate(view, range);

  return listDates(range).map((date) => {
    const conflicts = conflictsByDate.get(date) ?? [];
    const ownerIds = occurrencesByDate.get(date)?.map(({ event }) => event.ownerId) ?? [];
    return {
      date,
      viewerChip: getShiftChip(view, view.user.id, date),
      partnerChip: partner && getShiftChip(view, partner.id, date),
      eventCount: ownerIds.length,
      hasViewerEvent: ownerIds.includes(view.user.id),
      hasPartnerEvent: partner !== null && ownerIds.includes(partner.id),
      hasSharedEvent: ownerIds.includes(SHARED_OWNER_ID),
      coverage: getCoverage(view, date, conflicts),
      hasOtherConflict: conflicts.some(isOtherOpenConflict),
    };
  });
}
