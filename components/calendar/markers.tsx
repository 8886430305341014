/** The small symbols of a date. The enclosing control carries the label. */
import Star from 'lucide-react-native/icons/star';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

export const MARKER_SIZE = 8;

export function HolidayMarker({ size = MARKER_SIZE }: { size?: number }): ReactElement {
  const colour = usePalette().textAccent;
  return <Star size={size} color={colour} fill={colour} />;
}

export function ConflictMarker({ size = MARKER_SIZE }: { size?: number }): ReactElement {
  const colour = usePalette().tints.danger.foreground;
  return <Triangle size={size} color={colour} fill={colour} />;
}

export function EventMarker({ colour }: { colour: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: colour }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 5, height: 5, borderRadius: RADIUS.round },
});
