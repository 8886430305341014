import { screen } from '@testing-library/react-native';

import { ANA_MORNING, ANA_NIGHT, buildPattern, buildShift, LUIS_LATE } from '@/dev/factories';
import { pressControl, renderApp } from '@/dev/screen-tests/renderApp';

const rows = {
  shiftTypes: [ANA_MORNING, ANA_NIGHT, LUIS_LATE],
  assignments: [
    buildShift(ANA_MORNING, '2027-03-03'),
    buildShift(ANA_NIGHT, '2027-03-06'),
    buildShift(ANA_NIGHT, '2027-04-06'),
    buildShift(ANA_NIGHT, '2027-04-07'),
  ],
};

test('leads a new member to the pattern builder', async () => {
  await renderApp('/shifts');

  await pressControl('Choose a rotation');

  expect(screen.getByRole('heading', { name: 'Apply a pattern' })).toBeOnTheScreen();
});

test("lists the viewer's types and not the partner's", async () => {
  await renderApp('/shifts', { rows });

  expect(screen.getByRole('button', { name: 'Morning, 08:00–15:00 · 7 h' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Late/ })).not.toBeOnTheScreen();
});

test('says until when a pattern is applied', async () => {
  const pattern = buildPattern({ appliedStartDate: '2027-01-01', appliedEndDate: '2027-02-28' });

  await renderApp('/shifts', { rows: { patterns: [pattern] } });

  expect(screen.getByText('1 day · applied until 28 Feb 2027')).toBeOnTheScreen();
});

test("heads the tab with this month's hours", async () => {
  await renderApp('/shifts', { rows });

  expect(screen.getByText('15 hours in March')).toBeOnTheScreen();
});

test("shows the next month's hours by shift type", async () => {
  await renderApp('/shifts', { rows });

  await pressControl('Next month');

  expect(screen.getByText('2 shifts · 16 h')).toBeOnTheScreen();
});

test('says when a month has no shifts', async () => {
  await renderApp('/shifts', { rows });

  await pressControl('Previous month');

  expect(screen.getByText('No shifts in February 2027')).toBeOnTheScreen();
});
