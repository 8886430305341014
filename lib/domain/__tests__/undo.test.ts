import {
  ANA_LATE,
  ANA_NIGHT,
  buildCareNeed,
  buildEvent,
  buildPattern,
  buildShift,
  buildView,
  buildViewWithShifts,
  LUIS,
  TIME_ZONE,
} from '@/dev/factories';

import { applyEdits } from '../applyEdits';
import { cancelDate, deleteWindow } from '../commands/care';
import { deleteEvent } from '../commands/events';
import { applyPattern } from '../commands/patterns';
import { deleteShiftType } from '../commands/shiftTypes';
import { getOccurrence } from '../rules/occurrences';
import { invertEdits, planUndo } from '../undo';

function applyAndUndo(view, edits) {
  return applyEdits(applyEdits(view, edits), invertEdits(view, edits));
}

function omitUpdatedAt(table) {
  return new Map(Array.from(table, ([id, { updatedAt, ...row }]) => [id, row]));
}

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

describe('planUndo', () => {
  const careNeed = buildCareNeed();
  const view = buildView({ careNeeds: [careNeed] });
  const cancellation = cancelDate(careNeed, '2027-03-03');

  /** Undoes `edits` once a pull has replaced the care need with `pulledRows`. */
  function undoAfterPull(edits, pulledRows) {
    const latestView = buildView({ careNeeds: pulledRows });
    return applyEdits(latestView, planUndo(view, edits)(latestView)).careNeeds.get(careNeed.id);
  }

  test('restores a deleted row', () => {
    expect(undoAfterPull(deleteWindow(careNeed), [])).toMatchObject({ label: careNeed.label });
  });

  test('keeps a date that the partner has cancelled since', () => {
    const pulledRow = { ...careNeed, excludedDates: ['2027-03-03', '2027-03-04'] };

    expect(undoAfterPull(cancellation, [pulledRow]).excludedDates).toEqual(['2027-03-04']);
  });

  test('keeps a field that the partner has changed since', () => {
    const pulledRow = { ...careNeed, end: '19:00', excludedDates: ['2027-03-03'] };

    expect(undoAfterPull(cancellation, [pulledRow])).toMatchObject({
      end: '19:00',
      excludedDates: [],
    });
  });

  test('does not restore a row that the partner has deleted since', () => {
    expect(undoAfterPull(cancellation, [])).toBeUndefined();
  });

  test("does not replace the partner's edit that superseded a deletion", () => {
    const pulledRow = { ...careNeed, end: '19:00' };

    expect(undoAfterPull(deleteWindow(careNeed), [pulledRow]).end).toBe('19:00');
  });

  describe('after "this and following" was deleted', () => {
    const repeat = { freq: 'weekly', until: null };
    const event = buildEvent({ ownerId: 'shared', createdBy: LUIS.id, repeat });
    const eventView = buildView({ events: [event] });
    const edits = deleteEvent(
      eventView,
      getOccurrence(event, TIME_ZONE, '2027-03-10'),
      'following',
    );
    const buildUndoEdits = (fields) =>
      planUndo(eventView, edits)(buildView({ events: [{ ...edits[0].row, ...fields }] }));

    test('restores the end of the series', () => {
      expect(buildUndoEdits({ title: 'Doctor' })).toMatchObject([
        { row: { title: 'Doctor', repeat } },
      ]);
    });

    test('leaves an event that is no longer shared alone', () => {
      expect(buildUndoEdits({ ownerId: LUIS.id })).toEqual([]);
    });
  });
});
