import isDeepEqual from 'fast-deep-equal';

import { CONFLICT_HORIZON_DAYS, LIMITS } from '@/constants/limits';

import { applyEdits } from '../applyEdits';
import { addDays, countDaysBetween, createRange, type DateRange, listDates } from '../dates';
import type { Draft, Edit } from '../edits';
import type { HouseholdView } from '../householdView';
import { listAddedConflicts } from '../queries/conflicts';
import { getShiftChip, type ShiftChip } from '../queries/month';
import type { AppliedPattern } from '../queries/patterns';
import type { LocalDate, Pattern, ShiftType } from '../rows';
import { getAssignment } from '../rules/assignments';

import { upsertAssignment } from './assignments';

const PREVIEW_DAYS = 14;

type AppliedDates = Pick<Pattern, 'appliedStartDate' | 'appliedEndDate'>;

export interface PatternDefinition {
  /** A saved pattern, or a new one to save. */
  pattern: Pick<Pattern, 'id' | 'name' | 'steps' | 'createdAt'>;
  /** Unsaved types, such as a preset's. Those that the steps use are saved too. */
  newShiftTypes?: readonly Draft<ShiftType>[];
}

export interface PatternApplication extends PatternDefinition {
  range: DateRange;
  keepManualEdits: boolean;
  /** The index of the step that falls on `range.from`. Defaults to 0. */
  startStep?: number;
}

export interface PatternPreview {
  /** The first 14 dates as they would be. */
  days: { date: LocalDate; chip: ShiftChip; isKeptManualEdit: boolean }[];
  /** The number of dates that would be written. */
  dayCount: number;
  lostManualEditCount: number;
  /** Counted over the first 60 days. */
  addedConflictCount: number;
}

function validateApplication({ pattern: { steps }, range }: PatternApplication): void {
  if (steps.length < 1 || steps.length > LIMITS.patternStepCount) {
    throw new RangeError(`steps.length is ${steps.length}, not 1 to ${LIMITS.patternStepCount}.`);
  }
  const dayCount = countDaysBetween(range.from, range.to);
  if (!(dayCount >= 0 && dayCount <= LIMITS.patternRangeDays)) {
    throw new RangeError(
      `range.to ${range.to} is not 0 to ${LIMITS.patternRangeDays} days after ${range.from}.`,
    );
  }
}

/** Returns the step that falls on `date`, in a cycle whose step 0 falls on `cycleStart`. */
export function getStepIndex(cycleStart: LocalDate, date: LocalDate, stepCount: number): number {
  const remainder = countDaysBetween(cycleStart, date) % stepCount;
  return (remainder + stepCount) % stepCount;
}

function isManualEdit(view: HouseholdView, date: LocalDate): boolean {
  return getAssignment(view, view.user.id, date)?.source === 'manual';
}

function truncateRange({ from, to }: DateRange, lastDate: LocalDate): DateRange {
  return { from, to: to < lastDate ? to : lastDate };
}

function upsertPattern(
  view: HouseholdView,
  { pattern, newShiftTypes = [] }: PatternDefinition,
  appliedDates: AppliedDates,
): Edit[] {
  const { id, name, steps, createdAt } = pattern;
  const owner = { householdId: view.household.id, ownerId: view.user.id };
  return [
    ...newShiftTypes
      .filter((shiftType) => steps.includes(shiftType.id))
      .map((row): Edit => ({ entity: 'shiftType', op: 'upsert', row })),
    {
      entity: 'pattern',
      op: 'upsert',
      row: { id, ...owner, name, steps, createdAt, ...appliedDates },
    },
  ];
}

/** With changed steps, a pattern no longer counts as applied. */
function getAppliedDates(view: HouseholdView, { pattern }: PatternDefinition): AppliedDates {
  const saved = view.patterns.get(pattern.id);
  const unchanged = isDeepEqual(saved?.steps, pattern.steps) ? saved : undefined;
  return {
    appliedStartDate: unchanged?.appliedStartDate ?? null,
    appliedEndDate: unchanged?.appliedEndDate ?? null,
  };
}

/** Saves the pattern without applying it. */
export function savePattern(view: HouseholdView, definition: PatternDefinition): Edit[] {
  return upsertPattern(view, definition, getAppliedDates(view, definition));
}

/**
 * Saves the pattern and writes the viewer's assignments. The saved dates are those of the
 * application that ends last, which an extension continues. `appliedStartDate` is a date of the
 * first step, so it precedes `range.from` by `startStep` days.
 */
export function applyPattern(view: HouseholdView, application: PatternApplication): Edit[] {
  validateApplication(application);
  const { pattern, range, keepManualEdits, startStep = 0 } = application;
  const { id, steps } = pattern;
  const cycleStart = addDays(range.from, -startStep);
  const assignmentEdits = listDates(range)
    .filter((date) => !(keepManualEdits && isManualEdit(view, date)))
    .map((date) => {
      const shiftTypeId = steps[getStepIndex(cycleStart, date, steps.length)] ?? null;
      return upsertAssignment(view, date, { shiftTypeId, source: 'pattern', patternId: id });
    });

  const savedDates = getAppliedDates(view, application);
  const appliedDates =
    savedDates.appliedEndDate !== null && savedDates.appliedEndDate > range.to
      ? savedDates
      : { appliedStartDate: cycleStart, appliedEndDate: range.to };
  return [...upsertPattern(view, application, appliedDates), ...assignmentEdits];
}

export function previewPattern(
  view: HouseholdView,
  application: PatternApplication,
): PatternPreview {
  validateApplication(application);
  const { range, keepManualEdits } = application;
  const horizon = createRange(range.from, CONFLICT_HORIZON_DAYS);
  const edits = applyPattern(view, { ...application, range: truncateRange(range, horizon.to) });
  const result = applyEdits(view, edits);
  const dates = listDates(range);
  const manualEditCount = dates.filter((date) => isManualEdit(view, date)).length;
  return {
    days: dates.slice(0, PREVIEW_DAYS).map((date) => ({
      date,
      chip: getShiftChip(result, view.user.id, date),
      isKeptManualEdit: isManualEdit(result, date),
    })),
    dayCount: dates.length - (keepManualEdits ? manualEditCount : 0),
    lostManualEditCount: keepManualEdits ? 0 : manualEditCount,
    addedConflictCount: listAddedConflicts(view, result, horizon).length,
  };
}

/** Returns the year that starts on `from`, as far as the supported dates go. */
export function getDefaultPatternRange(from: LocalDate): DateRange {
  return truncateRange(createRange(from, LIMITS.patternRangeDays), LIMITS.maxDate);
}

/** Returns the application that continues `pattern` for a year, in the same phase of its cycle. */
export function planExtension(pattern: AppliedPattern): PatternApplication {
  const from = addDays(pattern.appliedEndDate, 1);
  return {
    pattern,
    range: getDefaultPatternRange(from),
    keepManualEdits: true,
    startStep: getStepIndex(pattern.appliedStartDate, from, pattern.steps.length),
  };
}
