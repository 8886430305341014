import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeviceLocale } from '@/contexts/LocaleContext';
import type { User } from '@/lib/domain/rows';
import { createOnboardingValues, createProfileSchema } from '@/lib/forms/profileForm';

/** Holds the answers of every step, so going back loses none. */
export function OnboardingForm({
  user,
  children,
}: PropsWithChildren<{ user: User }>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createProfileSchema(t)),
    defaultValues: createOnboardingValues(user, useDeviceLocale()),
  });
  return <FormProvider {...form}>{children}</FormProvider>;
}
