import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { containsDate } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';

export function isSupportedDate(date: LocalDate): boolean {
  return containsDate({ from: LIMITS.minDate, to: LIMITS.maxDate }, date);
}

/** A real `YYYY-MM-DD` date within the server's limits. */
export const dateParamSchema = z.iso.date().refine(isSupportedDate);

/** An `HH:mm` time. */
export const timeParamSchema = z.iso.time({ precision: z.TimePrecision.Minute });
