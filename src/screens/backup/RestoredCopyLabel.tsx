import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { CopySource } from '../../domain/sheetSummary';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import { createThemedStyles } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, SPACING } from '../../theme/tokens';

interface RestoredCopyLabelProps {
  source: CopySource;
  style?: StyleProp<ViewStyle>;
}

export function describeCopySource(source: CopySource): [title: string, lastEdit: string] {
  const { number, updatedAt } = source;
  return [
    number ? t('backup.copy.titleWithNumber', { number }) : t('backup.copy.title'),
    t('backup.copy.lastEdit', { time: formatTimestamp(updatedAt) }),
  ];
}

/** Tells a restored copy from the sheet that it was copied from, which may have been retested. */
export function RestoredCopyLabel({ source, style }: RestoredCopyLabelProps): ReactNode {
  const styles = useStyles();
  const [title, lastEdit] = describeCopySource(source);
  return (
    <Row style={[styles.label, style]}>
      <Icon name="backup-restore" color="warning" />
      <View style={styles.text}>
        <Text preset="label" color="warning" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
          {title}
        </Text>
        <Text preset="secondary" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
          {lastEdit}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.tint.warning,
  },
  text: { flex: 1 },
}));
