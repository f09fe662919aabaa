import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/themedStyles';
import { CONTENT_COLUMN, SIZE, SPACING } from '../theme/tokens';

/** Keeps a field's error message or suggestions above the keyboard. */
const KEYBOARD_CLEARANCE = 72;
const FOOTER_HEIGHT = SIZE.button + SPACING.md * 2;

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Set to false for a footer that is too tall to stay above the keyboard. */
  isFooterSticky?: boolean;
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
  isFooterSticky = true,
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
          bottomOffset={KEYBOARD_CLEARANCE + (footer && isFooterSticky ? FOOTER_HEIGHT : 0)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, !footer && bottomPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          style={styles.footer}
        >
          <View style={[styles.footerContent, bottomPadding]}>{footer}</View>
        </KeyboardStickyView>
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
