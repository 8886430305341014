import { pressControl, renderApp } from '@/dev/screen-tests/renderApp';
import { typeText } from '@/dev/screen-tests/typeText';
import type { TestPhone, TestPhoneOptions } from '@/dev/stand-ins/testPhone';
import type { CalendarEvent } from '@/lib/domain/rows';

/** Opens the editor of a new "Dentist", 10:00–11:00 on Wednesday 2027-03-03. */
export async function startNewEvent(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await renderApp('/edit/event?date=2027-03-03&time=10:00', options);
  await typeText('Title', 'Dentist');
  return phone;
}

export function openEvent(
  event: CalendarEvent,
  { occurrence, ...options }: TestPhoneOptions & { occurrence?: string } = {},
): Promise<TestPhone> {
  const path = `/edit/event?id=${event.id}${occurrence ? `&occurrence=${occurrence}` : ''}`;
  return renderApp(path, { ...options, rows: { events: [event], ...options.rows } });
}

export async function selectOption(rowTitle: string, option: string): Promise<void> {
  await pressControl(new RegExp(`^${rowTitle},`));
  await pressControl(option, 'radio');
}

/** Returns the events that the server holds, sorted by start. */
export function listStoredEvents({ server, getView }: TestPhone): CalendarEvent[] {
  return Array.from(server.getView(getView().user.id).events.values()).sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
}
