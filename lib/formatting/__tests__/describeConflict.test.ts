import {
  ANA,
  ANA_LATE,
  ANA_MORNING,
  ANA_NIGHT,
  buildCareNeed,
  buildEvent,
  buildViewWithShifts,
  LUIS,
  LUIS_LATE,
  parseEventTimes,
} from '@/dev/factories';
import { buildWordingContext } from '@/dev/factories/wording';
import { listConflicts } from '@/lib/domain/queries/conflicts';

import { describeConflict } from '../describeConflict';

const DATE = '2027-03-03';
const NIGHT_WITH_SLEEP = { ...ANA_NIGHT, travelMinutes: 30, sleepMinutes: 420 };
const EVENING = parseEventTimes(`${DATE} 18:00`, `${DATE} 19:00`);

function describeConflicts(...args: Parameters<typeof buildViewWithShifts>) {
  const view = buildViewWithShifts(...args);
  return listConflicts(view, { from: DATE, to: DATE }).map((conflict) =>
    describeConflict(conflict, buildWordingContext(view)),
  );
}

test('a gap names its care need and what keeps each member busy', () => {
  const events = [buildEvent({ title: 'Team dinner', ...EVENING })];

  const descriptions = describeConflicts([[LUIS_LATE, DATE]], {
    careNeeds: [buildCareNeed()],
    events,
  });

  expect(descriptions).toEqual([
    {
      cause: 'care',
      title: 'Nobody is free',
      detail: 'After school',
      times: '18:00–19:00',
      members: [
        { member: ANA, reason: 'Team dinner' },
        { member: LUIS, reason: 'Late' },
      ],
    },
  ]);
});

test('an event during sleep says when the sleep ends', () => {
  const descriptions = describeConflicts([[NIGHT_WITH_SLEEP, '2027-03-02']], {
    events: [buildEvent()],
  });

  expect(descriptions).toMatchObject([
    {
      title: 'Dentist is during your sleep',
      members: [{ reason: 'Sleeping after Night, until 13:30' }],
    },
  ]);
});

test("the partner's overlap names the partner", () => {
  const descriptions = describeConflicts([[ANA_MORNING, DATE]], {
    members: [LUIS, ANA],
    events: [buildEvent()],
  });

  expect(descriptions).toMatchObject([{ title: "Dentist is during Ana's shift" }]);
});

test.each([
  ['13:00', '14:00', 'Travelling for Late'],
  ['13:00', '15:00', 'Late'],
])('travel is a reason only on its own: %s–%s is "%s"', (start, end, reason) => {
  const events = [buildEvent(parseEventTimes(`${DATE} ${start}`, `${DATE} ${end}`))];

  const descriptions = describeConflicts([[{ ...ANA_LATE, travelMinutes: 30 }, DATE]], { events });

  expect(descriptions).toMatchObject([{ members: [{ reason }] }]);
});

test('an event that requires both says who is free', () => {
  const events = [buildEvent({ requires: 'both', ...EVENING })];

  expect(describeConflicts([[LUIS_LATE, DATE]], { events })).toMatchObject([
    { title: 'Dentist needs you both', members: [{ reason: 'Free' }, { reason: 'Late' }] },
  ]);
});

test('a sole member is not addressed as two', () => {
  const events = [buildEvent({ requires: 'both' })];

  expect(describeConflicts([[ANA_MORNING, DATE]], { members: [ANA], events })).toMatchObject([
    { title: 'Nobody can go to Dentist' },
  ]);
});
