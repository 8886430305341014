/** The state of the pattern builder, and its transitions. */
import { LIMITS } from '@/constants/limits';
import { getDefaultPatternRange, getStepIndex } from '@/lib/domain/commands/patterns';
import { addDays, countDaysBetween, countMonthsBetween, type DateRange } from '@/lib/domain/dates';
import type { Draft } from '@/lib/domain/edits';
import type { LocalDate, Pattern, ShiftType } from '@/lib/domain/rows';

export type Steps = Pattern['steps'];
/** The shift type of a step, or null for "off". */
export type StepType = Draft<ShiftType> | null;

type RangeErrorName = 'endBeforeStart' | 'cycleTooEarly' | 'rangeTooLong';

/** A saved pattern or a preset, from which a sequence can start. */
export interface PatternTemplate {
  id: string;
  name: string;
  isSaved: boolean;
  steps: Steps;
  newShiftTypes: readonly Draft<ShiftType>[];
  /** A date of step 0, when the template implies one. */
  cycleStart: LocalDate | null;
  /** Whether `cycleStart` holds for any start date, as for a rotation that follows the week. */
  isCycleFixed: boolean;
}

export interface PatternDraft {
  template: PatternTemplate | null;
  steps: Steps;
  /** The index of the step that falls on `range.from`. */
  startStep: number;
  /** Whether each date keeps its step when the start moves. Otherwise the cycle restarts there. */
  isCycleFixed: boolean;
  range: DateRange;
  keepManualEdits: boolean;
}

/** Returns the date that the builder starts on when the calendar shows `shownDate`. */
export function getInitialStartDate(shownDate: LocalDate, today: LocalDate): LocalDate {
  return countMonthsBetween(today, shownDate) === 0 ? today : shownDate;
}

export function createPatternDraft(from: LocalDate, template?: PatternTemplate): PatternDraft {
  const emptyDraft = {
    template: null,
    steps: [],
    startStep: 0,
    isCycleFixed: false,
    range: getDefaultPatternRange(from),
    keepManualEdits: true,
  };
  return template ? selectTemplate(emptyDraft, template) : emptyDraft;
}

export function selectTemplate(draft: PatternDraft, template: PatternTemplate): PatternDraft {
  const { steps, cycleStart, isCycleFixed } = template;
  const { from } = draft.range;
  const startStep = getStepIndex(cycleStart ?? from, from, steps.length);
  return { ...draft, template, steps, startStep, isCycleFixed };
}

export function changeSteps(draft: PatternDraft, steps: Steps): PatternDraft {
  return { ...draft, steps, startStep: draft.startStep < steps.length ? draft.startStep : 0 };
}

export function selectStartStep(draft: PatternDraft, startStep: number): PatternDraft {
  return { ...draft, startStep, isCycleFixed: true };
}

/** The end follows the start for as long as it is the default. */
export function moveStartDate(draft: PatternDraft, from: LocalDate): PatternDraft {
  const { range, steps, startStep, isCycleFixed } = draft;
  if (from === range.from) return draft;
  const hasDefaultEnd = range.to === getDefaultPatternRange(range.from).to;
  const cycleStart = addDays(range.from, -startStep);
  return {
    ...draft,
    range: hasDefaultEnd ? getDefaultPatternRange(from) : { from, to: range.to },
    startStep: isCycleFixed && steps.length > 0 ? getStepIndex(cycleStart, from, steps.length) : 0,
  };
}

export function findRangeError({ range, startStep }: PatternDraft): RangeErrorName | null {
  const { from, to } = range;
  if (to < from) return 'endBeforeStart';
  // The pattern stores the date of step 0.
  if (addDays(from, -startStep) < LIMITS.minDate) return 'cycleTooEarly';
  return countDaysBetween(from, to) > LIMITS.patternRangeDays ? 'rangeTooLong' : null;
}

export function isApplicable(draft: PatternDraft): boolean {
  return draft.steps.length > 0 && findRangeError(draft) === null;
}
