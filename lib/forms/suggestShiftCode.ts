import { LIMITS } from '@/constants/limits';

function takeCharacters(text: string, count: number): string {
  return [...text].slice(0, count).join('');
}

/**
 * Abbreviates `name`: "Night" gives N, "Long day" LD and "24 hours" 24. When `usedCodes` has that
 * abbreviation, the lowest unused digit follows it.
 */
export function suggestShiftCode(name: string, usedCodes: readonly string[]): string {
  const [firstWord = '', ...otherWords] = name.trim().toUpperCase().split(/\s+/);
  const initials = takeCharacters(firstWord, 1) + takeCharacters(otherWords.at(-1) ?? '', 1);
  const code = /^\d+/.exec(firstWord)?.[0].slice(0, LIMITS.shiftCodeLength) ?? initials;
  const stem = takeCharacters(code, LIMITS.shiftCodeLength - 1);
  const candidates = [code, ...Array.from('23456789', (digit) => stem + digit)];
  return candidates.find((candidate) => !usedCodes.includes(candidate)) ?? code;
}
