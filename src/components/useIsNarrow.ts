import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True if a line holds few characters, because the screen is small or the system text is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
