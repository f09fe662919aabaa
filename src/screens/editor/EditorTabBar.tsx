import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getSectionState, SECTIONS, type Section } from '../../domain/sections';
import { useSheet } from '../../providers/EditorProvider';
import { createThemedStyles } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE } from '../../theme/tokens';
import { EditorTab } from './EditorTab';

const BASE_TAB_WIDTH = 71;

/** Eight tabs do not fit a phone, so the bar scrolls and keeps the active one centred. */
export function EditorTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const sheet = useSheet();
  const scrollRef = useRef<ScrollView>(null);
  const reducesMotion = useReducedMotion();
  const { width, fontScale } = useWindowDimensions();
  const tabWidth = BASE_TAB_WIDTH * Math.min(fontScale, CHROME_FONT_SCALE);

  useEffect(() => {
    Keyboard.dismiss();
    const x = Math.max(0, (state.index + 0.5) * tabWidth - width / 2);
    scrollRef.current?.scrollTo({ x, animated: !reducesMotion });
  }, [reducesMotion, state.index, tabWidth, width]);

  const openSection = useCallback((section: Section) => navigation.navigate(section), [navigation]);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {SECTIONS.map((section, index) => (
          <EditorTab
            key={section}
            section={section}
            width={tabWidth}
            isActive={index === state.index}
            onPress={openSection}
            {...getSectionState(sheet, section)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: { flexGrow: 1, justifyContent: 'center' },
}));
