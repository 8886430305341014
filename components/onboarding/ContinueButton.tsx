import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui';
import type { ProfileValues } from '@/lib/forms/profileForm';

interface ContinueButtonProps {
  fieldName: keyof ProfileValues;
  nextStep: Href;
}

/** Opens `nextStep` when the answer in `fieldName` is valid, and otherwise shows its error. */
export function ContinueButton({ fieldName, nextStep }: ContinueButtonProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { trigger } = useFormContext<ProfileValues>();

  async function openNextStep(): Promise<void> {
    if (!(await trigger(fieldName, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    router.navigate(nextStep);
  }

  return <Button size="large" label={t('common.continue')} onPress={openNextStep} />;
}
