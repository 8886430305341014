import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

interface CardProps extends ViewProps {
  /** Outlines the card in red. */
  isAlert?: boolean;
}

export function Card({ isAlert = false, style, ...viewProps }: CardProps): ReactElement {
  const palette = usePalette();
  const borderColor = isAlert ? palette.tints.danger.foreground : palette.outline;
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: palette.surface, borderColor }, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().outline }]} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.rowGroup}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card },
  rowGroup: { gap: 0, paddingVertical: 0 },
  divider: { height: 1 },
});
