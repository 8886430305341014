import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { Card, ColourPicker, Column, Field, IconDisc } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import type { ProfileValues } from '@/lib/forms/profileForm';

const AVATAR_SIZE = 72;

interface ProfileFieldsProps {
  control: Control<ProfileValues>;
  colourHint?: string;
}

/** A member's name and colour, under the avatar that they make. */
export function ProfileFields({ control, colourHint }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  const { value: colour, onChange: setColour } = useController({ control, name: 'colour' }).field;

  return (
    <Column gap="lg">
      <Column style={styles.avatar}>
        {displayName === '' ? (
          <IconDisc icon={UserRound} tint={colour} size={AVATAR_SIZE} />
        ) : (
          <MemberAvatar member={{ displayName, colour }} size={AVATAR_SIZE} />
        )}
      </Column>
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.profile.name')}
        placeholder={t('onboarding.profile.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label={t('common.colour')} hint={colourHint}>
        <Card>
          <ColourPicker value={colour} onChange={setColour} />
        </Card>
      </Field>
    </Column>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', marginTop: SPACING.sm },
});
