import type { TFunction } from 'i18next';

import type { BusyPeriod } from '@/lib/domain/rules/busyTime';

/** Reads "Late", "Travelling for Late", "Sleeping after Night" or the event's title. */
export function describeBusyPeriod(period: BusyPeriod, t: TFunction): string {
  if (period.kind === 'event') return period.event.title;
  const shift = period.shiftType.name;
  return period.kind === 'work' ? shift : t(`conflicts.reasons.${period.kind}`, { shift });
}
