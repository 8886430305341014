import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button, Column, FieldError, Text } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { useRequest } from '@/hooks/useRequest';
import { createEmailSchema } from '@/lib/forms/signInForm';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createEmailSchema(t)),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    if (await request.run(() => account.requestCode(email))) onCodeSent(email);
  });

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        onChangeText={request.clearError}
        onSubmitEditing={() => sendCode()}
      />
      <FieldError message={request.errorMessage} />
      <Button
        size="large"
        label={t('auth.email.submit')}
        isBusy={request.isPending}
        onPress={sendCode}
      />
      <Text variant="secondary" isCentred>
        {t('auth.email.hint', { length: LIMITS.signInCodeLength })}
      </Text>
    </Column>
  );
}
