import { ANA, buildAssignment, buildEvent, LUIS } from '@/dev/factories';
import { launchTestPhone, signIn, startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';

import { commitAndSync, startOfflinePhone, buildUpsert } from './helpers';

const monday = buildAssignment({ date: '2027-03-01' });
const rows = { assignments: [monday], events: [buildEvent()] };

function recordCauses(phone) {
  const causes = [];
  phone.services.stores.replica.subscribe(({ cause }) => causes.push(cause));
  return causes;
}

describe('identity', () => {
  test.each(['user', 'household', 'members', 'events', 'shiftTypes'])(
    'an assignment and its sync keep `%s` identical',
    async (part) => {
      const phone = await startTestPhone({ rows });
      const viewBefore = phone.getView();

      await commitAndSync(
        phone,
        buildUpsert('assignment', buildAssignment({ date: '2027-03-02' })),
      );

      expect(phone.getView()[part]).toBe(viewBefore[part]);
    },
  );

  test('an assignment and its sync keep the other assignments identical', async () => {
    const phone = await startTestPhone({ rows });
    const rowBefore = phone.getView().assignments.get(monday.id);

    await commitAndSync(phone, buildUpsert('assignment', buildAssignment({ date: '2027-03-02' })));

    expect(phone.getView().assignments.get(monday.id)).toBe(rowBefore);
  });

  test('a table with pending changes stays identical when another table is edited', async () => {
    const phone = await startOfflinePhone({ rows });
    await commitAndSync(phone, buildUpsert('event', buildEvent()));
    const eventsBefore = phone.getView().events;

    await commitAndSync(phone, buildUpsert('assignment', buildAssignment()));

    expect(phone.getView().events).toBe(eventsBefore);
  });

  test('a pull without changes keeps the view identical', async () => {
    const phone = await startTestPhone({ rows });
    const viewBefore = phone.getView();

    await phone.services.syncNow();

    expect(phone.getView()).toBe(viewBefore);
  });
});

test('the viewer is the first member', async () => {
  const phone = await startTestPhone({ userId: LUIS.id });

  expect(phone.getView().members).toEqual([LUIS, ANA]);
});

test('an edit stays visible from its commit to its confirmation', async () => {
  const phone = await startTestPhone();
  const eventCounts = new Set();
  phone.services.stores.replica.subscribe(({ view }) => eventCounts.add(view.events.size));

  await commitAndSync(phone, buildUpsert('event', buildEvent()));

  expect([...eventCounts]).toEqual([1]);
});

describe('the cause of an update', () => {
  test('is localEdit for a commit', async () => {
    const phone = await startOfflinePhone();
    const causes = recordCauses(phone);

    await commitAndSync(phone, buildUpsert('event', buildEvent()));

    expect(causes).toEqual(['localEdit']);
  });

  test('is rejection when the server refuses an edit', async () => {
    const phone = await startTestPhone();
    const causes = recordCauses(phone);

    await commitAndSync(phone, buildUpsert('event', buildEvent({ title: '' })));

    expect(causes).toEqual(['localEdit', 'rejection']);
  });

  test("is pull for the partner's edit", async () => {
    const phone = await startTestPhone();
    const causes = recordCauses(phone);

    phone.server.commitEdits(LUIS.id, [buildUpsert('event', buildEvent())]);
    await waitUntilIdle();

    expect(causes).toEqual(['pull']);
  });

  test('is firstPull after signing in', async () => {
    const phone = await startTestPhone({ userId: null });
    const causes = recordCauses(phone);

    await signIn(phone, 'ana@example.com');

    expect(causes).toEqual(['firstPull']);
  });

  test('is cacheLoad after a restart', async () => {
    const { server, adapters, services } = await startTestPhone();
    services.stop();
    const phone = launchTestPhone(server, adapters);
    const causes = recordCauses(phone);

    await phone.services.start();

    expect(causes).toEqual(['cacheLoad']);
  });

  test('is cleared after signing out', async () => {
    const phone = await startTestPhone();
    const causes = recordCauses(phone);

    await phone.services.account.signOut();

    expect(causes).toEqual(['cleared']);
  });
});
