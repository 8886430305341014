/** Common rotations. Their names, and those of their shift types, are translated by the caller. */
import type { Draft } from '../edits';
import type { HouseholdView } from '../householdView';
import { listOwnShiftTypes } from '../queries/shiftTypes';
import type { Colour, LocalTime, ShiftType } from '../rows';

/** Early, late, night, day and 24 hours. */
export type PresetLetter = 'E' | 'L' | 'N' | 'D' | 'X';

interface PresetShift {
  letter: PresetLetter;
  start: LocalTime;
  end: LocalTime;
}

interface PresetDefinition {
  id: string;
  /** One letter a day, with `-` for a day off. */
  sequence: string;
  shifts: readonly PresetShift[];
}

export const NIGHT_SLEEP_MINUTES = 420;

const COLOUR_BY_LETTER: Record<PresetLetter, Colour> = {
  E: 'amber',
  L: 'orange',
  N: 'violet',
  D: 'teal',
  X: 'slate',
};

const THREE_SHIFTS_FROM_SIX: PresetShift[] = [
  { letter: 'E', start: '06:00', end: '14:00' },
  { letter: 'L', start: '14:00', end: '22:00' },
  { letter: 'N', start: '22:00', end: '06:00' },
];
const THREE_SHIFTS_FROM_SEVEN: PresetShift[] = [
  { letter: 'E', start: '07:00', end: '15:00' },
  { letter: 'L', start: '15:00', end: '23:00' },
  { letter: 'N', start: '23:00', end: '07:00' },
];
const TWO_SHIFTS_FROM_EIGHT: PresetShift[] = [
  { letter: 'D', start: '08:00', end: '20:00' },
  { letter: 'N', start: '20:00', end: '08:00' },
];
const OFFICE_DAY: PresetShift = { letter: 'D', start: '09:00', end: '17:00' };
const LONG_DAY: PresetShift = { letter: 'D', start: '06:00', end: '18:00' };
const LONG_NIGHT: PresetShift = { letter: 'N', start: '18:00', end: '06:00' };
const FULL_DAY: PresetShift = { letter: 'X', start: '07:00', end: '07:00' };

export const ROTATION_PRESETS = [
  { id: 'weekdays', sequence: 'DDDDD--', shifts: [OFFICE_DAY] },
  { id: 'twoTwoTwoFour', sequence: 'EELLNN----', shifts: THREE_SHIFTS_FROM_SIX },
  { id: 'sixOnSixOff', sequence: 'EELLNN------', shifts: THREE_SHIFTS_FROM_SEVEN },
  { id: 'continental', sequence: 'EELLNNN--EELLLNN--EEELLNN---', shifts: THREE_SHIFTS_FROM_SIX },
  { id: 'fourOnFourOff', sequence: 'DDDD----', shifts: [LONG_DAY] },
  { id: 'twoDaysTwoNights', sequence: 'DDNN----', shifts: [LONG_DAY, LONG_NIGHT] },
  { id: 'pitman', sequence: 'DD--DDD--DD---', shifts: [LONG_DAY] },
  { id: 'dupont', sequence: 'NNNN---DDD-NNN---DDDD-------', shifts: TWO_SHIFTS_FROM_EIGHT },
  { id: 'hours24Off48', sequence: 'X--', shifts: [FULL_DAY] },
  { id: 'hours24Off72', sequence: 'X---', shifts: [FULL_DAY] },
  { id: 'hours48Off96', sequence: 'XX----', shifts: [FULL_DAY] },
  { id: 'kelly', sequence: 'X-X-X----', shifts: [FULL_DAY] },
  { id: 'noShifts', sequence: '-', shifts: [] },
] as const satisfies readonly PresetDefinition[];

export interface ResolvedPreset {
  steps: (string | null)[];
  /** The type of each of the preset's shifts, reused or new. */
  shiftTypes: Draft<ShiftType>[];
  /** Those of `shiftTypes` that are not saved yet. */
  newShiftTypes: Draft<ShiftType>[];
}

interface ShiftTypeNaming {
  createId: () => string;
  getLabels: (letter: PresetLetter) => Pick<ShiftType, 'name' | 'code'>;
}

function hasSameTimes(shiftType: ShiftType, { start, end }: PresetShift): boolean {
  return shiftType.start === start && shiftType.end === end && shiftType.secondPeriodStart === null;
}

function createShiftType(
  view: HouseholdView,
  { letter, start, end }: PresetShift,
  { createId, getLabels }: ShiftTypeNaming,
): Draft<ShiftType> {
  return {
    id: createId(),
    householdId: view.household.id,
    ownerId: view.user.id,
    ...getLabels(letter),
    colour: COLOUR_BY_LETTER[letter],
    isDayOff: false,
    start,
    end,
    secondPeriodStart: null,
    secondPeriodEnd: null,
    travelMinutes: 0,
    sleepMinutes: letter === 'N' ? NIGHT_SLEEP_MINUTES : 0,
  };
}

/** Turns `preset` into pattern steps, reusing each of the viewer's types whose times match. */
export function resolvePreset(
  view: HouseholdView,
  preset: PresetDefinition,
  naming: ShiftTypeNaming,
): ResolvedPreset {
  const ownTypes = listOwnShiftTypes(view);
  const typeByLetter = new Map<string, Draft<ShiftType>>(
    preset.shifts.map((shift) => [
      shift.letter,
      ownTypes.find((type) => hasSameTimes(type, shift)) ?? createShiftType(view, shift, naming),
    ]),
  );
  const shiftTypes = Array.from(typeByLetter.values());
  return {
    steps: Array.from(preset.sequence, (letter) => typeByLetter.get(letter)?.id ?? null),
    shiftTypes,
    newShiftTypes: shiftTypes.filter(({ id }) => !view.shiftTypes.has(id)),
  };
}
