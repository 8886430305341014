import {
  ANA_LATE,
  ANA_NIGHT,
  buildEvent,
  buildPattern,
  buildShift,
  buildView,
  buildViewWithShifts,
} from '@/dev/factories';

import { applyEdits, invertEdits } from '../applyEdits';
import { applyPattern } from '../commands/patterns';
import { deleteShiftType } from '../commands/shiftTypes';

function applyAndUndo(view, edits) {
  return applyEdits(applyEdits(view, edits), invertEdits(view, edits));
}

function omitUpdatedAt(table) {
  return new Map(Array.from(table, ([id, { updatedAt, ...row }]) => [id, row]));
}

describe('applyEdits', () => {
  const event = buildEvent();
  const deletion = { entity: 'event', op: 'delete', id: event.id };

  test('leaves the original view unchanged', () => {
    const view = buildView({ events: [event] });

    applyEdits(view, [deletion]);

    expect(view.events.get(event.id)).toBe(event);
  });

  test('keeps the identity of a table that no edit touches', () => {
    const view = buildView({ events: [event] });

    expect(applyEdits(view, [deletion]).assignments).toBe(view.assignments);
  });

  test('applies the edits of one row in order', () => {
    const edits = [{ entity: 'event', op: 'upsert', row: event }, deletion];

    expect(applyEdits(buildView(), edits).events.size).toBe(0);
  });

  test('updates the viewer among the members', () => {
    const view = buildView();
    const row = { ...view.user, timeZone: 'Europe/Lisbon' };

    const { members } = applyEdits(view, [{ entity: 'profile', op: 'upsert', row }]);

    expect(members.map(({ timeZone }) => timeZone)).toEqual(['Europe/Lisbon', 'Europe/Madrid']);
  });
});

describe('invertEdits', () => {
  test('restores the exact assignments that a pattern replaced, blank dates included', () => {
    const overtime = buildShift(ANA_LATE, '2027-03-02', {
      startOverride: '14:00',
      endOverride: '23:30',
    });
    const view = buildView({ shiftTypes: [ANA_LATE, ANA_NIGHT], assignments: [overtime] });
    const edits = applyPattern(view, {
      pattern: buildPattern({ steps: [ANA_NIGHT.id] }),
      range: { from: '2027-03-01', to: '2027-03-04' },
      keepManualEdits: false,
    });

    const { assignments } = applyAndUndo(view, edits);

    expect(omitUpdatedAt(assignments)).toEqual(omitUpdatedAt(view.assignments));
  });

  test('restores a deleted shift type before its assignments', () => {
    const view = buildViewWithShifts([[ANA_LATE, '2027-03-03']]);

    const inverse = invertEdits(view, deleteShiftType(view, ANA_LATE.id));

    expect(inverse.map(({ entity }) => entity)).toEqual(['shiftType', 'assignment']);
  });

  test('has nothing to undo for the deletion of an unknown row', () => {
    expect(invertEdits(buildView(), [{ entity: 'event', op: 'delete', id: 'unknown' }])).toEqual(
      [],
    );
  });
});
