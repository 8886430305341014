import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TimeZoneList } from '@/components/forms/LocationLists';
import { Screen } from '@/components/ui';
import type { ProfileValues } from '@/lib/forms/profileForm';

import { ContinueButton } from './ContinueButton';
import { StepBar } from './StepBar';
import { StepQuestion } from './StepQuestion';

export function TimeZoneStep(): ReactElement {
  const { field } = useController<ProfileValues>({ name: 'timeZone' });
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StepBar step="timeZone" />
          <StepQuestion step="timeZone" />
        </>
      }
      footer={<ContinueButton fieldName="timeZone" nextStep="/onboarding/country" />}
    >
      <TimeZoneList value={field.value} onChange={field.onChange} />
    </Screen>
  );
}
