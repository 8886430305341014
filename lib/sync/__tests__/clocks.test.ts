import { ANA, buildAssignment, buildEvent, LUIS } from '@/dev/factories';
import { createManualClock } from '@/dev/stand-ins/manualClock';
import { startTestPhone, TEST_NOW } from '@/dev/stand-ins/testPhone';
import { HOUR_MS, MINUTE_MS } from '@/lib/domain/dates';

import {
  advanceTime,
  commitAndSync,
  listTitles,
  listToasts,
  buildDelete,
  setConnected,
  buildUpsert,
} from './helpers';

const event = buildEvent({ ownerId: 'shared' });
const renameEvent = (title) => buildUpsert('event', { ...event, title });

/** Luis's phone shares the server's clock. Ana's differs by `skewMs`. */
async function startPhones(skewMs) {
  const accuratePhone = await startTestPhone({ userId: LUIS.id, rows: { events: [event] } });
  const { server } = accuratePhone;
  const phone = await startTestPhone({ server, clock: createManualClock(TEST_NOW + skewMs) });
  return { phone, accuratePhone, server };
}

test("a clock an hour fast does not win against the partner's later edit", async () => {
  const { phone, accuratePhone } = await startPhones(HOUR_MS);
  await setConnected(accuratePhone, false);
  await commitAndSync(phone, renameEvent('Earlier'));
  await advanceTime(accuratePhone, MINUTE_MS);
  await commitAndSync(accuratePhone, renameEvent('Later'));

  await setConnected(accuratePhone, true);

  expect(listTitles(phone.getView())).toEqual(['Later']);
});

describe('a clock an hour slow', () => {
  test("still replaces the partner's edit that it has seen", async () => {
    const { phone, accuratePhone } = await startPhones(-HOUR_MS);
    await commitAndSync(accuratePhone, renameEvent('Earlier'));

    await commitAndSync(phone, renameEvent('Later'));

    expect(listTitles(accuratePhone.getView())).toEqual(['Later']);
    expect(listToasts(phone)).toEqual([]);
  });

  test('still replaces a tombstone that it has never received', async () => {
    const assignment = buildAssignment();
    const { server, clock } = await startTestPhone({ rows: { assignments: [assignment] } });
    server.commitEdits(ANA.id, [buildDelete('assignment', assignment)]);
    const phone = await startTestPhone({ server, clock: createManualClock(clock.now() - HOUR_MS) });

    await commitAndSync(phone, buildUpsert('assignment', assignment));

    expect(server.getView(ANA.id).assignments.has(assignment.id)).toBe(true);
  });
});

test('a clock that is set back between two offline edits keeps their order', async () => {
  const { phone, accuratePhone } = await startPhones(0);
  await setConnected(phone, false);
  await advanceTime(accuratePhone, 2 * HOUR_MS);
  await advanceTime(phone, HOUR_MS);
  await commitAndSync(phone, buildDelete('event', event));
  await advanceTime(phone, -HOUR_MS);
  await commitAndSync(phone, renameEvent('Restored'));

  await setConnected(phone, true);

  expect(listTitles(accuratePhone.getView())).toEqual(['Restored']);
});
