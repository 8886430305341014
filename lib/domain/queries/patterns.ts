import { compareStrings } from '../collections';
import { addDays, containsDate } from '../dates';
import type { HouseholdView } from '../householdView';
import type { LocalDate, Pattern } from '../rows';

const EXTENSION_NOTICE_DAYS = 30;

export type AppliedPattern = Pattern & { appliedStartDate: LocalDate; appliedEndDate: LocalDate };

export function isApplied(pattern: Pattern): pattern is AppliedPattern {
  return pattern.appliedStartDate !== null && pattern.appliedEndDate !== null;
}

/** Returns the viewer's patterns, newest first. */
export function listOwnPatterns(view: HouseholdView): Pattern[] {
  return Array.from(view.patterns.values())
    .filter(({ ownerId }) => ownerId === view.user.id)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** Returns the viewer's pattern that ends last, if it ends within 30 days of `today`. */
export function findEndingPattern(view: HouseholdView, today: LocalDate): AppliedPattern | null {
  const [last] = listOwnPatterns(view)
    .filter(isApplied)
    .sort((first, second) => compareStrings(second.appliedEndDate, first.appliedEndDate));
  const noticePeriod = { from: today, to: addDays(today, EXTENSION_NOTICE_DAYS) };
  return last && containsDate(noticePeriod, last.appliedEndDate) ? last : null;
}
