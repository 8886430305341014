import { en } from '../en';
import { es } from '../es';

function listEntries(value, path = []) {
  if (typeof value === 'string') return [[path.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => listEntries(child, [...path, key]));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].filter((name) => name !== '{{count}}').sort();
}

const englishTexts = new Map(listEntries(en));
const spanishTexts = new Map(listEntries(es));

test('Spanish has exactly the keys of English', () => {
  expect([...spanishTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

test('each Spanish text has the placeholders of its English one', () => {
  const mismatchedKeys = [...spanishTexts].filter(
    ([key, text]) =>
      String(listPlaceholders(text)) !== String(listPlaceholders(englishTexts.get(key) ?? '')),
  );

  expect(mismatchedKeys).toEqual([]);
});
