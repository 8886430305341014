import type { Member } from '@/lib/domain/rows';

/** Returns the first word of `displayName`, for a label that fits only one. */
export function getFirstName({ displayName }: Member): string {
  const [firstName = displayName] = displayName.split(' ');
  return firstName;
}
