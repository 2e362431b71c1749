import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;
const MIN_REGULAR_HEIGHT = 700;

interface ScaledWindow {
  width: number;
  height: number;
  /** Two texts do not fit side by side. Only an enlarged font causes this. */
  isNarrow: boolean;
  /** Decoration must shrink for the main action to stay in view. */
  isShort: boolean;
}

/** Returns the window's size divided by the font scale, which is the room that text has. */
export function useScaledWindow(): ScaledWindow {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width: width / fontScale,
    height: height / fontScale,
    isNarrow: width / fontScale < MIN_TWO_COLUMN_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
