import { useWindowDimensions } from 'react-native';

import { CHROME_FONT_SCALE } from '../theme/tokens';

const COMPACT_HEIGHT = 700;

/** True on a screen that is short for its text size, where large elements shrink to leave room. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.min(fontScale, CHROME_FONT_SCALE) < COMPACT_HEIGHT;
}
