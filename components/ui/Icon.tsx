import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TintKey } from '@/constants/colours';
import { RADIUS } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  colour?: string;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  colour,
  size = 20,
  strokeWidth = 1.75,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={colour ?? palette.primary} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconDiscProps {
  icon: LucideIcon;
  tint: TintKey;
  size?: number;
}

export function IconDisc({ icon, tint, size = 36 }: IconDiscProps): ReactElement {
  const { foreground, fill } = usePalette().tints[tint];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon icon={icon} colour={foreground} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
