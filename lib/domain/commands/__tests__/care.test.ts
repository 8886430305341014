import {
  ANA,
  ANA_LATE,
  buildCaregiverWindow,
  buildCareNeed,
  buildView,
  buildViewWithShifts,
  createId,
  parseInterval,
} from '@/dev/factories';

import { applyEdits } from '../../applyEdits';
import { listUpcomingConflicts } from '../../queries/conflicts';
import { addCover, excludeDate, getCoverPeriod, restoreDate } from '../care';

const DATE = '2027-03-03';

test('cover for a gap closes that gap alone', () => {
  const shifts = [DATE, '2027-03-10'].map((date) => [ANA_LATE, date]);
  const view = buildViewWithShifts(shifts, { members: [ANA], careNeeds: [buildCareNeed()] });
  const period = getCoverPeriod(view, listUpcomingConflicts(view, DATE)[0]);

  const edits = addCover(view, { ...period, id: createId(), caregiverName: 'Marta' });

  const conflicts = listUpcomingConflicts(applyEdits(view, edits), DATE);
  expect(conflicts.map(({ date }) => date)).toEqual(['2027-03-10']);
});

test("the period of a cover is in the household's zone", () => {
  const view = buildView({ members: [{ ...ANA, timeZone: 'America/Toronto' }] });

  const period = getCoverPeriod(view, parseInterval(`${DATE} 02:00`, `${DATE} 06:00`));

  expect(period).toEqual({ date: DATE, start: '02:00', end: '06:00' });
});

test('cover for a gap of over a day lasts 24 hours', () => {
  const period = getCoverPeriod(buildView(), parseInterval(`${DATE} 07:00`, '2027-03-04 09:00'));

  expect(period).toEqual({ date: DATE, start: '07:00', end: '07:00' });
});

test('excluding a date twice lists it once', () => {
  expect(excludeDate(buildCareNeed({ excludedDates: [DATE] }), DATE)).toMatchObject([
    { entity: 'careNeed', row: { excludedDates: [DATE] } },
  ]);
});

test('restoring a date keeps the other exclusions', () => {
  const window = buildCaregiverWindow({ excludedDates: [DATE, '2027-03-04'] });

  expect(restoreDate(window, DATE)).toMatchObject([
    { entity: 'caregiverWindow', row: { excludedDates: ['2027-03-04'] } },
  ]);
});
