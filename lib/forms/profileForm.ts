import type { TFunction } from 'i18next';
import { z } from 'zod';

import { COLOUR_KEYS } from '@/constants/colours';
import { LIMITS } from '@/constants/limits';
import type { DeviceLocale } from '@/lib/adapters/types';
import type { Colour, User } from '@/lib/domain/rows';
import { isHolidayCountry } from '@/lib/locations/countries';
import { getTimeZoneCountry, resolveTimeZone } from '@/lib/locations/timeZones';

import { createTextSchema } from './textSchema';

export type ProfileValues = Pick<User, 'displayName' | 'colour' | 'timeZone' | 'country'>;

export function createProfileSchema(t: TFunction): z.ZodType<ProfileValues, ProfileValues> {
  return z.object({
    displayName: createTextSchema(t, {
      maxLength: LIMITS.nameLength,
      requiredMessage: t('onboarding.profile.nameRequired'),
    }),
    colour: z.enum(COLOUR_KEYS),
    timeZone: z.string(),
    country: z.string().min(1, t('onboarding.country.required')),
  });
}

export function toProfileValues({ displayName, colour, timeZone, country }: User): ProfileValues {
  return { displayName, colour, timeZone, country };
}

/** Varies with `userId`, so two partners who keep the suggestion rarely share a colour. */
function suggestColour(userId: string): Colour {
  const index = Number.parseInt(userId.slice(-1), 16) % COLOUR_KEYS.length;
  return COLOUR_KEYS[index] ?? COLOUR_KEYS[0];
}

/** Returns a former member's own profile, and for a new user one preset from the device. */
export function createOnboardingValues(user: User, device: DeviceLocale): ProfileValues {
  if (user.displayName !== '') return toProfileValues(user);
  return {
    displayName: '',
    colour: suggestColour(user.id),
    timeZone: resolveTimeZone(device.timeZone),
    country: [device.regionCode, getTimeZoneCountry(device.timeZone)].find(isHolidayCountry) ?? '',
  };
}
