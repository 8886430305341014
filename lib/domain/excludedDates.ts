/** A row's `excludedDates` is a sorted set, which both members may edit at once. */
import type { LocalDate } from './rows';

export function addExcludedDates(
  dates: readonly LocalDate[],
  addedDates: readonly LocalDate[],
): LocalDate[] {
  return Array.from(new Set([...dates, ...addedDates])).sort();
}

/** Applies to `current` the additions and removals that turn `base` into `edited`. */
export function mergeExcludedDates(
  current: readonly LocalDate[],
  base: readonly LocalDate[],
  edited: readonly LocalDate[],
): LocalDate[] {
  return addExcludedDates(
    current.filter((date) => edited.includes(date) || !base.includes(date)),
    edited.filter((date) => !base.includes(date)),
  );
}
