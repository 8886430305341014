import {
  ANA,
  buildCareNeed,
  buildEvent,
  buildPattern,
  buildShift,
  buildShiftType,
  LUIS,
} from '@/dev/factories';
import { restartTestPhone, startTestPhone, waitUntilIdle } from '@/dev/stand-ins/testPhone';
import { excludeDate } from '@/lib/domain/commands/care';
import { acknowledgeConflict, reopenConflict } from '@/lib/domain/commands/conflicts';
import { applyPattern } from '@/lib/domain/commands/patterns';
import { listUpcomingConflicts } from '@/lib/domain/queries/conflicts';
import { invertEdits } from '@/lib/domain/undo';

import {
  commitAndSync,
  getSession,
  getSyncStatus,
  listTitles,
  listToasts,
  setConnected,
  startOfflinePhone,
  startPartnerPhone,
  buildUpsert,
} from './helpers';

describe('an edit', () => {
  test('is shown at once while offline', async () => {
    const phone = await startOfflinePhone();

    await phone.services.commitEdits([buildUpsert('event', buildEvent())]);

    expect(listTitles(phone.getView())).toEqual(['Dentist']);
    expect(getSyncStatus(phone)).toMatchObject({ isOffline: true, unsentChangeCount: 1 });
  });

  test('made offline reaches the partner after reconnecting', async () => {
    const phone = await startOfflinePhone();
    const partnerPhone = await startPartnerPhone(phone);
    await commitAndSync(phone, buildUpsert('event', buildEvent()));

    await setConnected(phone, true);

    expect(listTitles(partnerPhone.getView())).toEqual(['Dentist']);
    expect(getSyncStatus(phone)).toMatchObject({ isOffline: false, unsentChangeCount: 0 });
  });

  test('of the profile updates the session and the member list while offline', async () => {
    const phone = await startOfflinePhone();

    await commitAndSync(
      phone,
      buildUpsert('profile', { ...phone.getView().user, displayName: 'Anita' }),
    );

    expect(getSession(phone).user.displayName).toBe('Anita');
    expect(phone.getView().members).toEqual([{ ...ANA, displayName: 'Anita' }, LUIS]);
  });

  test("of the household's zone reaches the partner", async () => {
    const phone = await startTestPhone();
    const partnerPhone = await startPartnerPhone(phone);

    await commitAndSync(
      phone,
      buildUpsert('household', { ...phone.getView().household, timeZone: 'UTC' }),
    );

    expect(partnerPhone.getView().household.timeZone).toBe('UTC');
  });
});

describe('commits that do not wait for each other', () => {
  test('apply in order', async () => {
    const phone = await startTestPhone();
    const event = buildEvent();

    for (const title of ['First', 'Second', 'Third']) {
      phone.services.commitEdits([buildUpsert('event', { ...event, title })]);
    }
    await waitUntilIdle();

    expect(listTitles(phone.server.getView(ANA.id))).toEqual(['Third']);
    expect(listToasts(phone)).toEqual([]);
  });

  test('each build on the view that the previous one left', async () => {
    const phone = await startTestPhone();
    const updateProfile = (fields) =>
      phone.services.commitEdits(({ user }) => [buildUpsert('profile', { ...user, ...fields })]);

    await Promise.all([updateProfile({ colour: 'teal' }), updateProfile({ country: 'GB' })]);

    expect(phone.getView().user).toMatchObject({ colour: 'teal', country: 'GB' });
  });
});

