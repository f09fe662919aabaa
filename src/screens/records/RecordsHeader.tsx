import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useRootNavigation } from '../../navigation/routes';
import { CHROME_FONT_SCALE, SIZE, SPACING } from '../../theme/tokens';
import type { Selection } from './useSelection';

interface RecordsHeaderProps {
  selection: Selection;
  /** Omitted while there are no sheets to search or select. */
  searchField?: ReactNode;
}

export function RecordsHeader({ selection, searchField }: RecordsHeaderProps): ReactNode {
  const navigation = useRootNavigation();

  if (selection.ids) {
    const label = t('records.selection.selectAll');
    return (
      <Header
        isRounded
        title={t('records.selection.count', { total: selection.ids.size })}
        backKind="close"
        onBack={selection.endSelection}
        actions={
          <Touchable label={label} onPress={selection.selectAllMatches} style={styles.selectAll}>
            <Text preset="strong" color="onHeader" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        }
      >
        {searchField}
      </Header>
    );
  }

  const actions = (
    <>
      {searchField ? (
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label={t('records.selection.start')}
          color="onHeader"
          onPress={selection.startSelection}
        />
      ) : null}
      <IconButton
        icon="history"
        label={t('records.handoverLog')}
        color="onHeader"
        onPress={() => navigation.navigate('HandoverLog')}
      />
      <IconButton
        icon="cog-outline"
        label={t('records.settings')}
        color="onHeader"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Header isRounded title={t('records.title')} actions={actions}>
      {searchField}
    </Header>
  );
}

const styles = StyleSheet.create({
  selectAll: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
