import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { LOGO_COLOURS } from '@/constants/colours';

/** Half a sun beside half a moon. assets/logo.svg holds the same drawing for the app icon. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M47.5 1a41 41 0 0 0 0 82z" fill={LOGO_COLOURS.sun} />
        <Path d="M52.5 17a41 41 0 0 1 0 82z" fill={LOGO_COLOURS.moon} />
        <Circle cx={69} cy={50} r={3.6} fill={LOGO_COLOURS.stars} />
        <Circle cx={77} cy={66} r={2.4} fill={LOGO_COLOURS.stars} />
        <Circle cx={64} cy={76} r={1.8} fill={LOGO_COLOURS.stars} />
      </Svg>
    </View>
  );
}
