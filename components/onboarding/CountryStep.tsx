import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CountryList } from '@/components/forms/LocationLists';
import { Screen } from '@/components/ui';
import type { ProfileValues } from '@/lib/forms/profileForm';

import { ContinueButton } from './ContinueButton';
import { StepBar } from './StepBar';
import { StepQuestion } from './StepQuestion';

export function CountryStep(): ReactElement {
  const { field, fieldState } = useController<ProfileValues>({ name: 'country' });
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StepBar step="country" />
          <StepQuestion step="country" />
        </>
      }
      footer={<ContinueButton fieldName="country" nextStep="/onboarding/household" />}
    >
      <CountryList
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Screen>
  );
}
