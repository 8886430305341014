import { screen } from '@testing-library/react-native';

import { ANA, buildHousehold, type ViewRows } from '@/dev/factories';
import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';
import { signIn } from '@/dev/stand-ins/testPhone';

const INVITE_CODE = 'K7M2QX';

function buildSoleHousehold(inviteExpiresAt: string): ViewRows {
  return { members: [ANA], household: buildHousehold({ memberIds: [ANA.id], inviteExpiresAt }) };
}

async function renderOnboarding(rows?: ViewRows) {
  const phone = await renderApp('/', { userId: null, rows });
  await waitForSync(() => signIn(phone, 'marta@example.com'));
  return phone;
}

async function renderLastStep(rows?: ViewRows) {
  const phone = await renderOnboarding(rows);
  await typeText('Name', 'Marta');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Continue');
  return phone;
}

async function joinHousehold(inviteCode: string) {
  await pressControl(/^Join household/);
  await typeText('Invite code', inviteCode);
  await pressControl('Join');
}

test.each([
  ['   ', 'Enter your name'],
  ['a'.repeat(31), 'Use 30 characters or fewer'],
])('the name "%s" is refused', async (name, expected) => {
  await renderOnboarding();
  await typeText('Name', name);

  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('going back keeps the earlier answer', async () => {
  await renderOnboarding();
  await typeText('Name', 'Marta');
  await pressControl('Continue');

  await pressControl('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marta');
});

test("the answers become the new member's profile", async () => {
  const phone = await renderOnboarding();
  await typeText('Name', ' Marta ');
  await pressControl('Teal', 'radio');
  await pressControl('Continue');
  await typeText('Search by city or country', 'bogota');
  await pressControl(/^Bogotá/, 'radio');
  await pressControl('Continue');
  await typeText('Search countries', 'colombia');
  await pressControl('Colombia', 'radio');
  await pressControl('Continue');

  await pressControl(/^Create household/);

  expect(phone.getView().user).toMatchObject({
    displayName: 'Marta',
    colour: 'teal',
    timeZone: 'America/Bogota',
    country: 'CO',
  });
});

test('creating a household shows its invite code', async () => {
  const phone = await renderLastStep();

  await pressControl(/^Create household/);

  const name = [...phone.getView().household.inviteCode].join(' ');
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('a failure to create the household is shown', async () => {
  const { adapters } = await renderLastStep();
  adapters.network.setServerReachable(false);

  await pressControl(/^Create household/);

  expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Twoshift/);
});

test('joining a household opens the calendar', async () => {
  await renderLastStep(buildSoleHousehold('2027-03-08T00:00:00Z'));

  await joinHousehold(INVITE_CODE);

  expect(screen).toHavePathname('/');
});

test.each([
  ['Enter all 6 characters', 'K7M', undefined],
  ['Code not found', 'ZZZZZZ', undefined],
  ['Household already has two members', INVITE_CODE, undefined],
  ['Code expired', INVITE_CODE, buildSoleHousehold('2027-02-01T00:00:00Z')],
])('joining can fail with "%s"', async (expected, inviteCode, rows) => {
  await renderLastStep(rows);

  await joinHousehold(inviteCode);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('a new user can sign out', async () => {
  await renderOnboarding();

  await pressControl('Sign out');

  expect(screen).toHavePathname('/sign-in');
});
