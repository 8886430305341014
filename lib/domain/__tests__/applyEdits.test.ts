import { buildEvent, buildView } from '@/dev/factories';

import { applyEdits } from '../applyEdits';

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
