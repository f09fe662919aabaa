import { useMemo, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../theme/tokens';

interface ScrollTargets {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Call from the `onLayout` of a direct child of the scroll view. */
  recordTarget: (key: string, event: LayoutChangeEvent) => void;
  scrollToTarget: (key: string) => void;
}

export function useScrollTargets(): ScrollTargets {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsets = useRef(new Map<string, number>());
  const reducesMotion = useReducedMotion();
  return useMemo(
    () => ({
      scrollRef,
      recordTarget: (key, event) => offsets.current.set(key, event.nativeEvent.layout.y),
      scrollToTarget(key) {
        const y = Math.max(0, (offsets.current.get(key) ?? 0) - SPACING.md);
        scrollRef.current?.scrollTo({ y, animated: !reducesMotion });
      },
    }),
    [reducesMotion],
  );
}
