import axios from 'axios';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button, Card, Column, FieldError, Text } from '@/components/ui';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/contexts/ServicesContext';

import { fetchLatestCode } from './mailbox';

interface DemoMember {
  email: string;
  displayName: string;
}

/** While signed out, signs in as a demo member or shows the latest e-mailed code. */
export function TestLoginPanel(): ReactElement | null {
  const isSignedOut = useStore(
    useServices().stores.session,
    ({ status }) => status === 'signedOut',
  );
  return isSignedOut ? <TestLogins /> : null;
}

function TestLogins(): ReactElement {
  const { account, adapters } = useServices();
  const [members, setMembers] = useState<DemoMember[] | null>(null);
  const [latestCode, setLatestCode] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function runRequest(request: Promise<void>): void {
    setErrorMessage(undefined);
    request.catch((error: unknown) => setErrorMessage(String(error)));
  }

  async function togglePanel(): Promise<void> {
    if (members) return setMembers(null);
    setMembers((await axios.get<DemoMember[]>(`${adapters.apiBaseUrl}/dev/demo-members`)).data);
  }

  async function signInAs(email: string): Promise<void> {
    await account.requestCode(email);
    const { code } = await fetchLatestCode(adapters.apiBaseUrl, email);
    await account.verifyCode(email, code);
  }

  async function showLatestCode(): Promise<void> {
    const { email, code } = await fetchLatestCode(adapters.apiBaseUrl);
    setLatestCode(`${code} for ${email}`);
  }

  return (
    <Column gap="sm" style={styles.panel}>
      <Button variant="secondary" label="Test logins" onPress={() => runRequest(togglePanel())} />
      {members && (
        <Card>
          {members.map(({ email, displayName }) => (
            <Button
              key={email}
              label={`Sign in as ${displayName}`}
              onPress={() => runRequest(signInAs(email))}
            />
          ))}
          <Button
            variant="secondary"
            label="Show the latest code"
            onPress={() => runRequest(showLatestCode())}
          />
          {latestCode !== undefined && <Text selectable>{latestCode}</Text>}
        </Card>
      )}
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACING.md,
    right: SPACING.lg,
    maxWidth: 260,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
