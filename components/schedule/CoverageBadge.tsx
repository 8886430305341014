import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/contexts/ThemeContext';

interface CoverageBadgeProps {
  coverage: 'covered' | 'provisional' | 'uncovered' | 'none';
  size?: number;
}

/** The three badges differ in shape as well as colour. The enclosing control carries the label. */
export function CoverageBadge({ coverage, size = 15 }: CoverageBadgeProps): ReactElement | null {
  const { tints, surface } = usePalette();
  if (coverage === 'none') return null;

  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 16 16"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {coverage === 'covered' && (
        <>
          <Circle cx={8} cy={8} r={8} fill={tints.success.fill} />
          <Path d="M4.6 8.2l2.3 2.3 4.5-4.8" stroke={tints.success.foreground} strokeWidth={1.7} />
        </>
      )}
      {coverage === 'provisional' && (
        <Circle cx={8} cy={8} r={6.2} stroke={tints.success.foreground} strokeWidth={1.5} />
      )}
      {coverage === 'uncovered' && (
        <>
          <Circle cx={8} cy={8} r={8} fill={tints.danger.foreground} />
          <Path d="M8 4.2v4.4M8 11.6v.1" stroke={surface} strokeWidth={2} />
        </>
      )}
    </Svg>
  );
}
