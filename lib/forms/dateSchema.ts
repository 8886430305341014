import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

/** A real `YYYY-MM-DD` date within the supported years. */
export const dateSchema = z.iso
  .date()
  .refine((date) => LIMITS.minDate <= date && date <= LIMITS.maxDate);

/** An `HH:mm` time. */
export const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
