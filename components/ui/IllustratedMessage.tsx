import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LOGO_COLOURS, type TintKey } from '@/constants/colours';
import { SPACING } from '@/constants/spacing';
import { usePalette } from '@/contexts/ThemeContext';

import { IconDisc } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface IllustrationProps {
  icon: LucideIcon;
  tint: TintKey;
}

/** A calendar page between the sun and the moon, with `icon` on it. */
function Illustration({ icon, tint }: IllustrationProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={168} height={112} style={StyleSheet.absoluteFill}>
        <Circle cx={40} cy={42} r={24} fill={LOGO_COLOURS.sun} />
        <Circle cx={130} cy={74} r={24} fill={LOGO_COLOURS.moon} />
        <Circle cx={139} cy={66} r={2.2} fill={LOGO_COLOURS.stars} />
        <Circle cx={145} cy={78} r={1.5} fill={LOGO_COLOURS.stars} />
        <Circle cx={135} cy={86} r={1.2} fill={LOGO_COLOURS.stars} />
        <Rect
          x={42}
          y={14}
          width={84}
          height={88}
          rx={16}
          fill={palette.surface}
          stroke={palette.outline}
        />
        <Path d="M42 34h84" stroke={palette.outline} />
        <Path
          d="M66 8v13M102 8v13"
          stroke={palette.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <IconDisc icon={icon} tint={tint} size={48} />
    </View>
  );
}

interface IllustratedMessageProps extends IllustrationProps, PropsWithChildren {
  title: string;
  message?: string;
}

/** An empty or error state. `children` are its next actions. */
export function IllustratedMessage({
  icon,
  tint,
  title,
  message,
  children,
}: IllustratedMessageProps): ReactElement {
  return (
    <Column gap="sm" style={styles.container}>
      <Illustration icon={icon} tint={tint} />
      <Text role="heading" variant="cardTitle" isCentred style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="secondary" isCentred style={styles.text}>
          {message}
        </Text>
      )}
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xl,
  },
  illustration: {
    width: 168,
    height: 112,
    alignItems: 'center',
    paddingTop: 44,
    marginBottom: SPACING.sm,
  },
  text: { maxWidth: 300 },
  actions: { minWidth: 160, marginTop: SPACING.sm },
});
