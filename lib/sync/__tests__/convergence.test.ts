import * as fc from 'fast-check';

import { ANA, buildCareNeed, buildEvent, buildShiftType, createId, LUIS } from '@/dev/factories';
import { restartTestPhone, startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';
import { assignShift, clearAssignment } from '@/lib/domain/commands/assignments';
import { excludeDate } from '@/lib/domain/commands/care';
import { acknowledgeConflict } from '@/lib/domain/commands/conflicts';
import { deleteShiftType } from '@/lib/domain/commands/shiftTypes';
import { addDays, MINUTE_MS } from '@/lib/domain/dates';
import { createTable } from '@/lib/domain/householdView';
import { listUpcomingConflicts } from '@/lib/domain/queries/conflicts';

import {
  buildErrorResponse,
  getSyncStatus,
  listStoredKeys,
  buildDelete,
  setConnected,
  startPartnerPhone,
  buildUpsert,
} from './helpers';

const TODAY = '2027-03-01';
// Few rows, so that the two phones often edit the same one.
const eventIds = [createId(), createId(), createId()];
const careNeed = buildCareNeed({ start: '09:00', end: '12:00' });
const shiftTypeByOwnerId = new Map(
  [ANA, LUIS].map(({ id }) => [id, buildShiftType({ ownerId: id })]),
);

const getOwnShiftType = (view) => shiftTypeByOwnerId.get(view.user.id);
const getEventId = (value) => eventIds[value % eventIds.length];
const getDate = (value) => addDays(TODAY, value % 5);

const EDIT_BUILDERS = {
  saveEvent: (_, value) => [
    buildUpsert(
      'event',
      buildEvent({ id: getEventId(value), ownerId: 'shared', title: `Title ${value}` }),
    ),
  ],
  saveInvalidEvent: (_, value) => [
    buildUpsert('event', buildEvent({ id: getEventId(value), title: '' })),
  ],
  deleteEvent: (_, value) => [buildDelete('event', { id: getEventId(value) })],
  assignShift: (view, value) => assignShift(view, getDate(value), getOwnShiftType(view).id),
  clearAssignment: (view, value) => clearAssignment(view, getDate(value)),
  saveShiftType: (view) => [buildUpsert('shiftType', getOwnShiftType(view))],
  deleteShiftType: (view) => deleteShiftType(view, getOwnShiftType(view).id),
  excludeDate: (view, value) => excludeDate(view.careNeeds.get(careNeed.id), getDate(value)),
  renameSelf: ({ user }, value) => [
    buildUpsert('profile', { ...user, displayName: `Name ${value}` }),
  ],
  acknowledgeConflicts: (view) =>
    listUpcomingConflicts(view, TODAY).flatMap((conflict) => acknowledgeConflict(view, conflict)),
};

const FAULTS = {
  disconnect: ({ network }) => network.setConnected(false),
  reconnect: ({ network }) => network.setConnected(true),
  dropPushResponse: ({ network }) => network.dropNextResponse('POST /changes'),
  failPush: ({ network }) => network.respondOnce('POST /changes', buildErrorResponse(500)),
  dropPullResponse: ({ network }) => network.dropNextResponse('GET /sync'),
  failShardWrites: ({ storage }) => storage.failWrites('/events/'),
  failCursorWrites: ({ storage }) => storage.failWrites('/header'),
  advanceTime: ({ clock }) => clock.advance(MINUTE_MS),
};

const MAX_STEP_COUNT = 40;

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom('restart', ...Object.keys(EDIT_BUILDERS), ...Object.keys(FAULTS)),
  value: fc.nat(99),
  waitsForSync: fc.boolean(),
});

async function runStep(phones, { phoneIndex, action, value, waitsForSync }) {
  const phone = phones[phoneIndex];
  if (action === 'restart') {
    // In one process, a sync that is in progress would outlive the services that it belongs to.
    await waitUntilIdle();
    phones[phoneIndex] = await restartTestPhone(phone);
  } else if (action in FAULTS) {
    FAULTS[action](phone.adapters);
  } else {
    await phone.services.commitEdits((view) => EDIT_BUILDERS[action](view, value));
  }
  if (waitsForSync) await waitUntilIdle();
}

async function syncUntilConfirmed(phone) {
  phone.adapters.storage.allowWrites();
  await setConnected(phone, true);
  do await phone.services.syncNow();
  while (getSyncStatus(phone).isOffline);
}

function getExpectedView({ server, getView }) {
  const view = server.getView(getView().user.id);
  const conflicts = [...view.conflicts.values()].filter(({ state }) => state === 'acknowledged');
  return { ...view, conflicts: createTable(conflicts) };
}

test('after random edits, faults and restarts, both phones and their caches equal the server', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
    async (steps) => {
      const rows = { careNeeds: [careNeed], shiftTypes: [...shiftTypeByOwnerId.values()] };
      const firstPhone = await startTestPhone({ rows });
      const phones = [firstPhone, await startPartnerPhone(firstPhone)];

      for (const step of steps) await runStep(phones, step);
      for (const phone of [...phones, ...phones]) await syncUntilConfirmed(phone);

      for (const phone of phones) {
        expect(phone.getView()).toEqual(getExpectedView(phone));
        expect(listStoredKeys(phone, 'queue/')).toEqual([]);
        await setConnected(phone, false);
        expect((await restartTestPhone(phone)).getView()).toEqual(getExpectedView(phone));
      }
    },
  );

  await fc.assert(property, { seed: 20270301, numRuns: 60 });
}, 60_000);
