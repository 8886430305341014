import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** An upper bound on the mean width of the serif's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.51;

interface FittedFontSize {
  fontSize: number;
  /** The `onLayout` of the view whose width `text` may take. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the largest font size, up to `maxFontSize`, at which the serif `text` fits one line. */
export function useFittedFontSize(text: string, maxFontSize: number): FittedFontSize {
  const [width, setWidth] = useState(Infinity);
  return {
    fontSize: Math.min(maxFontSize, width / (text.length * CHARACTER_WIDTH_RATIO)),
    // A hidden screen reports a width of 0.
    handleLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity),
  };
}
