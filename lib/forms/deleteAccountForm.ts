import type { TFunction } from 'i18next';
import { z } from 'zod';

/** The same in every language. */
export const CONFIRMATION_WORD = 'DELETE';

export interface DeleteAccountValues {
  confirmation: string;
}

export function createDeleteAccountSchema(
  t: TFunction,
): z.ZodType<DeleteAccountValues, DeleteAccountValues> {
  const message = t('settings.deleteAccount.mismatch', { word: CONFIRMATION_WORD });
  return z.object({
    confirmation: z
      .string()
      .trim()
      .toUpperCase()
      .refine((text) => text === CONFIRMATION_WORD, message),
  });
}
