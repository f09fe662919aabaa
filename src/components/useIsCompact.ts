import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on a short screen, where large elements shrink to leave room for the rest. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
