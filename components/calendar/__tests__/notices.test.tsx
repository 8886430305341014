import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { ANA, ANA_MORNING, buildAssignment, buildCareNeed, buildPattern } from '@/dev/factories';
import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';
import { DAY_MS } from '@/lib/domain/dates';

import { buildDeviceAdapters, getDay } from './helpers';

describe('the setup steps', () => {
  test.each([
    ['Add your shifts', '/edit/pattern'],
    ['Add a care need', '/edit/care-need'],
    ['Invite your partner', '/invite'],
  ])('lead from "%s" to %s', async (name, pathname) => {
    await renderApp('/', { rows: { members: [ANA] } });

    await pressControl(name);

    expect(routerScreen).toHavePathname(pathname);
  });

  test('count only the steps still to do', async () => {
    await renderApp('/', { rows: { assignments: [buildAssignment()] } });

    expect(screen.getByRole('heading', { name: 'One step to go' })).toBeOnTheScreen();
  });

  test('are hidden once all are done', async () => {
    await renderApp('/', {
      rows: { assignments: [buildAssignment()], careNeeds: [buildCareNeed()] },
    });

    expect(screen.queryByRole('heading', { name: /step/ })).toBeNull();
  });

  test('can be dismissed', async () => {
    await renderApp('/');

    await pressControl('Hide these steps');

    expect(screen.queryByRole('heading', { name: /step/ })).toBeNull();
  });
});

describe('the extension offer', () => {
  function buildRows(appliedEndDate) {
    const steps = [ANA_MORNING.id, null];
    const pattern = buildPattern({ steps, appliedStartDate: '2027-03-01', appliedEndDate });
    return { shiftTypes: [ANA_MORNING], patterns: [pattern] };
  }

  test('names the pattern and its last date', async () => {
    await renderApp('/', { rows: buildRows('2027-03-31') });

    expect(screen.getByText('My rotation ends on 31 March')).toBeOnTheScreen();
  });

  test('is absent more than 30 days before the end', async () => {
    await renderApp('/', { rows: buildRows('2027-04-01') });

    expect(screen.queryByRole('button', { name: 'Extend' })).toBeNull();
  });

  test('continues the cycle in phase', async () => {
    await renderApp('/', { rows: buildRows('2027-03-09') });

    await pressControl('Extend');

    expect(getDay('10 March 2027')).toHaveAccessibleName(/Ana: off/);
    expect(getDay('11 March 2027')).toHaveAccessibleName(/Ana: Morning/);
  });

  test.each([
    ['2027-03-31', 6, 0],
    ['2027-03-31', 7, 1],
    ['2027-03-04', 3, 1],
    ['2027-03-01', 0, 0],
  ])(
    'for an end on %s, %i days after being postponed, is shown %i times',
    async (lastDate, dayCount, expectedCount) => {
      const { clock } = await renderApp('/', { rows: buildRows(lastDate) });
      await pressControl('Remind me later');

      await waitForSync(() => clock.advance(dayCount * DAY_MS));

      expect(screen.queryAllByRole('button', { name: 'Extend' })).toHaveLength(expectedCount);
    },
  );

  test('Undo removes the added assignments', async () => {
    const { adapters, getView } = await renderApp('/', { rows: buildRows('2027-03-09') });
    await pressControl('Extend');

    await waitForSync(adapters.toasts.at(-1).action.onPress);

    expect(getView().assignments.size).toBe(0);
  });

  test('returns after Undo', async () => {
    const { adapters } = await renderApp('/', { rows: buildRows('2027-03-09') });
    await pressControl('Extend');

    await waitForSync(adapters.toasts.at(-1).action.onPress);

    expect(screen.getByText('My rotation ends on 9 March')).toBeOnTheScreen();
  });
});

describe('the time zone notice', () => {
  test("names the viewer's zone when the device has another offset", async () => {
    await renderApp('/', { adapters: buildDeviceAdapters({ timeZone: 'Europe/London' }) });

    expect(screen.getByText('Showing Madrid time')).toBeOnTheScreen();
  });

  test('is absent in another zone with the same offset', async () => {
    await renderApp('/', { adapters: buildDeviceAdapters({ timeZone: 'Europe/Paris' }) });

    expect(screen.queryByText(/^Showing/)).toBeNull();
  });
});

test("tomorrow's outlook opens tomorrow", async () => {
  await renderApp('/');

  await pressControl(/^No shift entered for tomorrow/);

  expect(routerScreen).toHavePathname('/day/2027-03-02');
});
