import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { DEFECT_STATUS_APPEARANCE, SEVERITY_APPEARANCE } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { updateDefect, type Defect, type DefectStatus } from '../../domain/defect';
import type { Photo } from '../../domain/photo';
import { isBlank, joinParts } from '../../domain/text';
import { useUndoToast } from '../../hooks/useUndoToast';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorActions } from '../../providers/EditorProvider';
import { useColors } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { StoredImage } from '../shared/StoredImage';

export function DefectCard({ defect, photo }: { defect: Defect; photo?: Photo }): ReactNode {
  const colors = useColors();
  const navigation = useEditorNavigation();
  const { editSheet } = useEditorActions();
  const showUndoToast = useUndoToast();
  const severity = SEVERITY_APPEARANCE[defect.severity];
  const status = DEFECT_STATUS_APPEARANCE[defect.status];
  const isOpen = defect.status === 'open';
  const description = defect.description.trim() || t('evidence.defects.noDescription');

  function setStatus(nextStatus: DefectStatus, onApplied?: () => void): void {
    editSheet((sheet) => updateDefect(sheet, defect.id, { status: nextStatus }), onApplied);
  }

  function rectifyDefect(): void {
    setStatus('rectified', () =>
      showUndoToast(t('evidence.defects.markedRectified'), () => setStatus('open')),
    );
  }

  return (
    <Card style={[styles.card, { borderLeftColor: colors[isOpen ? severity.tone : 'pass'] }]}>
      <Touchable
        label={joinParts([description, severity.label, status.label], ', ')}
        onPress={() => navigation.navigate('Defect', { defectId: defect.id })}
        style={styles.content}
      >
        <Row wraps style={styles.badges}>
          <Badge {...severity} />
          <Badge {...status} />
        </Row>
        <Row>
          <Stack style={styles.text}>
            <Text preset="strong" numberOfLines={4}>
              {description}
            </Text>
            {!isBlank(defect.action) && (
              <Text preset="secondary" color="neutral" numberOfLines={3}>
                {defect.action}
              </Text>
            )}
          </Stack>
          {photo && (
            <View style={styles.thumbnail}>
              <StoredImage path={photo.fileUri} label={t('evidence.defects.linkedPhoto')} />
            </View>
          )}
        </Row>
      </Touchable>
      {isOpen && (
        <Button
          label={t('evidence.defects.markRectified')}
          icon="check"
          variant="tonal"
          onPress={rectifyDefect}
          style={styles.rectify}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 4 },
  content: { gap: SPACING.sm },
  badges: { justifyContent: 'space-between' },
  text: { flex: 1, gap: 2 },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.sm, overflow: 'hidden' },
  rectify: { minHeight: SIZE.touchTarget },
});
