import { LIMITS } from '@/constants/limits';
import { buildEvent, buildShiftType, buildView, LUIS } from '@/dev/factories';

import { createRange, listDates } from '../../dates';
import type { Edit } from '../../edits';
import type { CalendarEvent } from '../../rows';
import { findExceededLimit } from '../countLimits';

const DAILY = { freq: 'daily', until: null } as const;

function buildEvents(count: number, overrides: Partial<CalendarEvent> = {}): CalendarEvent[] {
  return Array.from({ length: count }, () => buildEvent(overrides));
}

function buildUpsert(row: CalendarEvent): Edit[] {
  return [{ entity: 'event', op: 'upsert', row }];
}

test('the last event within the limit is accepted', () => {
  const view = buildView({ events: buildEvents(LIMITS.eventCount - 1) });

  expect(findExceededLimit(view, buildUpsert(buildEvent()))).toBeUndefined();
});

test('one event more exceeds the limit', () => {
  const view = buildView({ events: buildEvents(LIMITS.eventCount) });

  expect(findExceededLimit(view, buildUpsert(buildEvent()))).toBe('eventCount');
});

test('making an event repeat counts toward the repeating events', () => {
  const event = buildEvent();
  const series = buildEvents(LIMITS.repeatingEventCount, { repeat: DAILY });
  const view = buildView({ events: [event, ...series] });

  const limitName = findExceededLimit(view, buildUpsert({ ...event, repeat: DAILY }));

  expect(limitName).toBe('repeatingEventCount');
});

test('a household above a limit can still edit its events', () => {
  const event = buildEvent();
  const view = buildView({ events: [event, ...buildEvents(LIMITS.eventCount)] });

  expect(findExceededLimit(view, buildUpsert({ ...event, title: 'Braces' }))).toBeUndefined();
});

test('a series has a limit of excluded dates', () => {
  const excludedDates = listDates(createRange('2027-03-03', LIMITS.excludedDateCount + 1));
  const edits = buildUpsert(buildEvent({ repeat: DAILY, excludedDates }));

  expect(findExceededLimit(buildView(), edits)).toBe('excludedDateCount');
});

test("the partner's shift types do not count toward the viewer's", () => {
  const shiftTypes = Array.from({ length: LIMITS.shiftTypeCount }, () =>
    buildShiftType({ ownerId: LUIS.id }),
  );
  const edits: Edit[] = [{ entity: 'shiftType', op: 'upsert', row: buildShiftType() }];

  expect(findExceededLimit(buildView({ shiftTypes }), edits)).toBeUndefined();
});
