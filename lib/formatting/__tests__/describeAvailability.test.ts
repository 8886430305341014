import {
  ANA_LATE,
  ANA_MORNING,
  buildCaregiverWindow,
  buildViewWithShifts,
  LUIS_LATE,
  parseLocal,
  type ViewRows,
} from '@/dev/factories';
import { buildWordingContext } from '@/dev/factories/wording';
import type { ShiftType } from '@/lib/domain/rows';

import { describeAvailability } from '../describeAvailability';

const DATE = '2027-03-03';

function describeAt(time: string, shiftTypes: ShiftType[], rows: ViewRows = {}) {
  const view = buildViewWithShifts(
    shiftTypes.map((shiftType) => [shiftType, DATE]),
    rows,
  );
  return describeAvailability(parseLocal(time), buildWordingContext(view));
}

test.each([
  [`${DATE} 07:00`, 'Both', 'until 08:00'],
  [`${DATE} 09:00`, 'Luis', 'until 14:00'],
  [`${DATE} 14:00`, 'Nobody', 'until 15:00'],
  [`${DATE} 15:00`, 'Ana', 'all week'],
  ['2027-03-02 12:00', 'Both', 'until Wed 08:00'],
])('around a morning and a late shift, %s is answered "%s %s"', (time, subject, until) => {
  expect(describeAt(time, [ANA_MORNING, LUIS_LATE])).toMatchObject({ subject, until });
});

test('a caregiver is the answer when no member is free', () => {
  const rows = { caregiverWindows: [buildCaregiverWindow()] };

  const description = describeAt(`${DATE} 17:00`, [ANA_LATE, LUIS_LATE], rows);

  expect(description).toMatchObject({ subject: 'Grandma', until: 'until 20:00' });
});

test('a caregiver is named beside a free member', () => {
  const rows = { caregiverWindows: [buildCaregiverWindow()] };

  const description = describeAt(`${DATE} 17:00`, [ANA_LATE], rows);

  expect(description).toMatchObject({ subject: 'Luis', caregiverNames: ['Grandma'] });
});

test.each([
  ['07:45', 'Travelling'],
  ['09:00', 'Morning'],
  ['16:00', 'Asleep'],
  ['17:00', 'Free'],
])('around a shift with travel and sleep, the status at %s is "%s"', (time, status) => {
  const shiftType = { ...ANA_MORNING, travelMinutes: 30, sleepMinutes: 60 };

  expect(describeAt(`${DATE} ${time}`, [shiftType]).members[0]?.status).toBe(status);
});
