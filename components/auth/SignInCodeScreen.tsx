import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CodeField } from '@/components/forms/CodeField';
import { BackButton } from '@/components/navigation/BackButton';
import { Button, Column, Row, Screen, Text, TitleBar } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/contexts/ServicesContext';
import { useRequest } from '@/hooks/useRequest';
import { SIGN_IN_CODE_FORMAT } from '@/lib/forms/codeInput';

import { ResendCodeButton } from './ResendCodeButton';

export function SignInCodeScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { account } = useServices();
  const request = useRequest();
  const [code, setCode] = useState('');
  const { length } = SIGN_IN_CODE_FORMAT;

  const changeAddress = () => router.dismissTo('/sign-in');
  const verifyCode = (enteredCode: string) =>
    request.run(() => account.verifyCode(email, enteredCode));

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    request.clearError();
    if (enteredCode.length === length) void verifyCode(enteredCode);
  }

  return (
    <Screen
      header={
        <Row>
          <BackButton onPress={changeAddress} />
        </Row>
      }
      footer={
        <Button
          size="large"
          label={t('auth.code.submit')}
          isDisabled={code.length < length}
          isBusy={request.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <TitleBar title={t('auth.code.title')} />
      <Column style={styles.explanation}>
        <Text tone="secondary">{t('auth.code.sentTo', { length })}</Text>
        <Text variant="bodyStrong">{email}</Text>
      </Column>
      <CodeField
        label={t('auth.code.label')}
        format={SIGN_IN_CODE_FORMAT}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        value={code}
        onChange={changeCode}
        error={request.errorMessage}
      />
      <Text variant="secondary">{t('auth.code.hint')}</Text>
      <Column gap="xs" style={styles.actions}>
        <ResendCodeButton email={email} onCodeSent={() => changeCode('')} />
        <Button variant="plain" label={t('auth.code.changeAddress')} onPress={changeAddress} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: -SPACING.sm, marginBottom: SPACING.md },
  actions: { alignItems: 'center', marginTop: SPACING.md },
});
