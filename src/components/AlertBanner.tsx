import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from 'react-native-paper';

import { createThemedStyles } from '../theme/themedStyles';
import { CHROME_FONT_SCALE, CONTENT_COLUMN, SIZE, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AlertBannerProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A red strip under the header. The action sits beside Paper's banner to keep it one line high. */
export function AlertBanner({ message, actionLabel, onAction }: AlertBannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <Icon name="alert" color="onHeader" />
        <Banner visible elevation={0} style={styles.banner}>
          <Text preset="strong" color="onHeader" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
            {message}
          </Text>
        </Banner>
        <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
          <Text
            preset="label"
            color="onHeader"
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
            style={styles.actionLabel}
          >
            {actionLabel}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { backgroundColor: colors.alert },
  row: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  // The negative margins cancel the space that Paper leaves for an icon and buttons of its own.
  banner: {
    flex: 1,
    backgroundColor: 'transparent',
    marginTop: -SPACING.sm,
    marginLeft: -SPACING.sm,
    marginRight: -SPACING.lg,
  },
  action: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
