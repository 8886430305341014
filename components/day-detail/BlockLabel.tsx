import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

const LINE_HEIGHT = 15;
const TOP_MARGIN = 2;

interface BlockLabelProps {
  title: string;
  details: string[];
  colour: string;
  availableHeight: number;
}

/** Shows as many whole lines as fit in `availableHeight`, starting with the title. */
export function BlockLabel({
  title,
  details,
  colour,
  availableHeight,
}: BlockLabelProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const lineHeight = LINE_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE);
  const lineCount = Math.floor((availableHeight - TOP_MARGIN) / lineHeight);
  if (lineCount < 1) return null;

  const textProps = { colour, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View aria-hidden style={[styles.label, { maxHeight: lineCount * lineHeight }]}>
      <Text {...textProps} variant="secondaryStrong" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {details.map((detail) => (
        <Text {...textProps} key={detail} variant="caption" style={styles.detail}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    paddingLeft: 5,
    paddingRight: 1,
    marginTop: TOP_MARGIN,
    overflow: 'hidden',
  },
  title: { maxWidth: '100%', fontSize: 12, lineHeight: LINE_HEIGHT },
  detail: { maxWidth: '100%', lineHeight: LINE_HEIGHT },
});
