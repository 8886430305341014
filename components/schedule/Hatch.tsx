import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const TILE_SIZE = 9;
/** One diagonal, and the corners of its neighbours that reach into the tile. */
const STRIPES = 'M0 9L9 0M-2 2L2 -2M7 11L11 7';

/** Fills its parent with the stripes of travel and sleep. The parent clips its own corners. */
export function Hatch({ colour }: { colour: string }): ReactElement {
  const patternId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={STRIPES} stroke={colour} strokeWidth={3.4} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
