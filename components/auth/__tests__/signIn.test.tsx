import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';

const EMAIL = 'ana@example.com';
const RESEND_DELAY_MS = 30_000;

const renderSignIn = (path = '/') => renderApp(path, { userId: null });

async function submitEmail(email: string) {
  await typeText('E-mail', email);
  await pressControl('Send me a code');
}

async function renderCodeEntry(email = EMAIL) {
  const phone = await renderSignIn();
  await submitEmail(email);
  return phone;
}

test.each(['/settings', '/unknown'])(
  'while signed out, the link %s opens sign-in',
  async (path) => {
    await renderSignIn(path);

    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  },
);

describe('the e-mail form', () => {
  test.each([
    ['', 'Enter your e-mail address'],
    ['ana@example', 'Enter an address like you@example.com'],
  ])('refuses "%s" inline', async (email, expected) => {
    await renderCodeEntry(email);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('ignores case and surrounding spaces', async () => {
    await renderCodeEntry('  Ana@Example.COM ');

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  test('is busy until the server answers', async () => {
    const { adapters } = await renderSignIn();
    adapters.network.holdNextResponse('POST /auth/request');

    await submitEmail(EMAIL);

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy();
  });

  test('says when the server is unreachable', async () => {
    const { adapters } = await renderSignIn();
    adapters.network.setServerReachable(false);

    await submitEmail(EMAIL);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Twoshift/);
  });
});

describe('code entry', () => {
  test.each([
    [EMAIL, '/'],
    ['new@example.com', '/onboarding'],
  ])('the last digit signs %s in and opens %s', async (email, expectedPath) => {
    const { server } = await renderCodeEntry(email);

    await typeText('Sign-in code', server.getSignInCode(email));

    expect(screen).toHavePathname(expectedPath);
  });

  test('says that a code is wrong', async () => {
    const { server } = await renderCodeEntry();

    await typeText('Sign-in code', server.getSignInCode(EMAIL) === '999999' ? '999998' : '999999');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong/);
  });

  test('sends the same code again after a network failure', async () => {
    const { server, adapters } = await renderCodeEntry();
    adapters.network.setServerReachable(false);
    await typeText('Sign-in code', server.getSignInCode(EMAIL));
    adapters.network.setServerReachable(true);

    await pressControl('Sign in');

    expect(screen).toHavePathname('/');
  });

  test('counts down to the next code', async () => {
    const { clock } = await renderCodeEntry();

    await waitForSync(() => clock.advance(1000));

    expect(screen.getByRole('button', { name: 'Send a new code in 29 s' })).toBeDisabled();
  });

  test('sends a new code once the countdown has ended', async () => {
    const { clock, adapters } = await renderCodeEntry();
    await waitForSync(() => clock.advance(RESEND_DELAY_MS));

    await pressControl('Send a new code');

    const requests = adapters.network.requests.filter(
      ({ route }) => route === 'POST /auth/request',
    );
    expect(requests).toHaveLength(2);
  });

  test('returns to the typed address for a correction', async () => {
    await renderCodeEntry();

    await pressControl('Use a different address');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  test('without an address, opens the e-mail form', async () => {
    await renderSignIn('/sign-in/code');

    expect(screen).toHavePathname('/sign-in');
  });
});
