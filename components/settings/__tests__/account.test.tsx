import { screen } from '@testing-library/react-native';

import { ANA, buildHousehold } from '@/dev/factories';
import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';

async function renderWithUnsentChange() {
  const phone = await renderApp('/settings');
  phone.adapters.network.setServerReachable(false);
  await pressControl(/^New conflicts/, 'switch');
  return phone;
}

async function leaveHousehold() {
  await pressControl('Leave household');
  await pressControl('Leave');
}

async function submitDeletion(confirmation: string) {
  await typeText('Type DELETE to confirm', confirmation);
  await pressControl('Delete account');
}

describe('sync', () => {
  test('shows the time of the last one', async () => {
    await renderApp('/settings');

    expect(screen.getByText('Synced today, 09:00')).toBeOnTheScreen();
  });

  test('counts unsent changes', async () => {
    await renderWithUnsentChange();

    expect(screen.getByText('1 unsent change')).toBeOnTheScreen();
  });

  test('"Sync now" sends them', async () => {
    const { adapters } = await renderWithUnsentChange();
    adapters.network.setServerReachable(true);

    await pressControl('Sync now');

    expect(screen.getByText('All changes sent')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('opens sign-in', async () => {
    await renderApp('/settings');

    await pressControl('Sign out');

    expect(screen).toHavePathname('/sign-in');
  });

  test('closes an open dialog', async () => {
    const { services } = await renderApp('/settings');
    await pressControl('Leave household');

    await waitForSync(() => services.account.signOut());

    expect(screen.queryByText('Leave this household?')).toBeNull();
  });

  test('asks first when a change is unsent', async () => {
    await renderWithUnsentChange();

    await pressControl('Sign out');

    expect(screen.getByText(/1 change hasn't been sent/)).toBeOnTheScreen();
  });
});

describe('leaving the household', () => {
  test('opens onboarding with the profile preset', async () => {
    await renderApp('/settings');

    await leaveHousehold();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });

  test('needs a connection', async () => {
    const { adapters } = await renderApp('/settings');
    adapters.network.setServerReachable(false);

    await leaveHousehold();

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Twoshift/);
  });
});

describe('joining another household', () => {
  test('is not offered to a couple', async () => {
    await renderApp('/settings');

    expect(screen.queryByRole('button', { name: /^Join another household/ })).toBeNull();
  });

  test("refuses one's own code", async () => {
    const household = buildHousehold({ memberIds: [ANA.id] });
    await renderApp('/settings/join', { rows: { members: [ANA], household } });
    await typeText('Invite code', household.inviteCode);

    await pressControl('Join');

    expect(screen.getByRole('alert')).toHaveTextContent(/your own code/);
  });
});

describe('deleting the account', () => {
  test.each(['DELETE', 'delete '])('is confirmed by "%s"', async (confirmation) => {
    const { server } = await renderApp('/settings/delete-account');

    await submitDeletion(confirmation);

    expect(server.findUser(ANA.id)).toBeUndefined();
  });

  test.each(['', 'DELET'])('is not confirmed by "%s"', async (confirmation) => {
    const { server } = await renderApp('/settings/delete-account');

    await submitDeletion(confirmation);

    expect(server.findUser(ANA.id)).toBeDefined();
  });

  test('needs a connection', async () => {
    const { adapters } = await renderApp('/settings/delete-account');
    adapters.network.setServerReachable(false);

    await submitDeletion('DELETE');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Twoshift/);
  });
});
