import type { TFunction } from 'i18next';
import { z } from 'zod';

interface TextRules {
  maxLength: number;
  /** The error for an empty value. Without it, the text is optional. */
  requiredMessage?: string;
  /** Keeps line breaks. Otherwise each run of whitespace, typed or pasted, becomes one space. */
  isMultiline?: boolean;
}

/** Trims the text and counts its length in code points, as the server does. */
export function createTextSchema(
  t: TFunction,
  { maxLength, requiredMessage, isMultiline = false }: TextRules,
): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => (isMultiline ? text : text.replace(/\s+/g, ' ')))
    .refine((text) => requiredMessage === undefined || text !== '', requiredMessage)
    .refine((text) => [...text].length <= maxLength, t('common.tooLong', { count: maxLength }));
}
