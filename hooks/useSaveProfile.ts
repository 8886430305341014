import type { User } from '@/lib/domain/rows';

import { useSaveEdits } from './useSaveEdits';

type SaveProfile = (getChanges: (user: User) => Partial<User>) => Promise<boolean>;

/** `getChanges` receives the user as every earlier save has left it, so rapid taps all count. */
export function useSaveProfile(): SaveProfile {
  const saveEdits = useSaveEdits();
  return (getChanges) =>
    saveEdits(({ user }) => [
      { entity: 'profile', op: 'upsert', row: { ...user, ...getChanges(user) } },
    ]);
}
