import { createI18n } from '@/lib/i18n';

import { listCountryOptions } from '../countries';
import { searchOptions } from '../search';
import { listTimeZoneOptions } from '../timeZones';

test.each([
  ['MADRID', 'Europe/Madrid'],
  ['canarias', 'Atlantic/Canary'],
  ['london', 'Europe/London'],
  ['  são paulo ', 'America/Sao_Paulo'],
  ['newyork', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['calcutta', 'Asia/Kolkata'],
  ['spain barcelona', 'Europe/Madrid'],
  ['utc', 'UTC'],
])('in Spanish, the query "%s" finds the time zone %s first', (query, expected) => {
  const options = listTimeZoneOptions(createI18n('es').t, 'es');

  expect(searchOptions(options, query)[0].value).toBe(expected);
});

test.each([
  ['espana', 'ES'],
  ['spain', 'ES'],
  ['MÉXICO', 'MX'],
])('in Spanish, the query "%s" finds the country %s first', (query, expected) => {
  expect(searchOptions(listCountryOptions('es'), query)[0].value).toBe(expected);
});

test('a label that starts with the query comes before one that contains it', () => {
  const labels = searchOptions(listCountryOptions('en'), 'india').map(({ label }) => label);

  expect(labels).toEqual(['India', 'British Indian Ocean Territory']);
});

test('an empty query keeps every option', () => {
  const options = listCountryOptions('en');

  expect(searchOptions(options, ' ')).toEqual(options);
});

test('a query is text, not a regular expression', () => {
  expect(searchOptions(listCountryOptions('en'), '[a-z]*')).toEqual([]);
});

test('an accented initial sorts with its letter', () => {
  const labels = listCountryOptions('en').map(({ label }) => label);

  expect(labels.slice(0, 3)).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
});
