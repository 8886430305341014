import { createI18n } from '@/lib/i18n';

import { createTextSchema } from '../textSchema';

const { t } = createI18n('en');
const schema = createTextSchema(t, { maxLength: 3, requiredMessage: 'Required' });

test('surrounding spaces are dropped', () => {
  expect(schema.parse('  LD ')).toBe('LD');
});

test('a pasted line break becomes a space', () => {
  expect(schema.parse('L \r\nD')).toBe('L D');
});

test('a multiline text keeps its line breaks', () => {
  expect(createTextSchema(t, { maxLength: 3, isMultiline: true }).parse('L\nD')).toBe('L\nD');
});

test('a text of spaces is missing', () => {
  expect(schema.safeParse('  ').error.issues[0].message).toBe('Required');
});

test('the length counts code points', () => {
  expect(schema.parse('🌙🌙🌙')).toBe('🌙🌙🌙');
});

test('an overlong text names the limit', () => {
  expect(schema.safeParse('LONG').error.issues[0].message).toBe('Use 3 characters or fewer');
});
