import { addDays, getWeekday, listDates } from '../dates';
import type { Schedule, Table } from '../householdView';
import { createIntervalIndex, type IntervalIndex } from '../intervalIndex';
import { type Interval, isEmpty } from '../intervals';
import { memoizeByIdentity } from '../memoize';
import type { CaregiverWindow, CareNeed, LocalDate } from '../rows';
import { getIntervalRange, getPeriodInterval } from '../zones';

/** One date of a recurring window. */
interface WindowPeriod<Kind, Row> extends Interval {
  kind: Kind;
  row: Row;
  /** The household date on which it starts. */
  date: LocalDate;
}

export type CarePeriod = WindowPeriod<'careNeed', CareNeed>;
export type CaregiverPeriod = WindowPeriod<'caregiverWindow', CaregiverWindow>;

/** Tells whether `window` would start on `date` if that date were not excluded. */
export function isScheduledOn(window: CareNeed | CaregiverWindow, date: LocalDate): boolean {
  return (
    window.active &&
    (window.startDate === null || window.startDate <= date) &&
    (window.endDate === null || date <= window.endDate) &&
    window.weekdays.includes(getWeekday(date))
  );
}

function indexWindows<Kind, Row extends CareNeed | CaregiverWindow>(
  kind: Kind,
  table: Table<Row>,
  timeZone: string,
): IntervalIndex<WindowPeriod<Kind, Row>> {
  const rows = Array.from(table.values());
  return createIntervalIndex((block) => {
    const { from, to } = getIntervalRange(block, timeZone);
    const firstDate = addDays(from, -1);
    const dates = listDates({ from: firstDate, to });
    return rows
      .filter((row) => row.endDate === null || row.endDate >= firstDate)
      .flatMap((row) =>
        dates
          .filter((date) => isScheduledOn(row, date) && !row.excludedDates.includes(date))
          .map((date) => {
            const { start, end } = getPeriodInterval(date, row.start, row.end, timeZone);
            return { kind, row, date, start, end };
          }),
      )
      .filter((period) => !isEmpty(period));
  });
}

const indexCareNeeds = memoizeByIdentity((table: Table<CareNeed>, timeZone: string) =>
  indexWindows('careNeed' as const, table, timeZone),
);

const indexCaregiverWindows = memoizeByIdentity((table: Table<CaregiverWindow>, timeZone: string) =>
  indexWindows('caregiverWindow' as const, table, timeZone),
);

/** Returns the periods of active care needs that overlap `interval`, sorted by start. */
export function listCarePeriods(schedule: Schedule, interval: Interval): CarePeriod[] {
  return indexCareNeeds(schedule.careNeeds, schedule.household.timeZone)(interval);
}

/** Returns the periods of active caregiver windows that overlap `interval`, sorted by start. */
export function listCaregiverPeriods(schedule: Schedule, interval: Interval): CaregiverPeriod[] {
  return indexCaregiverWindows(schedule.caregiverWindows, schedule.household.timeZone)(interval);
}
