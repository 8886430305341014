import { screen } from '@testing-library/react-native';

import { ANA, buildHousehold } from '@/dev/factories';
import { pressControl, renderApp } from '@/dev/screen-tests/renderApp';

const INVITE_CODE = 'K7M2QX';

function renderInvite(inviteExpiresAt = '2027-03-08T08:00:00Z') {
  const household = buildHousehold({
    memberIds: [ANA.id],
    inviteCode: INVITE_CODE,
    inviteExpiresAt,
  });
  return renderApp('/invite', { rows: { members: [ANA], household } });
}

test('Copy puts the code on the clipboard', async () => {
  const { adapters } = await renderInvite();

  await pressControl('Copy');

  expect(adapters.copiedTexts).toEqual([INVITE_CODE]);
});

test('Share sends a message that ends with the code', async () => {
  const { adapters } = await renderInvite();

  await pressControl('Share');

  expect(adapters.sharedTexts).toEqual([expect.stringMatching(/ K7M2QX$/)]);
});

test("the expiry is shown in the viewer's time zone", async () => {
  await renderInvite('2027-03-07T23:30:00Z');

  expect(screen.getByText('Works until Mon 8 March, 00:30')).toBeOnTheScreen();
});

test('an expired code cannot be shared', async () => {
  await renderInvite('2027-02-01T00:00:00Z');

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('an expired code is replaced without a question', async () => {
  const phone = await renderInvite('2027-02-01T00:00:00Z');

  await pressControl('Get a new code');

  expect(phone.getView().household.inviteCode).not.toBe(INVITE_CODE);
});

test('a valid code is replaced after a confirmation', async () => {
  const phone = await renderInvite();
  await pressControl('Get a new code');

  await pressControl('Replace code');

  expect(phone.getView().household.inviteCode).not.toBe(INVITE_CODE);
});

test('a full household is told that the partner has joined', async () => {
  await renderApp('/invite');

  expect(screen.getByRole('heading', { name: 'Luis is here' })).toBeOnTheScreen();
});
