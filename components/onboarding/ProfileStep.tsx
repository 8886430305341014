import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { ProfileFields } from '@/components/household/ProfileFields';
import { Screen } from '@/components/ui';
import type { ProfileValues } from '@/lib/forms/profileForm';

import { ContinueButton } from './ContinueButton';
import { StepBar } from './StepBar';
import { StepQuestion } from './StepQuestion';

export function ProfileStep(): ReactElement {
  const { control } = useFormContext<ProfileValues>();
  return (
    <Screen
      header={<StepBar step="profile" />}
      footer={<ContinueButton fieldName="displayName" nextStep="/onboarding/time-zone" />}
    >
      <StepQuestion step="profile" />
      <ProfileFields control={control} />
    </Screen>
  );
}
