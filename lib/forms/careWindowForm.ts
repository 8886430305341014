import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import {
  type CareWindow,
  getSingleDate,
  getWindowName,
  type WindowEntity,
  type WindowFields,
} from '@/lib/domain/careWindows';
import { createOneDayWindow } from '@/lib/domain/commands/care';
import { createRange, DAYS_PER_WEEK, getWeekday, listDates } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/rows';

import { createTextSchema } from './textSchema';

const WORKING_WEEK = [1, 2, 3, 4, 5];

export const STARTING_POINT_KEYS = ['beforeSchool', 'afterSchool', 'overnight', 'weekend'] as const;

export const STARTING_POINTS = {
  beforeSchool: { weekdays: WORKING_WEEK, start: '07:00', end: '09:00' },
  afterSchool: { weekdays: WORKING_WEEK, start: '15:00', end: '20:00' },
  overnight: { weekdays: [...WORKING_WEEK, 6, 7], start: '20:00', end: '07:00' },
  weekend: { weekdays: [6, 7], start: '08:00', end: '20:00' },
};

export interface CareWindowValues extends Omit<WindowFields, 'excludedDates'> {
  name: string;
  recurrence: 'weekly' | 'once';
  /** The date of a window whose recurrence is `once`. */
  date: LocalDate;
  /** Kept apart from `excludedDates`, so that saving keeps a date the partner has just cancelled. */
  restoredDates: LocalDate[];
}

export function createWindowNameSchema(t: TFunction, entity: WindowEntity): z.ZodString {
  return createTextSchema(t, {
    maxLength: LIMITS.nameLength,
    requiredMessage: t(`care.${entity}.nameRequired`),
  });
}

function findDateLimitError(t: TFunction, values: CareWindowValues): string | null {
  const { recurrence, weekdays, startDate, endDate } = values;
  if (recurrence === 'once' || startDate === null || endDate === null) return null;
  if (endDate < startDate) return t('care.editor.datesReversed');
  const hasDate = listDates(createRange(startDate, DAYS_PER_WEEK)).some(
    (date) => date <= endDate && weekdays.includes(getWeekday(date)),
  );
  // An empty `weekdays` has its own error.
  return hasDate || weekdays.length === 0 ? null : t('care.editor.noWeekdayInDates');
}

export function createCareWindowSchema(
  t: TFunction,
  entity: WindowEntity,
): z.ZodType<CareWindowValues, CareWindowValues> {
  return z
    .object({
      name: createWindowNameSchema(t, entity),
      recurrence: z.enum(['weekly', 'once']),
      date: z.string(),
      weekdays: z.array(z.number()),
      start: z.string(),
      end: z.string(),
      startDate: z.string().nullable(),
      endDate: z.string().nullable(),
      active: z.boolean(),
      restoredDates: z.array(z.string()),
    })
    .refine(({ recurrence, weekdays }) => recurrence === 'once' || weekdays.length > 0, {
      path: ['weekdays'],
      message: t('care.editor.weekdaysRequired'),
    })
    .superRefine((values, context) => {
      const message = findDateLimitError(t, values);
      if (message) context.addIssue({ code: 'custom', path: ['endDate'], message });
    });
}

export function createCareWindowValues(today: LocalDate): CareWindowValues {
  return {
    ...STARTING_POINTS.afterSchool,
    name: '',
    recurrence: 'weekly',
    date: today,
    startDate: null,
    endDate: null,
    active: true,
    restoredDates: [],
  };
}

export function toCareWindowValues(window: CareWindow, today: LocalDate): CareWindowValues {
  const { weekdays, start, end, startDate, endDate, active } = window;
  const values = {
    ...createCareWindowValues(today),
    name: getWindowName(window),
    weekdays,
    start,
    end,
    active,
  };
  const date = getSingleDate(window);
  return date === null
    ? { ...values, startDate, endDate }
    : { ...values, recurrence: 'once', date };
}

export function toWindowFields(
  values: CareWindowValues,
  excludedDates: readonly LocalDate[],
): WindowFields {
  const { recurrence, weekdays, start, end, startDate, endDate, active, restoredDates } = values;
  if (recurrence === 'once') return { ...createOneDayWindow(values), active };
  return {
    weekdays,
    start,
    end,
    startDate,
    endDate,
    active,
    excludedDates: excludedDates.filter((date) => !restoredDates.includes(date)),
  };
}
