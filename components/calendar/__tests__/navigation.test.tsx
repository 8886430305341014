import { fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ANA, LUIS, parseLocal } from '@/dev/factories';
import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';

import { buildDeviceAdapters, getAllDays, getDay, matchDay } from './helpers';

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

function swipeBy(translationX) {
  return waitForSync(() => {
    fireGestureHandler(getByGestureTestId('period-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
    // `scheduleOnRN` queues a microtask, which the router's fake timers hold.
    jest.runAllTicks();
  });
}

describe('the month view', () => {
  test('shows June after "Next month" on 31 May', async () => {
    await renderApp('/', { now: parseLocal('2027-05-31 09:00') });

    await pressControl('Next month');

    expect(getHeading('June 2027')).toBeOnTheScreen();
  });

  test('shows December of the earlier year before January', async () => {
    await renderApp('/?date=2027-01-31');

    await pressControl('Previous month');

    expect(getHeading('December 2026')).toBeOnTheScreen();
  });

  test('returns to the current month on "Today"', async () => {
    await renderApp('/?date=2027-08-15');

    await pressControl('Today');

    expect(getHeading('March 2027')).toBeOnTheScreen();
  });

  test.each([
    [-120, 'April 2027'],
    [120, 'February 2027'],
    [-30, 'March 2027'],
  ])('after a swipe of %d points shows %s', async (translationX, title) => {
    await renderApp('/');

    await swipeBy(translationX);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test.each([
    ['2000-01-01', 'Previous month'],
    ['2099-12-31', 'Next month'],
  ])('at %s disables "%s"', async (date, name) => {
    await renderApp(`/?date=${date}`);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test("starts its columns on the device's first weekday", async () => {
    await renderApp('/', { adapters: buildDeviceAdapters({ firstWeekday: 7 }) });

    const headings = screen.getAllByText(/^(Sun|Mon|Sat)$/, { includeHiddenElements: true });

    expect(headings.map(({ props }) => props.children)).toEqual(['Sun', 'Mon', 'Sat']);
  });

  test('shows the current month for an invalid date param', async () => {
    await renderApp('/?date=2027-02-30');

    expect(getHeading('March 2027')).toBeOnTheScreen();
  });
});

describe('the week view', () => {
  test.each([
    [1, /^Monday 28 December 2026/, /^Sunday 3 January 2027/],
    [7, /^Sunday 3 January 2027/, /^Saturday 9 January 2027/],
  ])(
    'with first weekday %d lists the week of Sunday 2027-01-03 from %s',
    async (firstWeekday, firstDay, lastDay) => {
      await renderApp('/?date=2027-01-03', { adapters: buildDeviceAdapters({ firstWeekday }) });

      await pressControl('Week', 'radio');

      expect(getAllDays().at(0)).toHaveAccessibleName(firstDay);
      expect(getAllDays().at(-1)).toHaveAccessibleName(lastDay);
    },
  );

  test('moves by seven days', async () => {
    await renderApp('/');
    await pressControl('Week', 'radio');

    await pressControl('Next week');

    expect(getHeading('8–14 March')).toBeOnTheScreen();
  });

  test("labels its axis on the device's 12-hour clock", async () => {
    await renderApp('/', { adapters: buildDeviceAdapters({ uses24HourClock: false }) });

    await pressControl('Week', 'radio');

    expect(screen.getByText('6 PM', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('is stored as the preferred mode', async () => {
    const { services } = await renderApp('/');

    await pressControl('Week', 'radio');

    expect(services.stores.preferences.getState().calendarMode).toBe('week');
  });
});

describe('in Toronto at 23:30', () => {
  const timeZone = 'America/Toronto';
  const options = {
    now: Date.parse('2027-03-02T23:30:00-05:00'),
    rows: { members: [{ ...ANA, timeZone }, LUIS] },
    adapters: buildDeviceAdapters({ timeZone }),
  };

  test('today is the local date', async () => {
    await renderApp('/', options);

    expect(getDay('2 March 2027')).toHaveAccessibleName(/today/);
  });

  test('a tapped date opens that date', async () => {
    await renderApp('/', options);

    await pressControl(matchDay('2 March 2027'));

    expect(routerScreen).toHavePathname('/day/2027-03-02');
  });
});

test('a double tap opens its day once', async () => {
  await renderApp('/');
  const day = getDay('3 March 2027');
  await waitForSync(() => {
    fireEvent.press(day);
    fireEvent.press(day);
  });

  await pressControl('Back');

  expect(routerScreen).toHavePathname('/');
});

test('today moves at midnight while the app is open', async () => {
  const { clock } = await renderApp('/', { now: parseLocal('2027-03-31 23:59') });

  await waitForSync(() => clock.advance(60_000));

  expect(getDay('1 April 2027')).toHaveAccessibleName(/today/);
});
