import { screen } from '@testing-library/react-native';

import { ANA_LATE, buildShift, buildUser } from '@/dev/factories';
import { pressControl, waitForSync } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';
import {
  buildUserWithPrefs,
  CARE_ROWS,
  getRecording,
  QUIET_HOURS,
  WEDNESDAY,
} from '@/lib/notifications/__tests__/helpers';

import { renderWithPermission } from './helpers';

describe('Settings', () => {
  test('the card asks for permission and then disappears', async () => {
    await renderWithPermission('/settings', 'undetermined');

    await pressControl('Turn on notifications');

    expect(screen.queryByText('Hear about it in time')).toBeNull();
  });

  test("after a refusal the card opens the system's settings", async () => {
    const phone = await renderWithPermission('/settings', 'denied');

    await pressControl('Open phone settings');

    expect(getRecording(phone).settingsOpenCount).toBe(1);
  });

  test('a permission granted in the settings is read on returning', async () => {
    const { adapters } = await renderWithPermission('/settings', 'denied');
    await waitForSync(() => adapters.foreground.set(false));
    adapters.pushGateway.recording.setState({ permission: 'granted' });

    await waitForSync(() => adapters.foreground.set(true));

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('the Conflicts tab', () => {
  const OFFER = 'Want a warning next time?';
  const GAP_ROWS = {
    ...CARE_ROWS,
    assignments: [...CARE_ROWS.assignments, buildShift(ANA_LATE, WEDNESDAY)],
  };

  test('offers warnings beside an open conflict', async () => {
    const phone = await renderWithPermission('/conflicts', 'undetermined', GAP_ROWS);

    await pressControl('Turn on');

    expect(getRecording(phone).permission).toBe('granted');
  });

  test('offers nothing without a conflict', async () => {
    await renderWithPermission('/conflicts', 'undetermined');

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('drops the offer when it is declined', async () => {
    await renderWithPermission('/conflicts', 'undetermined', GAP_ROWS);

    await pressControl('Not now');

    expect(screen.queryByText(OFFER)).toBeNull();
  });
});

describe('the event editor', () => {
  const QUESTION = 'Get this reminder?';

  async function startEvent(permission, { time = '10:00', user = buildUser(), minutes = 60 } = {}) {
    const phone = await renderWithPermission(
      `/edit/event?date=${WEDNESDAY}&time=${time}`,
      permission,
      { user: { ...user, defaultReminderMinutes: minutes } },
    );
    await typeText('Title', 'Dentist');
    return phone;
  }

  test('accepting the question after Save schedules the reminder', async () => {
    const phone = await startEvent('undetermined');
    await pressControl('Save');

    await pressControl('Turn on');

    expect(getRecording(phone).scheduled).toMatchObject([{ title: 'Dentist' }]);
  });

  test('an event without a reminder asks nothing', async () => {
    await startEvent('undetermined', { minutes: null });

    await pressControl('Save');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('a declined question is not asked again', async () => {
    await startEvent('undetermined');
    await pressControl('Save');
    await pressControl('Not now');
    await pressControl('Add event');
    await typeText('Title', 'Optician');

    await pressControl('Save');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('without permission it says where the reminder will show', async () => {
    await startEvent('denied');

    expect(screen.getByText(/will only show inside Twoshift/)).toBeOnTheScreen();
  });

  test.each([
    ['07:30', 'Quiet hours hold this reminder until Wed 07:00.'],
    ['06:00', 'Quiet hours hold this reminder until Wed 07:00, after the event starts.'],
  ])('it says when quiet hours deliver the reminder of an event at %s', async (time, expected) => {
    await startEvent('granted', { time, user: buildUserWithPrefs(QUIET_HOURS) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
