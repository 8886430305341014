import { compareStrings } from '@/lib/domain/collections';
import { memoizeByIdentity } from '@/lib/domain/memoize';

export interface SearchOption<Value = string> {
  value: Value;
  label: string;
  description?: string;
  /** Further text that a query can match. It is not shown. */
  keywords?: readonly string[];
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s_/.,'’()-]/g;

function toSearchKey(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').replace(SEPARATORS, '').toLowerCase();
}

const getSearchKeys = memoizeByIdentity(
  ({ label, description = '', keywords = [] }: SearchOption<unknown>) => ({
    labelKey: toSearchKey(label),
    allKeys: [label, description, ...keywords].map(toSearchKey),
  }),
);

export function sortByLabel(options: readonly SearchOption[]): SearchOption[] {
  return [...options].sort((left, right) =>
    compareStrings(getSearchKeys(left).labelKey, getSearchKeys(right).labelKey),
  );
}

/** Moves the options that satisfy `predicate` to the front, keeping their order. */
export function moveToFront<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Item[] {
  return [...items.filter(predicate), ...items.filter((item) => !predicate(item))];
}

/**
 * Returns the options that contain every word of `query`, ignoring case, accents and separators.
 * Those whose label starts with `query` come first.
 */
export function searchOptions<Value>(
  options: readonly SearchOption<Value>[],
  query: string,
): SearchOption<Value>[] {
  const words = query.split(/\s+/).map(toSearchKey);
  const matches = options.filter((option) =>
    words.every((word) => getSearchKeys(option).allKeys.some((key) => key.includes(word))),
  );
  return moveToFront(matches, (option) =>
    getSearchKeys(option).labelKey.startsWith(words.join('')),
  );
}
