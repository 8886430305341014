import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface TitleBarProps {
  title: string;
  /** The handwritten line under the title. It never holds a time or a shift code. */
  tagline?: string;
  /** A back or close button, which also makes the title smaller. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function TitleBar({ title, tagline, leading, actions }: TitleBarProps): ReactElement {
  return (
    <Row style={styles.bar}>
      {leading}
      <Column fills>
        <Text
          role="heading"
          variant={leading ? 'sheetTitle' : 'screenTitle'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {tagline !== undefined && (
          <Text variant="script" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {tagline}
          </Text>
        )}
      </Column>
      {actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}

interface SectionTitleProps {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <Row style={styles.section}>
      <Text role="heading" variant="cardTitle" style={styles.sectionText}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE },
  section: { marginTop: SPACING.xs },
  sectionText: { flex: 1 },
});
