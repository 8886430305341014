import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

const LINE_HEIGHT = 15;
const VERTICAL_PADDING = 2;

interface BlockLabelProps {
  title: string;
  details: string[];
  colour: string;
  blockHeight: number;
}

/** Shows as many whole lines as the block has room for, starting with the title. */
export function BlockLabel({
  title,
  details,
  colour,
  blockHeight,
}: BlockLabelProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const lineHeight = LINE_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE);
  const lineCount = Math.floor((blockHeight - VERTICAL_PADDING) / lineHeight);
  if (lineCount < 1) return null;

  const shownDetails = details.slice(0, lineCount - 1);
  const textProps = { colour, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View aria-hidden style={styles.label}>
      <Text {...textProps} variant="secondaryStrong" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {shownDetails.map((detail) => (
        <Text
          {...textProps}
          key={detail}
          variant="caption"
          numberOfLines={Math.floor((lineCount - 1) / shownDetails.length)}
          style={styles.detail}
        >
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
    paddingTop: VERTICAL_PADDING,
  },
  title: { maxWidth: '100%', fontSize: 12, lineHeight: LINE_HEIGHT },
  detail: { maxWidth: '100%', lineHeight: LINE_HEIGHT },
});
