import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/spacing';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap, fills, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View {...viewProps} style={[gap && { gap: SPACING[gap] }, fills && styles.fill, style]} />
  );
}

export function Row({
  gap = 'sm',
  wraps,
  style,
  ...stackProps
}: StackProps & { wraps?: boolean }): ReactElement {
  return <Column {...stackProps} gap={gap} style={[styles.row, wraps && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
