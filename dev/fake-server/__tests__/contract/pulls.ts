import {
  buildAssignment,
  buildCaregiverWindow,
  buildCareNeed,
  buildEvent,
  buildPattern,
  buildShift,
  buildShiftType,
  TIME_ZONE,
} from '@/dev/factories';
import { addDays, HOUR_MS } from '@/lib/domain/dates';
import { TABLE_NAME_BY_ENTITY } from '@/lib/domain/edits';
import { getConflictId } from '@/lib/domain/ids';
import { toLocalDate } from '@/lib/domain/zones';
import { householdSchema, ROW_SCHEMAS, userSchema } from '@/lib/storage/rowSchemas';

import {
  buildDelete,
  buildUpsert,
  createCouple,
  createOwner,
  pushChanges,
  signIn,
} from './members';

export function definePullTests(backend) {
  test('a pull without a household is an empty snapshot', async () => {
    const { api } = await signIn(backend);

    expect(await api.pullRows()).toMatchObject({
      isSnapshot: true,
      household: null,
      members: [],
      events: [],
    });
  });

  test('the user and the household have the shapes that the cache stores', async () => {
    const { api } = await createOwner(backend);

    const { user, household } = await api.pullRows();

    expect(userSchema.parse(user)).toEqual(user);
    expect(householdSchema.parse(household)).toEqual(household);
  });

  test.each([
    ['shiftType', (id) => buildShiftType({ ownerId: id })],
    ['pattern', (id) => buildPattern({ ownerId: id, createdAt: '2027-01-01T00:00:00.000Z' })],
    ['assignment', (id) => buildAssignment({ userId: id })],
    [
      'event',
      (id) =>
        buildEvent({
          ownerId: id,
          createdBy: id,
          start: '2027-03-03T09:00:00.000Z',
          end: '2027-03-03T10:00:00.000Z',
        }),
    ],
    ['careNeed', () => buildCareNeed()],
    ['caregiverWindow', () => buildCaregiverWindow()],
  ])('the partner pulls a %s as it was pushed', async (entity, buildRow) => {
    const { owner, partner } = await createCouple(backend);
    const change = buildUpsert(entity, buildRow(owner.id), -HOUR_MS);
    await pushChanges(owner, change);

    const response = await partner.api.pullRows();

    expect(response[TABLE_NAME_BY_ENTITY[entity]]).toEqual([
      { ...change.payload, householdId: owner.household.id },
    ]);
  });

  test('the partner pulls only the public fields of a profile', async () => {
    const { owner, partner } = await createCouple(backend);
    const { user } = await owner.api.pullRows();
    await pushChanges(owner, buildUpsert('profile', { ...user, displayName: 'Anita' }, HOUR_MS));

    const { members } = await partner.api.pullRows();

    expect(members[0]).toEqual({
      id: owner.id,
      displayName: 'Anita',
      colour: 'rose',
      timeZone: TIME_ZONE,
    });
  });

  describe('a pull with a cursor', () => {
    async function pushEventAndPull() {
      const owner = await createOwner(backend);
      const event = buildEvent({ ownerId: 'shared', note: 'Private' });
      await pushChanges(owner, buildUpsert('event', event, -HOUR_MS));
      return { owner, event, cursor: (await owner.api.pullRows()).cursor };
    }

    test('is empty when nothing was written', async () => {
      const { owner, cursor } = await pushEventAndPull();

      expect(await owner.api.pullRows(cursor)).toMatchObject({
        cursor,
        isSnapshot: false,
        events: [],
      });
    });

    test('includes an edit that was made before the cursor and sent after it', async () => {
      const { owner, cursor } = await pushEventAndPull();
      await pushChanges(
        owner,
        buildUpsert('event', buildEvent({ ownerId: 'shared', title: 'Gym' }), -HOUR_MS),
      );

      expect((await owner.api.pullRows(cursor)).events).toMatchObject([{ title: 'Gym' }]);
    });

    test('includes a tombstone without the title and the note', async () => {
      const { owner, event, cursor } = await pushEventAndPull();
      await pushChanges(owner, buildDelete('event', event));

      expect((await owner.api.pullRows(cursor)).events).toMatchObject([
        { id: event.id, deleted: true, title: '', note: '' },
      ]);
    });
  });

  describe('a conflict', () => {
    /** The sole member works 08:00–15:00 tomorrow, and the children need care from 14:00. */
    async function createConflict() {
      const owner = await createOwner(backend);
      const shiftType = buildShiftType({ ownerId: owner.id });
      const date = addDays(toLocalDate(Date.now(), TIME_ZONE), 1);
      await pushChanges(
        owner,
        buildUpsert('shiftType', shiftType, -HOUR_MS),
        buildUpsert('assignment', buildShift(shiftType, date), -HOUR_MS),
        buildUpsert('careNeed', buildCareNeed({ weekdays: [1, 2, 3, 4, 5, 6, 7], start: '14:00' })),
      );
      const [conflict] = (await owner.api.pullRows()).conflicts;
      return { owner, shiftType, conflict };
    }

    const acknowledgeConflict = (owner, conflict) =>
      pushChanges(owner, buildUpsert('conflict', { ...conflict, state: 'acknowledged' }, -HOUR_MS));
    const pullStates = async ({ api }) =>
      (await api.pullRows()).conflicts.map(({ state }) => state);

    test('has the id that the app derives and the shape that the cache stores', async () => {
      const { owner, conflict } = await createConflict();

      expect(conflict.id).toBe(getConflictId(owner.household.id, conflict.fingerprint));
      expect(ROW_SCHEMAS.conflicts.parse(conflict)).toEqual(conflict);
    });

    test('is acknowledged even by a change that is older than it', async () => {
      const { owner, conflict } = await createConflict();

      await acknowledgeConflict(owner, conflict);

      expect(await pullStates(owner)).toEqual(['acknowledged']);
    });

    test('reopens when its times change', async () => {
      const { owner, shiftType, conflict } = await createConflict();
      await acknowledgeConflict(owner, conflict);

      await pushChanges(owner, buildUpsert('shiftType', { ...shiftType, end: '16:00' }));

      expect(await pullStates(owner)).toEqual(['open']);
    });

    test('is resolved when its cause goes', async () => {
      const { owner, shiftType } = await createConflict();

      await pushChanges(owner, buildUpsert('shiftType', { ...shiftType, end: '14:00' }));

      expect(await pullStates(owner)).toEqual(['resolved']);
    });
  });
}
