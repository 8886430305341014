import { useRouter } from 'expo-router';
import HousePlus from 'lucide-react-native/icons/house-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CoupleIllustration } from '@/components/household/CoupleIllustration';
import { FieldError, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useOnboardingSubmit } from '@/hooks/useOnboardingSubmit';
import { useRequest } from '@/hooks/useRequest';
import type { ProfileValues } from '@/lib/forms/profileForm';

import { ChoiceCard } from './ChoiceCard';
import { StepBar } from './StepBar';
import { StepQuestion } from './StepQuestion';

export function HouseholdStep(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { account } = useServices();
  const request = useRequest();
  const submitProfile = useOnboardingSubmit();
  const { displayName, colour } = useFormContext<ProfileValues>().getValues();

  async function createHousehold(profile: ProfileValues): Promise<void> {
    if (await request.run(() => account.createHousehold(profile))) router.navigate('/invite');
  }

  return (
    <Screen header={<StepBar step="household" />}>
      <StepQuestion step="household" />
      <CoupleIllustration member={{ displayName: displayName.trim(), colour }} partner={null} />
      <ChoiceCard
        icon={HousePlus}
        tint="amber"
        title={t('onboarding.household.create')}
        description={t('onboarding.household.createDescription')}
        isBusy={request.isPending}
        onPress={() => submitProfile(createHousehold)}
      />
      <FieldError message={request.errorMessage} />
      <ChoiceCard
        icon={KeyRound}
        tint="violet"
        title={t('onboarding.join.title')}
        description={t('onboarding.household.joinDescription')}
        isDisabled={request.isPending}
        onPress={() => router.navigate('/onboarding/join')}
      />
    </Screen>
  );
}
