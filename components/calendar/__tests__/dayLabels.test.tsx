import {
  ANA_LATE,
  ANA_MORNING,
  buildAssignment,
  buildCareNeed,
  buildEvent,
  buildShift,
  LUIS,
  LUIS_LATE,
} from '@/dev/factories';
import { pressControl, renderApp, waitForSync } from '@/dev/screen-tests/renderApp';

import { getDay } from './helpers';

const DATE = '2027-03-03';
const shiftTypes = [ANA_MORNING, ANA_LATE, LUIS_LATE];
const careNeeds = [buildCareNeed()];

describe.each(['Month', 'Week'])('a date of the %s view', (mode) => {
  test.each([
    ['nothing when it is blank', {}, ''],
    [
      'both shifts, the viewer first',
      {
        shiftTypes,
        assignments: [buildAssignment({ userId: LUIS.id }), buildShift(ANA_MORNING, DATE)],
      },
      ', Ana: Morning, Luis: off',
    ],
    ['a covered care need', { careNeeds, assignments: [buildAssignment()] }, ', Ana: off, covered'],
    [
      'a gap',
      {
        shiftTypes,
        careNeeds,
        assignments: [buildShift(ANA_LATE, DATE), buildShift(LUIS_LATE, DATE)],
      },
      ', Ana: Late, Luis: Late, not covered',
    ],
    ['provisional coverage', { careNeeds }, ', covered so far'],
    ['an event of both members once', { events: [buildEvent({ requires: 'both' })] }, ', 1 event'],
    [
      'an event that overlaps a shift',
      { shiftTypes, assignments: [buildShift(ANA_MORNING, DATE)], events: [buildEvent()] },
      ', Ana: Morning, 1 event, has a conflict',
    ],
  ])('announces %s', async (_description, rows, expectedDetails) => {
    await renderApp('/', { rows });

    await pressControl(mode, 'radio');

    expect(getDay('3 March 2027')).toHaveAccessibleName(`Wednesday 3 March 2027${expectedDetails}`);
  });

  test('announces its holiday, also in a week that spans two years', async () => {
    await renderApp('/?date=2027-01-01');

    await pressControl(mode, 'radio');

    expect(getDay('1 January 2027')).toHaveAccessibleName(/Holiday: New Year/);
  });
});

test('holidays that failed to load appear when the connection returns', async () => {
  const { adapters } = await renderApp('/?date=2027-12-01');
  await waitForSync(() => adapters.network.setConnected(false));
  await pressControl('Next month');
  expect(getDay('1 January 2028')).not.toHaveAccessibleName(/Holiday/);

  await waitForSync(() => adapters.network.setConnected(true));

  expect(getDay('1 January 2028')).toHaveAccessibleName(/Holiday/);
});
