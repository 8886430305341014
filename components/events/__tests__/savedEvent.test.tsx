import { screen } from 'expo-router/testing-library';

import { ANA, buildEvent, LUIS, parseEventTimes } from '@/dev/factories';
import { pressTwice } from '@/dev/screen-tests/pressTwice';
import { pickDateTime, pressControl, waitForSync } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';
import type { TestPhone } from '@/dev/stand-ins/testPhone';
import type { CalendarEvent } from '@/lib/domain/rows';

import { listStoredEvents, openEvent, selectOption } from './helpers';

const WEEKLY = { freq: 'weekly', until: null } as const;
const SECOND_DATE = '2027-03-10';

function saveAsPartner({ server }: TestPhone, row: CalendarEvent): Promise<void> {
  return waitForSync(() => server.commitEdits(LUIS.id, [{ entity: 'event', op: 'upsert', row }]));
}

describe('a single event', () => {
  test('keeps its id when it is edited', async () => {
    const event = buildEvent();
    const phone = await openEvent(event);
    await typeText('Title', 'Hygienist');

    await pressControl('Save');

    expect(listStoredEvents(phone)).toMatchObject([{ id: event.id, title: 'Hygienist' }]);
  });

  test('is deleted without a question', async () => {
    const phone = await openEvent(buildEvent());

    await pressControl('Delete event');

    expect(listStoredEvents(phone)).toEqual([]);
  });

  test('is restored by Undo after a double tap on Delete', async () => {
    const phone = await openEvent(buildEvent());
    await pressTwice('Delete event');

    await waitForSync(() => phone.adapters.toasts.at(-1)?.action?.onPress());

    expect(listStoredEvents(phone)).toHaveLength(1);
  });

  test('is restored by Undo', async () => {
    const phone = await openEvent(buildEvent());
    await pressControl('Delete event');

    await waitForSync(() => phone.adapters.toasts[0]?.action?.onPress());

    expect(listStoredEvents(phone)).toMatchObject([{ title: 'Dentist' }]);
  });
});

describe('a repeating event', () => {
  test.each([
    ['Only this one', [{ title: 'Dentist', excludedDates: [SECOND_DATE] }, { title: 'Braces' }]],
    [
      'This and following',
      [
        { title: 'Dentist', repeat: { until: '2027-03-09' } },
        { title: 'Braces', repeat: WEEKLY },
      ],
    ],
    ['All', [{ title: 'Braces', repeat: WEEKLY }]],
  ])('is edited with "%s"', async (scope, expectedEvents) => {
    const phone = await openEvent(buildEvent({ repeat: WEEKLY }), { occurrence: SECOND_DATE });
    await typeText('Title', 'Braces');

    await pressControl('Save');
    await pressControl(scope);

    expect(listStoredEvents(phone)).toMatchObject(expectedEvents);
  });

  test.each([
    ['Only this one', [{ excludedDates: [SECOND_DATE] }]],
    ['This and following', [{ repeat: { until: '2027-03-09' } }]],
    ['All', []],
  ])('is deleted with "%s"', async (scope, expectedEvents) => {
    const phone = await openEvent(buildEvent({ repeat: WEEKLY }), { occurrence: SECOND_DATE });

    await pressControl('Delete event');
    await pressControl(scope);

    expect(listStoredEvents(phone)).toMatchObject(expectedEvents);
  });

  test('keeps its edits when the question is cancelled', async () => {
    await openEvent(buildEvent({ repeat: WEEKLY }));
    await typeText('Title', 'Braces');

    await pressControl('Save');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Braces');
  });

  test('closes without a question when nothing changed', async () => {
    await openEvent(buildEvent({ repeat: WEEKLY }), { occurrence: SECOND_DATE });

    await pressControl('Save');

    expect(screen).toHavePathname(`/day/${SECOND_DATE}`);
  });

  test('does not offer "Only this one" for a change of its repeat', async () => {
    await openEvent(buildEvent({ repeat: WEEKLY }));
    await selectOption('Repeat', 'Every month');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'All' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Only this one' })).toBeNull();
  });

  test('warns that a new frequency for "All" removes the earlier dates', async () => {
    await openEvent(buildEvent({ repeat: WEEKLY }), { occurrence: SECOND_DATE });
    await selectOption('Repeat', 'Every month');

    await pressControl('Save');

    expect(screen.getByText(/“All” also removes its dates before this one/)).toBeOnTheScreen();
  });

  test('keeps its last occurrence when that moves past the end date', async () => {
    const event = buildEvent({ repeat: { freq: 'weekly', until: SECOND_DATE } });
    const phone = await openEvent(event, { occurrence: SECOND_DATE });
    await pickDateTime('Start date', '2027-03-11');

    await pressControl('Save');
    await pressControl('All');

    expect(listStoredEvents(phone)).toMatchObject([{ repeat: { until: '2027-03-11' } }]);
  });
});

describe('a shared event', () => {
  test('keeps its owner unless the viewer is its creator', async () => {
    await openEvent(buildEvent({ ownerId: 'shared', createdBy: LUIS.id }));

    expect(screen.getByText(/Luis created it and decides whose it is/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Mine' })).toBeNull();
  });

  test('shows who is required from the point of view of the viewer', async () => {
    await openEvent(buildEvent({ ownerId: 'shared', createdBy: LUIS.id, requires: 'me' }));

    expect(screen.getByRole('radio', { name: 'Luis' })).toBeChecked();
  });

  test('keeps a date that the partner skips while the editor is open', async () => {
    const event = buildEvent({ ownerId: 'shared', repeat: WEEKLY });
    const phone = await openEvent(event);
    await typeText('Title', 'Braces');
    await saveAsPartner(phone, { ...event, excludedDates: [SECOND_DATE] });

    await pressControl('Save');
    await pressControl('All');

    expect(listStoredEvents(phone)).toMatchObject([
      { title: 'Braces', excludedDates: [SECOND_DATE] },
    ]);
  });

  test("keeps the partner's new title when one occurrence is deleted", async () => {
    const event = buildEvent({ ownerId: 'shared', repeat: WEEKLY });
    const phone = await openEvent(event);
    await pressControl('Delete event');
    await saveAsPartner(phone, { ...event, title: 'Braces' });

    await pressControl('Only this one');

    expect(listStoredEvents(phone)).toMatchObject([
      { title: 'Braces', excludedDates: ['2027-03-03'] },
    ]);
  });

  test('says so when the partner takes it over while the editor is open', async () => {
    const event = buildEvent({ ownerId: 'shared', createdBy: LUIS.id });
    const phone = await openEvent(event);
    await typeText('Title', 'Braces');
    await saveAsPartner(phone, { ...event, ownerId: LUIS.id });

    await pressControl('Save');

    expect(phone.adapters.toasts).toEqual([
      { text: "This event is no longer shared, so you can't change it" },
    ]);
  });
});

describe("the partner's event", () => {
  const event = buildEvent({ ownerId: LUIS.id, createdBy: LUIS.id });

  test('has no control that changes it', async () => {
    await openEvent(event);

    expect(screen.getByRole('heading', { name: 'Dentist' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  });

  test('is view-only for its creator too', async () => {
    await openEvent({ ...event, createdBy: ANA.id });

    expect(screen.getByText(/^This is Luis's event/)).toBeOnTheScreen();
  });

  test("follows the partner's edits", async () => {
    const phone = await openEvent(event);

    await saveAsPartner(phone, {
      ...event,
      ...parseEventTimes('2027-03-04 22:00', '2027-03-05 01:00'),
    });

    expect(screen.getByText('Until Friday 5 March 2027, 01:00')).toBeOnTheScreen();
  });
});
