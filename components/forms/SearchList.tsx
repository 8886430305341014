import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Divider,
  IllustratedMessage,
  OptionRow,
  SearchField,
} from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/spacing';
import { moveToFront, type SearchOption, searchOptions } from '@/lib/locations/search';

interface SearchListProps<Value> {
  searchLabel: string;
  options: readonly SearchOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** A long single-choice list under a search field. The initial value is listed first. */
export function SearchList<Value extends string | null>({
  searchLabel,
  options,
  value,
  onChange,
  error,
}: SearchListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [initialValue] = useState(value);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () =>
      searchOptions(
        moveToFront(options, (option) => option.value === initialValue),
        deferredQuery,
      ),
    [options, initialValue, deferredQuery],
  );

  function selectValue(selectedValue: Value): void {
    Keyboard.dismiss();
    onChange(selectedValue);
  }

  return (
    <Column fills gap="md" style={styles.container}>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} error={error} />
      {matches.length > 0 ? (
        <Card style={styles.card}>
          <FlatList
            // A new query starts at the top of its results.
            key={deferredQuery}
            data={matches}
            extraData={value}
            keyExtractor={(option) => String(option.value)}
            initialNumToRender={14}
            windowSize={5}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.rows}
            renderItem={({ item }) => (
              <OptionRow
                title={item.label}
                subtitle={item.description}
                isSelected={item.value === value}
                onPress={() => selectValue(item.value)}
              />
            )}
          />
        </Card>
      ) : (
        <Column>
          <IllustratedMessage icon={SearchX} tint="neutral" title={t('settings.search.noMatch')}>
            <Button
              variant="secondary"
              label={t('settings.search.clear')}
              onPress={() => setQuery('')}
            />
          </IllustratedMessage>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  card: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  rows: { paddingHorizontal: SPACING.lg },
});
