import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { t } from '../../i18n';
import { useSettingsActions } from '../../providers/SettingsProvider';
import { createThemedStyles } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { StackScreen } from '../shared/StackScreen';
import { DisclaimerCards } from './DisclaimerCards';

/** Shown at first launch. */
export function DisclaimerScreen(): ReactNode {
  const { updateSettings } = useSettingsActions();
  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <Button
          label={t('settings.disclaimer.accept')}
          onPress={() => updateSettings({ disclaimerAccepted: true })}
        />
      }
    >
      <DisclaimerCards />
    </Screen>
  );
}

/** Reached from Settings. */
export function DisclaimerReviewScreen(): ReactNode {
  return (
    <StackScreen title={t('settings.disclaimer.title')}>
      <DisclaimerCards />
    </StackScreen>
  );
}

function BrandHeader(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const logoSize = isCompact ? 56 : 120;
  const textProps = { isCentered: true, maxFontSizeMultiplier: CHROME_FONT_SCALE };
  return (
    <View style={[styles.header, { paddingTop: insets.top + logoSize / 4 }]}>
      <Image
        source={require('../../../assets/splash-icon.png')}
        accessibilityLabel=""
        style={{ width: logoSize, height: logoSize }}
      />
      <Text {...textProps} preset="screenTitle" color="onHeader" role="heading">
        {t('common.appName')}
      </Text>
      <Text {...textProps} preset="secondary" color="onHeaderSecondary">
        {t('common.tagline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
}));
