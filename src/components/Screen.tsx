import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/themedStyles';
import { CONTENT_COLUMN, SPACING } from '../theme/tokens';

/** Keeps a field's error message or suggestions above the keyboard. */
const KEYBOARD_CLEARANCE = 88;

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Set to false if the content is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** The tab bar below already covers the bottom safe area. */
  isTab?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Owns the safe areas, keyboard avoidance and scrolling of every screen. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: SPACING.md + (isTab ? 0 : insets.bottom) };
  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, !footer && bottomPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={[styles.footerContent, bottomPadding]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollContent: { ...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.md, gap: SPACING.md },
  fixedContent: { ...CONTENT_COLUMN, flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { ...CONTENT_COLUMN, padding: SPACING.md, gap: SPACING.sm },
}));
