import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

export interface JoinValues {
  inviteCode: string;
}

/** `ownInviteCode` is the code of the household that the user is already in, if any. */
export function createJoinSchema(
  t: TFunction,
  ownInviteCode?: string,
): z.ZodType<JoinValues, JoinValues> {
  const length = LIMITS.inviteCodeLength;
  return z.object({
    inviteCode: z
      .string()
      .length(length, t('onboarding.join.incomplete', { length }))
      .refine((code) => code !== ownInviteCode, t('onboarding.join.ownCode')),
  });
}
