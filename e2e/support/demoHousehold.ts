import {
  buildAssignment,
  buildCaregiverWindow,
  buildCareNeed,
  buildEvent,
  buildPattern,
  buildShiftType,
  TIME_ZONE,
} from '@/dev/factories';
import { addDays, createRange, listDates } from '@/lib/domain/dates';
import type { ShiftType } from '@/lib/domain/rows';
import { toInstant, toIsoInstant } from '@/lib/domain/zones';

import { getDateNextWeek, WEEKDAY } from './dates';
import { createCouple, saveRows, type TestMember } from './members';

const DAYS_BEFORE_NEXT_WEEK = 42;
const ROTATION_DAY_COUNT = 168;

/** Step 0 of the rotation falls on next Monday. */
function saveRotation(member: TestMember, name: string, shiftTypes: ShiftType[], sequence: string) {
  const from = addDays(getDateNextWeek(WEEKDAY.monday), -DAYS_BEFORE_NEXT_WEEK);
  const range = createRange(from, ROTATION_DAY_COUNT);
  const steps = sequence
    .split(' ')
    .map((code) => shiftTypes.find((type) => type.code === code)?.id ?? null);
  const pattern = buildPattern({ name, steps, appliedStartDate: from, appliedEndDate: range.to });
  const assignments = listDates(range).map((date, index) =>
    buildAssignment({
      userId: member.id,
      date,
      shiftTypeId: steps[index % steps.length],
      source: 'pattern',
      patternId: pattern.id,
    }),
  );
  return saveRows(member, { shiftTypes, patterns: [pattern], assignments });
}

function buildEventNextWeek(
  member: TestMember,
  title: string,
  weekday: number,
  start: string,
  end: string,
) {
  const toIso = (time: string) =>
    toIsoInstant(toInstant(getDateNextWeek(weekday), time, TIME_ZONE));
  return buildEvent({
    title,
    ownerId: member.id,
    createdBy: member.id,
    start: toIso(start),
    end: toIso(end),
  });
}

/**
 * Ana and Luis on three-week rotations. Next week, Wednesday is uncovered, Grandma covers Tuesday,
 * and Ana's dentist on Saturday falls in her sleep after a night shift.
 */
export async function createDemoHousehold(...profiles: Parameters<typeof createCouple>) {
  const { ana, luis } = await createCouple(...profiles);
  const night = {
    name: 'Night',
    code: 'N',
    colour: 'violet',
    start: '22:00',
    end: '06:00',
    travelMinutes: 30,
    sleepMinutes: 420,
  };
  const anaTypes = [
    buildShiftType({
      name: 'Long day',
      code: 'LD',
      colour: 'teal',
      start: '08:00',
      end: '20:30',
      travelMinutes: 30,
    }),
    buildShiftType(night),
  ];
  const luisTypes = [
    buildShiftType({ name: 'Early', code: 'E', colour: 'amber', start: '06:00', end: '14:00' }),
    buildShiftType({
      name: 'Late',
      code: 'L',
      colour: 'orange',
      start: '14:00',
      end: '22:00',
      travelMinutes: 30,
    }),
    buildShiftType(night),
  ];
  await saveRotation(
    ana,
    'Ward rotation',
    anaTypes,
    '- LD LD - N - - N - - LD LD - - - - N N - LD LD',
  );
  await saveRotation(luis, 'Station rota', luisTypes, 'E L L N N - - - E E - - L L N N - - - E E');

  const dentist = buildEventNextWeek(ana, 'Dentist', WEEKDAY.saturday, '10:00', '11:00');
  const carService = buildEventNextWeek(luis, 'Car service', WEEKDAY.wednesday, '09:30', '11:30');
  const lunch = {
    ...buildEventNextWeek(ana, 'Lunch with friends', WEEKDAY.sunday, '13:00', '16:00'),
    ownerId: 'shared',
    requires: 'both',
  };
  await saveRows(ana, {
    events: [dentist, lunch],
    careNeeds: [buildCareNeed()],
    caregiverWindows: [buildCaregiverWindow({ weekdays: [WEEKDAY.tuesday] })],
  });
  await saveRows(luis, { events: [carService] });
  return { ana, luis, dentist, carService, lunch };
}
