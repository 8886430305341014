import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Text, useTabBarClearance } from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useNow';
import { useOpenDay } from '@/hooks/useOpenDay';
import { groupBy } from '@/lib/domain/collections';
import { addDays } from '@/lib/domain/dates';
import type { Conflict } from '@/lib/domain/queries/conflicts';
import type { LocalDate } from '@/lib/domain/rows';
import { toLocalDate, toLocalTime } from '@/lib/domain/zones';

import { ConflictCard } from './ConflictCard';

interface ConflictListProps {
  conflicts: readonly Conflict[];
  header: ReactElement | null;
  emptyState: ReactElement;
  onAddCover: (conflict: Conflict) => void;
}

/** Groups `conflicts` by date, and renders only the cards near the viewport. */
export function ConflictList({
  conflicts,
  header,
  emptyState,
  onAddCover,
}: ConflictListProps): ReactElement {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { timeZone } = useHouseholdView().user;
  const paddingBottom = useTabBarClearance();

  const sections = useMemo(() => {
    const conflictsByDate = groupBy(conflicts, ({ date }) => date);
    return Array.from(conflictsByDate, ([date, data]) => ({ key: date, data }));
  }, [conflicts]);

  const showConflict = useCallback(
    ({ start }: Conflict) => openDay(toLocalDate(start, timeZone), toLocalTime(start, timeZone)),
    [openDay, timeZone],
  );

  function formatHeading(date: LocalDate): string {
    if (date === today) return `${t('common.today')} · ${formatDate(date)}`;
    if (date === addDays(today, 1)) return `${t('common.tomorrow')} · ${formatDate(date)}`;
    return formatDate(date);
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ fingerprint }) => fingerprint}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="label" style={styles.heading}>
          {formatHeading(section.key)}
        </Text>
      )}
      renderItem={({ item }) => (
        <ConflictCard conflict={item} onPress={showConflict} onAddCover={onAddCover} />
      )}
      ItemSeparatorComponent={Separator}
      SectionSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={10}
      windowSize={3}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

// A `gap` on the content container would be missing from the list's offset calculations.
function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  heading: { paddingTop: 6 },
  separator: { height: SPACING.sm },
});
