import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/schedule/MemberAvatar';
import { Icon, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { usePalette } from '@/contexts/ThemeContext';
import type { MemberColumn } from '@/lib/domain/queries/timeline';

import { COLUMN_GAP } from './timelineGeometry';

interface ColumnHeadersProps {
  columns: readonly MemberColumn[];
  onEditShift: () => void;
}

/** Each member's shift for the day. The viewer's is the control that changes it. */
export function ColumnHeaders({ columns, onEditShift }: ColumnHeadersProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useHouseholdView();
  const palette = usePalette();

  function getShiftName({ member, chip }: MemberColumn): string {
    if (chip === null) return t(member.id === user.id ? 'day.shift.add' : 'day.shift.notEntered');
    return chip === 'off' ? t('day.shift.off') : chip.name;
  }

  return (
    <View style={styles.headers}>
      {columns.map((column) => {
        const { member, chip } = column;
        const shift = getShiftName(column);
        const isViewer = member.id === user.id;
        const content = (
          <>
            <MemberAvatar member={member} />
            <Text
              variant="secondaryStrong"
              tone={chip === null && !isViewer ? 'secondary' : 'primary'}
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.name}
            >
              {shift}
            </Text>
          </>
        );
        return (
          <View key={member.id} style={styles.column}>
            {isViewer ? (
              <Touchable
                label={`${t('day.shift.title')}, ${shift}`}
                onPress={onEditShift}
                style={[
                  styles.header,
                  styles.control,
                  { backgroundColor: palette.controlFill, borderColor: palette.outline },
                ]}
              >
                {content}
                <Icon icon={ChevronDown} size={16} />
              </Touchable>
            ) : (
              <View
                accessible
                role="img"
                aria-label={`${member.displayName}, ${shift}`}
                style={styles.header}
              >
                {content}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  headers: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1 },
  header: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 6,
  },
  control: { paddingRight: SPACING.xs, borderWidth: 1, borderRadius: RADIUS.round },
  name: { flex: 1, lineHeight: 15 },
});
