import type { TFunction } from 'i18next';
import { z } from 'zod';

import { COLOUR_KEYS } from '@/constants/colours';
import { LIMITS } from '@/constants/limits';
import { endsOnNextDate, fromMinuteOfDay, toMinuteOfDay } from '@/lib/domain/dates';
import type { Draft } from '@/lib/domain/edits';
import type { ShiftType } from '@/lib/domain/rows';
import { listShiftPeriods, type ShiftPeriod } from '@/lib/domain/rules/shifts';

import { createTextSchema } from './textSchema';

const DEFAULT_PERIOD: ShiftPeriod = { start: '07:00', end: '15:00' };
const DEFAULT_BREAK_MINUTES = 120;
const DEFAULT_SECOND_PERIOD_MINUTES = 240;

/** A day off keeps its times in the form, so that switching it off again loses nothing. */
export interface ShiftTypeValues extends Pick<
  ShiftType,
  'name' | 'code' | 'colour' | 'isDayOff' | 'travelMinutes' | 'sleepMinutes'
> {
  firstPeriod: ShiftPeriod;
  secondPeriod: ShiftPeriod | null;
}

type ShiftTypeFields = Omit<Draft<ShiftType>, 'id' | 'householdId' | 'ownerId'>;

function findSecondPeriodError(t: TFunction, values: ShiftTypeValues): string | null {
  const { isDayOff, firstPeriod, secondPeriod } = values;
  if (isDayOff || !secondPeriod) return null;
  if (endsOnNextDate(firstPeriod.start, firstPeriod.end)) {
    return t('shifts.errors.firstPeriodOvernight');
  }
  return secondPeriod.start < firstPeriod.end ? t('shifts.errors.periodsOverlap') : null;
}

export function createShiftTypeSchema(t: TFunction): z.ZodType<ShiftTypeValues, ShiftTypeValues> {
  const periodSchema = z.object({ start: z.string(), end: z.string() });
  return z
    .object({
      name: createTextSchema(t, {
        maxLength: LIMITS.nameLength,
        requiredMessage: t('shifts.errors.nameRequired'),
      }),
      code: createTextSchema(t, {
        maxLength: LIMITS.shiftCodeLength,
        requiredMessage: t('shifts.errors.codeRequired'),
      }),
      colour: z.enum(COLOUR_KEYS),
      isDayOff: z.boolean(),
      firstPeriod: periodSchema,
      secondPeriod: periodSchema.nullable(),
      travelMinutes: z.number(),
      sleepMinutes: z.number(),
    })
    .superRefine((values, context) => {
      const message = findSecondPeriodError(t, values);
      if (message) context.addIssue({ code: 'custom', path: ['secondPeriod'], message });
    });
}

/** Returns the values of a new type, in a colour that `otherTypes` do not use if there is one. */
export function createShiftTypeValues(otherTypes: readonly ShiftType[]): ShiftTypeValues {
  const unusedColour = COLOUR_KEYS.find((key) => otherTypes.every(({ colour }) => colour !== key));
  return {
    name: '',
    code: '',
    colour: unusedColour ?? COLOUR_KEYS[0],
    isDayOff: false,
    firstPeriod: DEFAULT_PERIOD,
    secondPeriod: null,
    travelMinutes: 0,
    sleepMinutes: 0,
  };
}

export function toShiftTypeValues(shiftType: ShiftType): ShiftTypeValues {
  const { name, code, colour, isDayOff, travelMinutes, sleepMinutes } = shiftType;
  const [firstPeriod = DEFAULT_PERIOD, secondPeriod = null] = listShiftPeriods(shiftType);
  return { name, code, colour, isDayOff, firstPeriod, secondPeriod, travelMinutes, sleepMinutes };
}

export function toShiftTypeFields(values: ShiftTypeValues): ShiftTypeFields {
  const { firstPeriod, secondPeriod, ...fields } = values;
  const [first, second] = values.isDayOff ? [] : [firstPeriod, secondPeriod];
  return {
    ...fields,
    start: first?.start ?? null,
    end: first?.end ?? null,
    secondPeriodStart: second?.start ?? null,
    secondPeriodEnd: second?.end ?? null,
    ...(values.isDayOff && { travelMinutes: 0, sleepMinutes: 0 }),
  };
}

export function suggestSecondPeriod(firstPeriod: ShiftPeriod): ShiftPeriod {
  const startMinute = toMinuteOfDay(firstPeriod.end) + DEFAULT_BREAK_MINUTES;
  return {
    start: fromMinuteOfDay(startMinute),
    end: fromMinuteOfDay(startMinute + DEFAULT_SECOND_PERIOD_MINUTES),
  };
}