describe('a failed storage write', () => {
  test('rejects the commit, tells the user and leaves the view unchanged', async () => {
    const phone = await startTestPhone();
    const viewBefore = phone.getView();
    phone.adapters.storage.failWrites();

    const result = phone.services.commitEdits([buildUpsert('event', buildEvent())]);

    await expect(result).rejects.toMatchObject({ name: 'StorageWriteError' });
    expect(phone.getView()).toBe(viewBefore);
    expect(listToasts(phone)).toEqual([
      "Couldn't save on this phone. Free up some storage and try again.",
    ]);
  });

  test('that stored part of a commit leaves none of it', async () => {
    const phone = await startOfflinePhone();
    const { multiSet } = phone.adapters.storage;
    jest.spyOn(phone.adapters.storage, 'multiSet').mockImplementationOnce(async (entries) => {
      await multiSet(entries.slice(0, 1));
      throw new Error('database or disk is full');
    });

    await commitAndSync(
      phone,
      buildUpsert('event', buildEvent()),
      buildUpsert('event', buildEvent()),
    ).catch(() => undefined);

    expect(listTitles((await restartTestPhone(phone)).getView())).toEqual([]);
  });

  test('does not block the next commit', async () => {
    const phone = await startOfflinePhone();
    phone.adapters.storage.failWrites();
    await commitAndSync(phone, buildUpsert('event', buildEvent({ title: 'Failed' }))).catch(
      () => undefined,
    );
    phone.adapters.storage.allowWrites();

    await commitAndSync(phone, buildUpsert('event', buildEvent({ title: 'Stored' })));

    expect(listTitles((await restartTestPhone(phone)).getView())).toEqual(['Stored']);
  });
});

test('two members who cancel different dates offline both keep theirs', async () => {
  const careNeed = buildCareNeed();
  const phone = await startOfflinePhone({ rows: { careNeeds: [careNeed] } });
  await commitAndSync(phone, ...excludeDate(careNeed, '2027-03-03'));
  phone.server.commitEdits(LUIS.id, excludeDate(careNeed, '2027-03-04'));

  await setConnected(phone, true);

  expect(phone.getView().careNeeds.get(careNeed.id).excludedDates).toEqual([
    '2027-03-03',
    '2027-03-04',
  ]);
});

describe('an acknowledgement', () => {
  const shiftType = buildShiftType();
  const rows = {
    shiftTypes: [shiftType],
    assignments: [buildShift(shiftType, '2027-03-03')],
    events: [buildEvent()],
  };
  const getConflict = (phone) => listUpcomingConflicts(phone.getView(), '2027-03-01')[0];

  test('reaches the partner', async () => {
    const phone = await startTestPhone({ rows });
    const partnerPhone = await startPartnerPhone(phone);

    await commitAndSync(phone, ...acknowledgeConflict(phone.getView(), getConflict(phone)));

    expect(getConflict(partnerPhone).isAcknowledged).toBe(true);
  });

  test('is undone on both phones', async () => {
    const phone = await startTestPhone({ rows });
    const partnerPhone = await startPartnerPhone(phone);
    await commitAndSync(phone, ...acknowledgeConflict(phone.getView(), getConflict(phone)));

    await commitAndSync(phone, ...reopenConflict(phone.getView(), getConflict(phone)));

    expect([phone, partnerPhone].map((each) => getConflict(each).isAcknowledged)).toEqual([
      false,
      false,
    ]);
  });
});

test('undoing a pattern restores the exact earlier assignments on both phones', async () => {
  const [morning, night] = [buildShiftType(), buildShiftType({ name: 'Night', code: 'N' })];
  const assignments = [
    buildShift(morning, '2027-03-02', { startOverride: '09:00', endOverride: '13:00' }),
    buildShift(morning, '2027-03-04', { source: 'pattern' }),
    buildShift(morning, '2027-03-05', { shiftTypeId: null }),
  ];
  const phone = await startTestPhone({ rows: { shiftTypes: [morning, night], assignments } });
  const partnerPhone = await startPartnerPhone(phone);
  const viewBefore = phone.getView();
  const edits = applyPattern(viewBefore, {
    pattern: buildPattern({ steps: [night.id, null] }),
    range: { from: '2027-03-01', to: '2027-03-31' },
    keepManualEdits: false,
  });
  await commitAndSync(phone, ...edits);

  await commitAndSync(phone, ...invertEdits(viewBefore, edits));

  const expectedAssignments = new Map(
    assignments.map((row) => [row.id, { ...row, updatedAt: expect.any(String) }]),
  );
  expect(phone.getView().assignments).toEqual(expectedAssignments);
  expect(partnerPhone.getView().assignments).toEqual(expectedAssignments);
});
