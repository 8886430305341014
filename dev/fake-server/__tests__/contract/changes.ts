import {
  buildAssignment,
  buildCareNeed,
  buildEvent,
  buildPattern,
  buildShift,
  buildShiftType,
  createId,
} from '@/dev/factories';
import { HOUR_MS } from '@/lib/domain/dates';

import {
  buildDelete,
  buildUpsert,
  createCouple,
  createOwner,
  pullTitles,
  pushChanges,
  signIn,
} from './members';

const buildSharedEvent = (overrides = {}) => buildEvent({ ownerId: 'shared', ...overrides });

export function defineChangeTests(backend) {
  describe('the latest updatedAt wins:', () => {
    test('an older upsert is superseded', async () => {
      const { owner, partner } = await createCouple(backend);
      const event = buildSharedEvent({ title: 'Newer' });
      await pushChanges(partner, buildUpsert('event', event));

      const outcomes = await pushChanges(
        owner,
        buildUpsert('event', { ...event, title: 'Older' }, -HOUR_MS),
      );

      expect(outcomes).toEqual(['superseded']);
      expect(await pullTitles(owner)).toEqual(['Newer']);
    });

    test('an equal one is applied', async () => {
      const owner = await createOwner(backend);
      const change = buildUpsert('event', buildSharedEvent(), -HOUR_MS);

      expect(await pushChanges(owner, change, { ...change, id: createId() })).toEqual([
        'applied',
        'applied',
      ]);
    });

    test('an upsert older than a tombstone is superseded', async () => {
      const owner = await createOwner(backend);
      const event = buildSharedEvent();
      await pushChanges(
        owner,
        buildUpsert('event', event, -2 * HOUR_MS),
        buildDelete('event', event),
      );

      expect(await pushChanges(owner, buildUpsert('event', event, -HOUR_MS))).toEqual([
        'superseded',
      ]);
    });

    test('a future one is clamped to the cursor', async () => {
      const owner = await createOwner(backend);
      await pushChanges(owner, buildUpsert('event', buildSharedEvent(), HOUR_MS));

      const { cursor, events } = await owner.api.pullRows();

      expect(Date.parse(events[0].updatedAt)).toBeLessThanOrEqual(Date.parse(cursor));
    });
  });

  test('a repeated change id is applied and writes nothing', async () => {
    const owner = await createOwner(backend);
    const event = buildSharedEvent();
    const change = buildUpsert('event', event, HOUR_MS);
    await pushChanges(owner, change, buildDelete('event', event, HOUR_MS));

    expect(await pushChanges(owner, change)).toEqual(['applied']);
    expect(await pullTitles(owner)).toEqual([]);
  });

  test('deleting an unknown id is applied', async () => {
    const owner = await createOwner(backend);

    expect(await pushChanges(owner, buildDelete('event', buildEvent()))).toEqual(['applied']);
  });

  test('an invalid change does not block the others', async () => {
    const owner = await createOwner(backend);
    const changes = ['First', '', 'Third'].map((title) =>
      buildUpsert('event', buildSharedEvent({ title })),
    );

    expect(await pushChanges(owner, ...changes)).toEqual(['applied', 'invalid', 'applied']);
  });

  test('a batch of 501 changes is refused', async () => {
    const owner = await createOwner(backend);
    const changes = Array.from({ length: 501 }, () => buildDelete('event', buildEvent()));

    await expect(pushChanges(owner, ...changes)).rejects.toMatchObject({ status: 400 });
  });

  describe('a change is rejected', () => {
    test('without a household', async () => {
      const newcomer = await signIn(backend);

      expect(await pushChanges(newcomer, buildUpsert('event', buildSharedEvent()))).toEqual([
        'no_household',
      ]);
    });

    test("for the partner's row", async () => {
      const { owner, partner } = await createCouple(backend);
      const event = buildEvent({ ownerId: partner.id });
      await pushChanges(partner, buildUpsert('event', event));

      expect(await pushChanges(owner, buildDelete('event', event))).toEqual(['forbidden']);
    });

    test("for another household's row", async () => {
      const [owner, outsider] = [await createOwner(backend), await createOwner(backend)];
      const event = buildSharedEvent();
      await pushChanges(owner, buildUpsert('event', event));

      expect(await pushChanges(outsider, buildUpsert('event', event))).toEqual(['forbidden']);
    });

    test('for an assignment whose id is not derived from its date', async () => {
      const owner = await createOwner(backend);
      const assignment = buildAssignment({ userId: owner.id, id: createId() });

      expect(await pushChanges(owner, buildUpsert('assignment', assignment))).toEqual(['invalid']);
    });
  });

  describe('deleting a shift type', () => {
    async function deleteUsedShiftType() {
      const owner = await createOwner(backend);
      const shiftType = buildShiftType({ ownerId: owner.id });
      const assignment = buildShift(shiftType, '2027-03-03');
      await pushChanges(
        owner,
        buildUpsert('shiftType', shiftType, -3 * HOUR_MS),
        buildUpsert('assignment', assignment, -3 * HOUR_MS),
        buildUpsert('pattern', buildPattern({ steps: [shiftType.id] }), -3 * HOUR_MS),
        buildDelete('shiftType', shiftType, -2 * HOUR_MS),
      );
      return { owner, assignment };
    }

    test('clears its assignments and pattern steps', async () => {
      const { owner } = await deleteUsedShiftType();

      expect(await owner.api.pullRows()).toMatchObject({
        assignments: [],
        patterns: [{ steps: [null] }],
      });
    });

    test('rejects later references to it', async () => {
      const { owner, assignment } = await deleteUsedShiftType();

      expect(await pushChanges(owner, buildUpsert('assignment', assignment))).toEqual([
        'unknown_reference',
      ]);
    });

    test('does not supersede the offline edits that followed it', async () => {
      const { owner, assignment } = await deleteUsedShiftType();
      const change = buildUpsert('assignment', { ...assignment, shiftTypeId: null }, -HOUR_MS);

      expect(await pushChanges(owner, change)).toEqual(['applied']);
    });
  });

  test('an unknown patternId is stored as null', async () => {
    const owner = await createOwner(backend);

    await pushChanges(
      owner,
      buildUpsert('assignment', buildAssignment({ userId: owner.id, patternId: createId() })),
    );

    expect((await owner.api.pullRows()).assignments).toMatchObject([{ patternId: null }]);
  });

  test.each([
    ['later', 0],
    ['earlier', -2 * HOUR_MS],
  ])(
    "baseExcludedDates keeps both members' dates when the second edit is %s",
    async (_, offsetMs) => {
      const { owner, partner } = await createCouple(backend);
      const careNeed = buildCareNeed();
      const buildExclusion = (date, offset) => ({
        ...buildUpsert('careNeed', { ...careNeed, excludedDates: [date] }, offset),
        baseExcludedDates: [],
      });
      await pushChanges(
        owner,
        buildUpsert('careNeed', careNeed, -3 * HOUR_MS),
        buildExclusion('2027-03-03', -HOUR_MS),
      );

      await pushChanges(partner, buildExclusion('2027-03-04', offsetMs));

      expect((await owner.api.pullRows()).careNeeds[0].excludedDates).toEqual([
        '2027-03-03',
        '2027-03-04',
      ]);
    },
  );
}
