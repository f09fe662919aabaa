import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { MAX_TEXT_LENGTH } from '../../domain/text';
import { t } from '../../i18n';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, FONT, RADIUS, SIZE, SPACING } from '../../theme/tokens';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={styles.box}>
      <Icon name="magnify" size={24} color="neutral" />
      <TextInput
        role="searchbox"
        aria-label={t('records.search')}
        placeholder={t('records.search')}
        placeholderTextColor={colors.neutral}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={CHROME_FONT_SCALE}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('records.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingLeft: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    fontFamily: FONT.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
