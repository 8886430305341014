import { screen } from 'expo-router/testing-library';

import { LIMITS } from '@/constants/limits';
import { ANA, buildEvent, buildUser, LUIS, parseEventTimes } from '@/dev/factories';
import { pressTwice } from '@/dev/screen-tests/pressTwice';
import { pickDateTime, pressControl, renderApp } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';
import { TEST_LOCALE } from '@/dev/stand-ins/createTestAdapters';

import { listStoredEvents, selectOption, startNewEvent } from './helpers';

describe('saving', () => {
  test('stores the trimmed title and note', async () => {
    const phone = await startNewEvent();
    await typeText('Title', '  Eye test ');
    await pressControl('Note, Add');
    await typeText('Note', 'Bring glasses\n');

    await pressControl('Save');

    expect(listStoredEvents(phone)).toMatchObject([{ title: 'Eye test', note: 'Bring glasses' }]);
  });

  test("leads to the event's day and time", async () => {
    await startNewEvent();
    await pickDateTime('Start date', '2027-03-09');

    await pressControl('Save');

    expect(screen).toHavePathnameWithParams('/day/2027-03-09?time=10%3A00');
  });

  test('twice in a row stores one event', async () => {
    const phone = await startNewEvent();

    await pressTwice('Save');

    expect(listStoredEvents(phone)).toHaveLength(1);
  });

  test('keeps the editor open when storage fails', async () => {
    const phone = await startNewEvent();
    phone.adapters.storage.failWrites();

    await pressControl('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  test('names the limit of repeating events once it is reached', async () => {
    const repeat = { freq: 'monthly', until: '2027-03-03' } as const;
    const events = Array.from({ length: LIMITS.repeatingEventCount }, () => buildEvent({ repeat }));
    const phone = await startNewEvent({ rows: { events } });
    await pickDateTime('Start date', '2027-04-09');
    await selectOption('Repeat', 'Every week');

    await pressControl('Save');

    expect(phone.adapters.toasts).toEqual([
      { text: 'A household can keep 200 repeating events. Delete an old one first.' },
    ]);
  });
});

describe('times', () => {
  test('on a 12-hour clock, 11 AM to 12 PM saves as 11:00–12:00', async () => {
    const getDeviceLocale = () => ({ ...TEST_LOCALE, uses24HourClock: false });
    const phone = await startNewEvent({ adapters: { getDeviceLocale } });
    await pickDateTime('Start time', '11:00');
    await pickDateTime('End time', '12:00');

    await pressControl('Save');

    expect(listStoredEvents(phone)).toMatchObject([
      parseEventTimes('2027-03-03 11:00', '2027-03-03 12:00'),
    ]);
  });

  test('moving the start moves the end', async () => {
    await startNewEvent();

    await pickDateTime('Start time', '16:30');

    expect(screen.getByRole('button', { name: 'End time, 17:30' })).toBeOnTheScreen();
  });

  test('an all-day event includes its last date', async () => {
    const phone = await startNewEvent();
    await pressControl('All day', 'switch');
    await pickDateTime('End date', '2027-03-05');

    await pressControl('Save');

    expect(listStoredEvents(phone)).toMatchObject([
      { allDay: true, start: '2027-03-03T00:00:00Z', end: '2027-03-06T00:00:00Z' },
    ]);
  });
});

describe('errors', () => {
  test.each([
    ['   ', 'Give the event a title'],
    ['a'.repeat(81), 'Use 80 characters or fewer'],
  ])('the title "%s" is refused with "%s"', async (title, message) => {
    await startNewEvent();
    await typeText('Title', title);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('a note takes 500 characters at most', async () => {
    await startNewEvent();
    await pressControl('Note, Add');

    await typeText('Note', 'a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 500 characters or fewer');
  });

  test('an end before the start is pointed out at once', async () => {
    await startNewEvent();

    await pickDateTime('End time', '09:00');

    expect(screen.getByRole('alert')).toHaveTextContent('The end must be after the start');
  });

  test('an end before the start is not saved', async () => {
    const phone = await startNewEvent();
    await pickDateTime('End time', '09:00');

    await pressControl('Save');

    expect(phone.getView().events.size).toBe(0);
  });

  test('closing with a typed title asks first', async () => {
    await startNewEvent();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each(['date=2027-02-30', 'time=25:00', 'id=unknown'])(
    'a link with %s is not found',
    async (query) => {
      await renderApp(`/edit/event?${query}`);

      expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
    },
  );
});

describe('people', () => {
  test('the partner is required by name', async () => {
    const phone = await startNewEvent();
    await pressControl('Luis', 'radio');

    await pressControl('Save');

    expect(listStoredEvents(phone)).toMatchObject([{ requires: 'partner', ownerId: ANA.id }]);
  });

  test('an event for the partner warns that only they can change it', async () => {
    await startNewEvent();

    await pressControl("Luis's", 'radio');

    expect(screen.getByText('Once you save, only Luis can change it.')).toBeOnTheScreen();
  });

  test("an event can be saved as the partner's", async () => {
    const phone = await startNewEvent();
    await pressControl("Luis's", 'radio');

    await pressControl('Save');

    expect(listStoredEvents(phone)).toMatchObject([{ ownerId: LUIS.id }]);
  });

  test('a sole member chooses only between "Me" and "No one"', async () => {
    await startNewEvent({ rows: { members: [ANA] } });

    expect(screen.getAllByRole('radio')).toEqual([
      screen.getByRole('radio', { name: 'Me' }),
      screen.getByRole('radio', { name: 'No one' }),
    ]);
  });
});

describe('options', () => {
  test('the default reminder is preselected', async () => {
    await startNewEvent({ rows: { user: buildUser({ defaultReminderMinutes: 60 }) } });

    expect(screen.getByRole('button', { name: 'Reminder, 1 hour before' })).toBeOnTheScreen();
  });

  test('a repeat is saved with its end date', async () => {
    const phone = await startNewEvent();
    await selectOption('Repeat', 'Every week');
    await pickDateTime('Until', '2027-06-30');

    await pressControl('Save');

    expect(listStoredEvents(phone)[0]?.repeat).toEqual({ freq: 'weekly', until: '2027-06-30' });
  });

  test("a repeat's end date can be removed", async () => {
    await startNewEvent();
    await selectOption('Repeat', 'Every week');
    await pickDateTime('Until', '2027-06-30');

    await pressControl('Remove the end date');

    expect(screen.getByRole('button', { name: 'Until, No end date' })).toBeOnTheScreen();
  });
});
