import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { IconButton } from '../../components/IconButton';
import { DEFECT_STATUS_APPEARANCE, SEVERITY_APPEARANCE } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { createDefect, DEFECT_STATUSES, SEVERITIES, updateDefect } from '../../domain/defect';
import type { Defect } from '../../domain/defect';
import { findRow, removeRow } from '../../domain/rows';
import { t } from '../../i18n';
import type { EditorScreenProps } from '../../navigation/routes';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';
import { useDeleteAndClose } from '../editor/useDeleteAndClose';
import { LinkedPhotoPicker } from './LinkedPhotoPicker';

const SEVERITY_CHOICES = SEVERITIES.map((value) => ({ value, ...SEVERITY_APPEARANCE[value] }));
const STATUS_CHOICES = DEFECT_STATUSES.map((value) => ({
  value,
  ...DEFECT_STATUS_APPEARANCE[value],
  // A selected choice in grey would look disabled.
  tone: value === 'open' ? ('primary' as const) : ('pass' as const),
}));

export function DefectScreen({ route }: EditorScreenProps<'Defect'>): ReactNode {
  const { defectId } = route.params;
  const storedDefect = useEditorState((state) => findRow(state.sheet.defects, defectId));
  const defect = storedDefect ?? createDefect(defectId);
  const { editSheet } = useEditorActions();
  const deleteAndClose = useDeleteAndClose();

  function changeDefect(changes: Partial<Defect>): void {
    editSheet((sheet) => updateDefect(sheet, defectId, changes));
  }

  const deleteButton = storedDefect && (
    <IconButton
      icon="trash-can-outline"
      label={t('evidence.defects.delete')}
      color="onHeader"
      onPress={() =>
        void deleteAndClose({
          title: t('evidence.defects.confirmDeletion'),
          message: t('common.cannotUndo'),
          edit: (sheet) => ({ ...sheet, defects: removeRow(sheet.defects, defectId) }),
        })
      }
    />
  );
  return (
    <EditorSubScreen title={t('evidence.defects.title')} actions={deleteButton}>
      <Card>
        <TextField
          label={t('evidence.defects.description')}
          multiline
          autoFocus={!storedDefect}
          value={defect.description}
          onChange={(description) => changeDefect({ description })}
        />
        <ChoiceGroup
          label={t('evidence.defects.severity')}
          showsLabel
          choices={SEVERITY_CHOICES}
          value={defect.severity}
          onChange={(severity) => changeDefect({ severity })}
        />
        {defect.severity === 'critical' && defect.status === 'open' && (
          <Text preset="secondary" color="fail">
            {t('evidence.defects.criticalHint')}
          </Text>
        )}
      </Card>
      <Card>
        <TextField
          label={t('evidence.defects.action')}
          multiline
          value={defect.action}
          onChange={(action) => changeDefect({ action })}
        />
        <ChoiceGroup
          label={t('evidence.defects.status')}
          showsLabel
          choices={STATUS_CHOICES}
          value={defect.status}
          onChange={(status) => changeDefect({ status })}
        />
      </Card>
      <LinkedPhotoPicker defect={defect} onChange={(photoId) => changeDefect({ photoId })} />
    </EditorSubScreen>
  );
}
