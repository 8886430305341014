import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from '@/components/forms/CodeField';
import { BackButton } from '@/components/navigation/BackButton';
import { Button, Column, Screen, Text, TitleBar } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { INVITE_CODE_FORMAT } from '@/lib/forms/codeInput';
import { createJoinSchema } from '@/lib/forms/joinForm';

interface JoinHouseholdScreenProps extends PropsWithChildren {
  /** A rejection is shown under the code. */
  onJoin: (inviteCode: string) => Promise<void>;
  ownInviteCode?: string;
}

export function JoinHouseholdScreen({
  onJoin,
  ownInviteCode,
  children,
}: JoinHouseholdScreenProps): ReactElement {
  const { t } = useTranslation();
  const request = useRequest();
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(createJoinSchema(t, ownInviteCode)),
    defaultValues: { inviteCode: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'inviteCode' });
  const joinHousehold = handleSubmit(({ inviteCode }) => request.run(() => onJoin(inviteCode)));

  function changeCode(inviteCode: string): void {
    field.onChange(inviteCode);
    clearErrors();
    request.clearError();
  }

  return (
    <Screen
      header={<TitleBar title={t('onboarding.join.title')} leading={<BackButton />} />}
      footer={
        <Button
          size="large"
          label={t('onboarding.join.submit')}
          isBusy={request.isPending}
          onPress={joinHousehold}
        />
      }
    >
      <Column gap="xl">
        <Text tone="secondary">{t('onboarding.join.message')}</Text>
        <Column gap="md">
          <CodeField
            label={t('onboarding.invite.code')}
            format={INVITE_CODE_FORMAT}
            autoCapitalize="characters"
            autoComplete="off"
            keyboardType="ascii-capable"
            returnKeyType="go"
            value={field.value}
            onChange={changeCode}
            onSubmitEditing={() => joinHousehold()}
            error={fieldState.error?.message ?? request.errorMessage}
          />
          <Text variant="secondary">{t('onboarding.join.hint')}</Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
