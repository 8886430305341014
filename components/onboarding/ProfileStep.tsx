import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { ProfileFields } from '@/components/household/ProfileFields';
import { Screen } from '@/components/ui';
import type { ProfileValues } from '@/lib/forms/profileForm';

import { ContinueButton } from './ContinueButton';
import { StepHeader } from './StepHeader';

export function ProfileStep(): ReactElement {
  const { control } = useFormContext<ProfileValues>();
  return (
    <Screen
      header={<StepHeader step="profile" />}
      footer={<ContinueButton fieldName="displayName" nextStep="/onboarding/time-zone" />}
    >
      <ProfileFields control={control} />
    </Screen>
  );
}
