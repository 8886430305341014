import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import type { LocalDate } from '@/lib/domain/rows';

export function isSupportedDate(date: LocalDate): boolean {
  return LIMITS.minDate <= date && date <= LIMITS.maxDate;
}

/** A real `YYYY-MM-DD` date within the supported years. */
export const dateSchema = z.iso.date().refine(isSupportedDate);

/** An `HH:mm` time. */
export const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
