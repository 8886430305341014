import { buildCareNeed, buildEvent, buildShiftType } from '@/dev/factories';

import {
  buildUpsert,
  createCouple,
  createOwner,
  PROFILE,
  pullTitles,
  pushChanges,
  signIn,
} from './members';

export function defineHouseholdTests(backend) {
  test('repeating a create returns the same household', async () => {
    const owner = await createOwner(backend);

    expect((await owner.api.createHousehold(PROFILE)).id).toBe(owner.household.id);
  });

  describe('joining', () => {
    test('ignores case, spaces and hyphens in the code', async () => {
      const [owner, newcomer] = [await createOwner(backend), await signIn(backend)];
      const code = owner.household.inviteCode.toLowerCase();

      const household = await newcomer.api.joinHousehold(
        ` ${code.slice(0, 3)}-${code.slice(3)}`,
        PROFILE,
      );

      expect(household.memberIds).toEqual([owner.id, newcomer.id]);
    });

    test('again returns the same household', async () => {
      const { owner, partner } = await createCouple(backend);

      const household = await partner.api.joinHousehold(owner.household.inviteCode, PROFILE);

      expect(household.id).toBe(owner.household.id);
    });

    test('with a code that was renewed is not_found', async () => {
      const [owner, newcomer] = [await createOwner(backend), await signIn(backend)];
      await owner.api.renewInviteCode();

      const result = newcomer.api.joinHousehold(owner.household.inviteCode, PROFILE);

      await expect(result).rejects.toMatchObject({ status: 404, code: 'not_found' });
    });

    test('as a third member is full', async () => {
      const [{ owner }, newcomer] = [await createCouple(backend), await signIn(backend)];

      const result = newcomer.api.joinHousehold(owner.household.inviteCode, PROFILE);

      await expect(result).rejects.toMatchObject({ status: 409, code: 'full' });
    });

    test('while sharing a household is already_member', async () => {
      const [{ partner }, other] = [await createCouple(backend), await createOwner(backend)];

      const result = partner.api.joinHousehold(other.household.inviteCode, PROFILE);

      await expect(result).rejects.toMatchObject({ status: 409, code: 'already_member' });
    });

    test('as a sole member brings the shared rows along', async () => {
      const [owner, joiner] = [await createOwner(backend), await createOwner(backend)];
      await pushChanges(joiner, buildUpsert('careNeed', buildCareNeed()));

      await joiner.api.joinHousehold(owner.household.inviteCode, PROFILE);

      expect((await owner.api.pullRows()).careNeeds).toMatchObject([
        { householdId: owner.household.id },
      ]);
    });
  });

  describe('leaving', () => {
    test("makes the partner's next pull a snapshot", async () => {
      const { owner, partner } = await createCouple(backend);
      const { cursor } = await owner.api.pullRows();

      await partner.api.leaveHousehold();

      expect(await owner.api.pullRows(cursor)).toMatchObject({
        isSnapshot: true,
        members: [{ id: owner.id }],
      });
    });

    test("takes the member's own events and leaves the shared ones", async () => {
      const { owner, partner } = await createCouple(backend);
      await pushChanges(
        partner,
        buildUpsert('event', buildEvent({ title: 'Own', ownerId: partner.id })),
        buildUpsert('event', buildEvent({ title: 'Shared', ownerId: 'shared' })),
      );

      await partner.api.leaveHousehold();

      expect(await pullTitles(owner)).toEqual(['Shared']);
    });

    test.each([
      ['me', 'none'],
      ['partner', 'me'],
      ['both', 'me'],
      ['either', 'either'],
    ])(
      'turns their shared event that required %s into one that requires %s',
      async (requires, expected) => {
        const { owner, partner } = await createCouple(backend);
        await pushChanges(
          partner,
          buildUpsert('event', buildEvent({ ownerId: 'shared', requires })),
        );

        await partner.api.leaveHousehold();

        expect((await owner.api.pullRows()).events).toMatchObject([
          { createdBy: owner.id, requires: expected },
        ]);
      },
    );

    test("keeps the member's own rows for their next household", async () => {
      const { partner } = await createCouple(backend);
      await pushChanges(partner, buildUpsert('shiftType', buildShiftType()));
      await partner.api.leaveHousehold();

      await partner.api.createHousehold(PROFILE);

      expect((await partner.api.pullRows()).shiftTypes).toHaveLength(1);
    });
  });

  test("deleting an account removes its rows from the partner's pull", async () => {
    const { owner, partner } = await createCouple(backend);
    await pushChanges(partner, buildUpsert('event', buildEvent({ ownerId: partner.id })));

    await partner.api.deleteAccount();

    expect(await pullTitles(owner)).toEqual([]);
  });
}
