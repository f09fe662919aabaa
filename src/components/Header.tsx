import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { createThemedStyles } from '../theme/themedStyles';
import { CHROME_FONT_SCALE, CONTENT_COLUMN, RADIUS, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsToastVisible } from './Toast';

export interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A header with no way back is that of a home screen, with a large title. */
  onBack?: () => void;
  backKind?: 'back' | 'close';
  /** Icon buttons, with the colour `onHeader`. */
  actions?: ReactNode;
  isRounded?: boolean;
}

export function Header({
  title,
  subtitle,
  onBack,
  backKind = 'back',
  actions,
  isRounded = false,
  children,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A toast leaves the back button's width uncovered, where a home title would show two letters.
  const isTitleCovered = useIsToastVisible((isVisible) => isVisible && !onBack);
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: CHROME_FONT_SCALE };
  return (
    <View style={[styles.header, isRounded && styles.rounded, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon={backKind === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${backKind}`)}
            color="onHeader"
            onPress={onBack}
          />
        )}
        <View
          style={[styles.titles, !onBack && styles.homeTitles, isTitleCovered && styles.hidden]}
        >
          <Text
            {...lineProps}
            preset={onBack ? 'cardTitle' : 'screenTitle'}
            allowFontScaling={onBack !== undefined}
            color="onHeader"
            role="heading"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text {...lineProps} preset="secondary" color="onHeaderSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  rounded: { borderBottomLeftRadius: RADIUS.header, borderBottomRightRadius: RADIUS.header },
  bar: {
    ...CONTENT_COLUMN,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: 6 },
  hidden: { opacity: 0 },
  homeTitles: { paddingLeft: SPACING.md },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
