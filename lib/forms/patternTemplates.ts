import type { TFunction } from 'i18next';

import { type PresetLetter, resolvePreset, ROTATION_PRESETS } from '@/lib/domain/commands/presets';
import type { HouseholdView } from '@/lib/domain/householdView';
import { listOwnPatterns } from '@/lib/domain/queries/patterns';
import { listOwnShiftTypes } from '@/lib/domain/queries/shiftTypes';
import type { Pattern, ShiftType } from '@/lib/domain/rows';

import type { PatternTemplate } from './patternDraft';
import { suggestShiftCode } from './suggestShiftCode';

const REFERENCE_MONDAY = '2024-01-01';

function toPatternTemplate({ id, name, steps, appliedStartDate }: Pattern): PatternTemplate {
  return {
    id,
    name,
    isSaved: true,
    steps,
    newShiftTypes: [],
    cycleStart: appliedStartDate,
    isCycleFixed: false,
  };
}

/** Returns `name`, followed by the lowest unused number if `usedNames` has it. */
function makeNameUnique(name: string, usedNames: readonly string[]): string {
  let uniqueName = name;
  for (let number = 2; usedNames.includes(uniqueName); number++) uniqueName = `${name} ${number}`;
  return uniqueName;
}

/** Returns the viewer's saved patterns, then the presets. */
export function listPatternTemplates(
  t: TFunction,
  view: HouseholdView,
  createId: () => string,
): PatternTemplate[] {
  const ownTypes = listOwnShiftTypes(view);
  const usedNames = ownTypes.map(({ name }) => name);
  const usedCodes = ownTypes.map(({ code }) => code);

  function getLabels(letter: PresetLetter): Pick<ShiftType, 'name' | 'code'> {
    const name = t(`patterns.presetShifts.${letter}`);
    return { name: makeNameUnique(name, usedNames), code: suggestShiftCode(name, usedCodes) };
  }

  const presets = ROTATION_PRESETS.map((preset): PatternTemplate => {
    const { steps, newShiftTypes } = resolvePreset(view, preset, { createId, getLabels });
    const followsWeek = preset.id === 'weekdays';
    return {
      id: preset.id,
      name: t(`patterns.presets.${preset.id}`),
      isSaved: false,
      steps,
      newShiftTypes,
      cycleStart: followsWeek ? REFERENCE_MONDAY : null,
      isCycleFixed: followsWeek,
    };
  });
  return [...listOwnPatterns(view).map(toPatternTemplate), ...presets];
}
