import type { AcceptedStatus, PendingChange } from '@/lib/api/types';
import type { User } from '@/lib/domain/rows';
import type { Stores, ViewUpdateCause } from '@/lib/stores/createStores';

import { buildView, overlayUser, reuseIfEqual } from './overlay';
import type { Replica } from './replica';

/** What the phone knows of the signed-in user. The stores are derived from it. */
export interface LocalState {
  /** The user as the server last confirmed it. */
  user: User;
  replica: Replica | null;
  /** The pending changes in commit order. */
  queue: readonly PendingChange[];
  /** The changes of `queue` that the server has answered. They wait for the next pull. */
  statusByChangeId: ReadonlyMap<string, AcceptedStatus>;
}

export function listUnsentChanges({ queue, statusByChangeId }: LocalState): PendingChange[] {
  return queue.filter((change) => !statusByChangeId.has(change.id));
}

export function publishState(stores: Stores, state: LocalState, cause: ViewUpdateCause): void {
  const { replica, queue } = state;
  const session = stores.session.getState();
  const previousUser = session.status === 'signedIn' ? session.user : undefined;
  const previousView = stores.replica.getState().view;

  const user = reuseIfEqual(previousUser, overlayUser(state.user, queue));
  const view = replica && buildView(user, replica, queue, previousView ?? undefined);

  stores.syncStatus.setState({
    lastSyncedAt: replica?.pulledAt ?? null,
    unsentChangeCount: queue.length - state.statusByChangeId.size,
  });
  if (view !== previousView) stores.replica.setState({ view, cause: view ? cause : 'cleared' });
  if (user !== previousUser) stores.session.setState({ status: 'signedIn', user }, true);
}

export function publishSignedOut(stores: Stores): void {
  stores.session.setState({ status: 'signedOut' }, true);
  stores.replica.setState({ view: null, cause: 'cleared' });
  stores.syncStatus.setState(stores.syncStatus.getInitialState());
}
