import type { CalendarEvent, Member } from '../rows';

/** The `ownerId` of an event that both members may edit. */
export const SHARED_OWNER_ID = 'shared';

/** Tells whether `event` makes the member busy. "Either" and "none" make no one busy. */
export function requiresMember(
  { requires, createdBy }: Pick<CalendarEvent, 'requires' | 'createdBy'>,
  memberId: string,
): boolean {
  return requires === 'both' || requires === (memberId === createdBy ? 'me' : 'partner');
}

/** Returns the members whom `event` requires or, if it requires no one in particular, its owners. */
export function listParticipants(event: CalendarEvent, members: readonly Member[]): Member[] {
  const required = members.filter((member) => requiresMember(event, member.id));
  if (required.length > 0) return required;
  return members.filter(({ id }) => event.ownerId === id || event.ownerId === SHARED_OWNER_ID);
}
