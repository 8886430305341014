import type { TFunction } from 'i18next';

import type { ShiftTypeUsage } from '@/lib/domain/queries/shiftTypes';

/** Says what deleting a shift type does to the calendar and to the saved patterns. */
export function describeShiftTypeDeletion(
  t: TFunction,
  { assignments, patterns }: ShiftTypeUsage,
): string {
  const dayCount = assignments.length;
  const days =
    dayCount > 0 ? t('shifts.deletion.used', { count: dayCount }) : t('shifts.deletion.unused');
  if (patterns.length === 0) return days;

  const names = patterns.map(({ name }) => name).join(', ');
  return `${days}\n\n${t('shifts.deletion.patterns', { count: patterns.length, names })}`;
}
