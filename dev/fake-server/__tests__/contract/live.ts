import { createStore } from 'zustand/vanilla';

import { buildEvent } from '@/dev/factories';
import { createTestAdapters } from '@/dev/stand-ins/createTestAdapters';
import { createManualClock } from '@/dev/stand-ins/manualClock';
import { createServices } from '@/lib/createServices';
import { writeCredentials } from '@/lib/storage/credentialStorage';

import { createCouple } from './members';

function waitUntil(store, predicate) {
  return new Promise((resolve) => {
    const resolveIfTrue = (state) => predicate(state) && resolve(state);
    store.subscribe(resolveIfTrue);
    resolveIfTrue(store.getState());
  });
}

export function defineLiveTests(backend) {
  describe('an open app', () => {
    const startedServices = [];
    afterEach(() => startedServices.splice(0).forEach((services) => services.stop()));

    /** The clock never advances, so the app does not poll: only the socket prompts a pull. */
    async function startApp(member) {
      const hasSocketMessage = createStore(() => false);
      function openSocket(url) {
        const socket = backend.adapters.openSocket(url);
        socket.addEventListener('message', () => hasSocketMessage.setState(true));
        return socket;
      }
      const adapters = createTestAdapters(null, createManualClock(Date.now()), {
        ...backend.adapters,
        openSocket,
      });
      await writeCredentials(adapters, member);
      const services = createServices(adapters);
      startedServices.push(services);
      await services.start();
      await waitUntil(hasSocketMessage, Boolean);
      await services.syncNow();
      return services;
    }

    test("shows the partner's edit", async () => {
      const { owner, partner } = await createCouple(backend);
      const [ownerApp, partnerApp] = [await startApp(owner), await startApp(partner)];
      const event = buildEvent({ ownerId: owner.id });

      await ownerApp.commitEdits([{ entity: 'event', op: 'upsert', row: event }]);

      const { view } = await waitUntil(
        partnerApp.stores.replica,
        (state) => state.view.events.size > 0,
      );
      expect(view.events.get(event.id)).toMatchObject({ title: 'Dentist', createdBy: owner.id });
    });

    test('drops the household when its user leaves on another phone', async () => {
      const { partner } = await createCouple(backend);
      const app = await startApp(partner);

      await partner.api.leaveHousehold();

      const { cause } = await waitUntil(app.stores.replica, ({ view }) => view === null);
      expect(cause).toBe('cleared');
    });

    test.each(['revokeToken', 'deleteAccount'])('signs out after %s', async (method) => {
      const { partner } = await createCouple(backend);
      const app = await startApp(partner);

      await partner.api[method]();

      const session = await waitUntil(app.stores.session, ({ status }) => status !== 'signedIn');
      expect(session).toEqual({ status: 'signedOut' });
    });
  });
}
