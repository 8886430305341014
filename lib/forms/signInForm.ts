import type { TFunction } from 'i18next';
import { z } from 'zod';

export interface EmailValues {
  email: string;
}

export function createEmailSchema(t: TFunction): z.ZodType<EmailValues, EmailValues> {
  return z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .min(1, t('auth.email.required'))
      .pipe(z.email(t('auth.email.invalid'))),
  });
}
