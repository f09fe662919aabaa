import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom, and drag to pan. Unzoomed, a drag scrolls the screen instead. */
export function ZoomableFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setView(requestedScale: number, x: number, y: number): void {
    'worklet';
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const maxX = (size.width * (scale - 1)) / 2;
    const maxY = (size.height * (scale - 1)) / 2;
    view.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      const { scale, x, y } = view.get();
      setView(scale * scaleChange, x, y);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, view.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      setView(scale, x + changeX, y + changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      setView(isZoomed ? 1 : DOUBLE_TAP_SCALE, 0, 0);
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 240,
    marginHorizontal: -SPACING.md,
    marginTop: -SPACING.md,
    overflow: 'hidden',
    backgroundColor: colors.photoBackdrop,
  },
  content: { flex: 1 },
}));
