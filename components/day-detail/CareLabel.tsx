import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WINDOW_APPEARANCE } from '@/components/care/windowAppearance';
import { Icon, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/contexts/ThemeContext';
import { useWordingContext } from '@/hooks/useWordingContext';
import { getWindowName } from '@/lib/domain/careWindows';
import type { Lane } from '@/lib/domain/queries/lanes';
import type { Block } from '@/lib/domain/queries/timeline';
import type { CaregiverPeriod, CarePeriod } from '@/lib/domain/rules/windows';
import { describeInterval } from '@/lib/formatting/describeTime';

import {
  getCornerRadii,
  getLaneBounds,
  getVerticalBounds,
  MIN_EVENT_HEIGHT,
} from './timelineGeometry';

export type CareBlock = Block<CarePeriod | CaregiverPeriod> & Lane;

interface CareLabelProps {
  block: CareBlock;
  hasGap: boolean;
}

/** Names a care need or a caregiver down the side of the timeline, and opens its editor. */
export function CareLabel({ block, hasGap }: CareLabelProps): ReactElement {
  const context = useWordingContext();
  const router = useRouter();
  const { tints } = usePalette();
  const { item: period } = block;
  const bounds = getVerticalBounds(block, MIN_EVENT_HEIGHT);
  const name = getWindowName(period.row);
  const { icon, tint, editorPath: pathname } = WINDOW_APPEARANCE[period.kind];
  const isCaregiver = period.kind === 'caregiverWindow';
  const careNeedTint = hasGap ? 'danger' : 'neutral';
  const { foreground, fill } = tints[isCaregiver ? tint : careNeedTint];
  const status = hasGap ? [context.t('calendar.day.uncovered')] : [];

  return (
    <Touchable
      label={[name, describeInterval(period, context), ...status].join(', ')}
      onPress={() => router.navigate({ pathname, params: { id: period.row.id } })}
      hitSlop={{ left: SPACING.sm, right: SPACING.sm }}
      style={[
        styles.label,
        bounds,
        getLaneBounds(block),
        getCornerRadii(block),
        isCaregiver && { backgroundColor: fill },
      ]}
    >
      {bounds.height > MIN_TOUCH_SIZE ? (
        <Text
          variant="caption"
          colour={foreground}
          isCentred
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.text, getRotatedWidth(bounds.height)]}
        >
          {name}
        </Text>
      ) : (
        <Icon icon={icon} colour={foreground} size={14} />
      )}
    </Touchable>
  );
}

/** The text is laid out before it is rotated, so it must be allowed to exceed its narrow parent. */
function getRotatedWidth(blockHeight: number): { width: number; maxWidth: number } {
  const width = blockHeight - SPACING.sm;
  return { width, maxWidth: width };
}

const styles = StyleSheet.create({
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  text: { fontWeight: '600', pointerEvents: 'none', transform: [{ rotate: '90deg' }] },
});
