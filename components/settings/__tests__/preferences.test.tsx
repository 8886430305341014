import { screen } from '@testing-library/react-native';

import { ANA } from '@/dev/factories';
import { pickDateTime, pressControl, renderApp } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';

async function chooseTimeZone(rowName: RegExp, city: string) {
  await pressControl(rowName);
  await typeText('Search by city or country', city);
  await pressControl(new RegExp(`^${city}`), 'radio');
}

async function chooseCatalonia() {
  await pressControl(/^Region/);
  await pressControl(/^Catal/, 'radio');
}

describe('the profile', () => {
  test('saves a new name and colour', async () => {
    const { server } = await renderApp('/edit/profile');
    await typeText('Name', 'Anita');
    await pressControl('Olive', 'radio');

    await pressControl('Save');

    expect(server.findUser(ANA.id)).toMatchObject({ displayName: 'Anita', colour: 'olive' });
  });

  test('says that shifts move before the time zone changes', async () => {
    await renderApp('/settings');

    await chooseTimeZone(/^Your time zone/, 'Lisbon');

    expect(screen.getByText(/Your shifts move with it.*Lisbon time/)).toBeOnTheScreen();
  });

  test.each([
    ['Change time zone', 'Europe/Lisbon'],
    ['Cancel', 'Europe/Madrid'],
  ])('after "%s" its time zone is %s', async (answer, expected) => {
    const { server } = await renderApp('/settings');
    await chooseTimeZone(/^Your time zone/, 'Lisbon');

    await pressControl(answer);

    expect(server.findUser(ANA.id).timeZone).toBe(expected);
  });
});

test("the household's time zone can be changed", async () => {
  const { server } = await renderApp('/settings');
  await chooseTimeZone(/^Home time zone/, 'Lisbon');

  await pressControl('Change time zone');

  expect(server.getView(ANA.id).household.timeZone).toBe('Europe/Lisbon');
});

describe('notifications', () => {
  test.each([
    [/^New conflicts/, 'conflicts'],
    [/^Event reminders/, 'reminders'],
    [/^Partner's shift changes/, 'partnerChanges'],
    [/^Evening e-mail/, 'conflictEmails'],
  ])('the switch %s turns off %s', async (name, category) => {
    const { server } = await renderApp('/settings');

    await pressControl(name, 'switch');

    expect(server.findUser(ANA.id).notificationPrefs[category]).toBe(false);
  });

  test('the default reminder is saved', async () => {
    const { server } = await renderApp('/settings');
    await pressControl(/^Default reminder/);

    await pressControl('1 hour before', 'radio');

    expect(server.findUser(ANA.id).defaultReminderMinutes).toBe(60);
  });

  test('quiet hours are saved', async () => {
    const { server } = await renderApp('/settings');
    await pressControl(/^Quiet hours/, 'switch');

    await pickDateTime('Quiet hours start', '23:30');

    expect(server.findUser(ANA.id).notificationPrefs).toMatchObject({
      quietStart: '23:30',
      quietEnd: '07:00',
    });
  });

  test('quiet hours cannot end when they start', async () => {
    await renderApp('/settings');
    await pressControl(/^Quiet hours/, 'switch');

    await pickDateTime('Quiet hours end', '22:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/can't start and end at the same time/);
  });
});

describe('public holidays', () => {
  test('the chosen region is shown by name', async () => {
    await renderApp('/settings');

    await chooseCatalonia();

    expect(screen.getByRole('button', { name: /^Region, Catal/ })).toBeOnTheScreen();
  });

  test('another country clears the region', async () => {
    const { server } = await renderApp('/settings');
    await chooseCatalonia();
    await pressControl(/^Country/);

    await pressControl('Albania', 'radio');

    expect(server.findUser(ANA.id)).toMatchObject({ country: 'AL', holidayRegion: null });
  });

  test('Retry loads the regions after a failure', async () => {
    const { adapters } = await renderApp('/settings');
    adapters.network.setServerReachable(false);
    await pressControl(/^Region/);
    adapters.network.setServerReachable(true);

    await pressControl('Retry');

    expect(screen.getByRole('radio', { name: /^Catal/ })).toBeOnTheScreen();
  });
});

describe('this phone', () => {
  test('the appearance can be overridden', async () => {
    const { services } = await renderApp('/settings');
    await pressControl(/^Appearance/);

    await pressControl('Dark', 'radio');

    expect(services.stores.preferences.getState().appearance).toBe('dark');
  });

  test("the system's own views follow the appearance", async () => {
    const setAppearance = jest.fn();
    await renderApp('/settings', { adapters: { setAppearance } });
    await pressControl(/^Appearance/);

    await pressControl('Dark', 'radio');

    expect(setAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('another language applies at once', async () => {
    await renderApp('/settings');
    await pressControl(/^Language/);

    await pressControl('Español', 'radio');

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });
});
