import isDeepEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import type { PatternApplication } from '@/lib/domain/commands/patterns';
import type { Draft } from '@/lib/domain/edits';
import type { HouseholdView } from '@/lib/domain/householdView';
import { listOwnPatterns } from '@/lib/domain/queries/patterns';
import { listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';
import type { Pattern, ShiftType } from '@/lib/domain/rows';

import type { PatternDraft, StepType } from './patternDraft';
import { createTextSchema } from './textSchema';

interface PatternValues {
  /** Empty for the suggested name. */
  name: string;
}

export type PatternIdentity = Pick<Pattern, 'id' | 'name' | 'createdAt'>;

export function createPatternSchema(t: TFunction): z.ZodType<PatternValues, PatternValues> {
  return z.object({ name: createTextSchema(t, { maxLength: LIMITS.nameLength }) });
}

/** Returns the draft's template, unless the sequence has been edited since it was selected. */
export function getUneditedTemplate({ template, steps }: PatternDraft): PatternDraft['template'] {
  return isDeepEqual(template?.steps, steps) ? template : null;
}

export function suggestPatternName(t: TFunction, draft: PatternDraft): string {
  const count = draft.steps.length;
  return getUneditedTemplate(draft)?.name ?? t('patterns.defaultName', { count });
}

/**
 * Returns the saved pattern that the draft repeats, so that applying a sequence again saves no
 * copy. An empty `name` matches any name.
 */
export function findRepeatedPattern(
  view: HouseholdView,
  { template, steps }: PatternDraft,
  name: string,
): Pattern | undefined {
  const matches = listOwnPatterns(view).filter(
    (pattern) => isDeepEqual(pattern.steps, steps) && (name === '' || pattern.name === name),
  );
  return matches.find(({ id }) => id === template?.id) ?? matches[0];
}

/** Returns the viewer's shift types, then the template's unsaved ones. */
export function listAvailableTypes(
  view: HouseholdView,
  { template }: PatternDraft,
): Draft<ShiftType>[] {
  const unsavedTypes = template?.newShiftTypes.filter(({ id }) => !view.shiftTypes.has(id)) ?? [];
  return [...listOwnShiftTypes(view), ...unsavedTypes];
}

/** A step whose shift type has been deleted since it was added becomes "off". */
export function listStepTypes(view: HouseholdView, draft: PatternDraft): StepType[] {
  const shiftTypes = listAvailableTypes(view, draft);
  return draft.steps.map((step) => shiftTypes.find(({ id }) => id === step) ?? null);
}

export function toPatternApplication(
  view: HouseholdView,
  draft: PatternDraft,
  identity: PatternIdentity,
): PatternApplication {
  const { range, startStep, keepManualEdits } = draft;
  const steps = listStepTypes(view, draft).map((stepType) => stepType?.id ?? null);
  const newShiftTypes = listAvailableTypes(view, draft).filter(
    ({ id }) => steps.includes(id) && !view.shiftTypes.has(id),
  );
  return { pattern: { ...identity, steps }, newShiftTypes, range, startStep, keepManualEdits };
}
