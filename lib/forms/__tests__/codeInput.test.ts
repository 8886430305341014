import { INVITE_CODE_FORMAT, parseCodeInput, SIGN_IN_CODE_FORMAT } from '../codeInput';

test.each(['123456', '123 456', '123-456', ' 123456\n'])(
  '%j is the sign-in code 123456',
  (text) => {
    expect(parseCodeInput(text, '', SIGN_IN_CODE_FORMAT)).toBe('123456');
  },
);

test.each(['k7m2qx', 'K7M 2QX', ' k7m-2qx ', 'Open Twoshift and enter this code: K7M2QX'])(
  '%j is the invite code K7M2QX',
  (text) => {
    expect(parseCodeInput(text, '', INVITE_CODE_FORMAT)).toBe('K7M2QX');
  },
);

test('a whole code pasted after other characters replaces them', () => {
  expect(parseCodeInput('99123456', '99', SIGN_IN_CODE_FORMAT)).toBe('123456');
});

test('a character typed after a whole code is ignored', () => {
  expect(parseCodeInput('1234567', '123456', SIGN_IN_CODE_FORMAT)).toBe('123456');
});

test.each([
  ['Your code is:\n\n482913\n\nEnter it within 10 minutes.', SIGN_IN_CODE_FORMAT, '482913'],
  ['Please enter the invite code K7M2QX within 7 days.', INVITE_CODE_FORMAT, 'K7M2QX'],
])('the code is found in the pasted message %j', (message, format, expected) => {
  expect(parseCodeInput(message, '', format)).toBe(expected);
});
