import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { ProfileFields } from '@/components/household/ProfileFields';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { getPartner } from '@/lib/domain/householdView';
import { createProfileSchema, toProfileValues } from '@/lib/forms/profileForm';

export function ProfileEditor(): ReactElement {
  const { t } = useTranslation();
  const view = useHouseholdView();
  const partner = getPartner(view);
  const saveProfile = useSaveProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createProfileSchema(t)),
    defaultValues: toProfileValues(view.user),
  });
  const exitEditor = useEditorExit(formState.isDirty);

  const save = handleSubmit(async ({ displayName, colour }) => {
    if (await saveProfile(() => ({ displayName, colour }))) exitEditor();
  });

  const partnerColourHint = partner
    ? t('settings.profile.partnerColour', {
        name: partner.displayName,
        colour: t(`common.colours.${partner.colour}`).toLowerCase(),
      })
    : undefined;

  return (
    <EditorScreen
      title={t('settings.profile.title')}
      onSave={save}
      isSaving={formState.isSubmitting}
    >
      <ProfileFields control={control} colourHint={partnerColourHint} />
    </EditorScreen>
  );
}
