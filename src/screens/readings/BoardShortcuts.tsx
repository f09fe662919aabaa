import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { SIZE, SPACING } from '../../theme/tokens';
import { NextSectionButton } from '../editor/NextSectionButton';

/** Repeats, above a long list of circuits, the actions that are at its end. */
export function BoardShortcuts(): ReactNode {
  const navigation = useEditorNavigation();
  return (
    <Row wraps style={styles.row}>
      <Button
        label={t('circuits.add')}
        icon="plus"
        variant="text"
        onPress={() => navigation.navigate('AddCircuits')}
        style={styles.button}
      />
      <NextSectionButton section="Defects" variant="text" style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, marginTop: 2, marginBottom: -SPACING.sm },
  button: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.xs },
});
