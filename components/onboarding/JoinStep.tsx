import type { ReactElement } from 'react';

import { JoinHouseholdScreen } from '@/components/household/JoinHouseholdScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useOnboardingSubmit } from '@/hooks/useOnboardingSubmit';

export function JoinStep(): ReactElement {
  const { account } = useServices();
  const submitProfile = useOnboardingSubmit();
  return (
    <JoinHouseholdScreen
      onJoin={(inviteCode) =>
        submitProfile((profile) => account.joinHousehold(inviteCode, profile))
      }
    />
  );
}
