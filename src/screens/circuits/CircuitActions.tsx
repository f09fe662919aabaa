import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { deleteCircuit, moveCircuit } from '../../domain/circuitEdits';
import { t } from '../../i18n';
import { useEditorActions } from '../../providers/EditorProvider';
import { useDeleteAndClose } from '../editor/useDeleteAndClose';

interface CircuitActionsProps {
  circuitId: string;
  isFirst: boolean;
  isLast: boolean;
}

export function CircuitActions({ circuitId, isFirst, isLast }: CircuitActionsProps): ReactNode {
  const { editSheet } = useEditorActions();
  const deleteAndClose = useDeleteAndClose();
  return (
    <>
      {!isFirst && (
        <IconButton
          icon="arrow-up"
          label={t('circuits.moveUp')}
          color="onHeader"
          onPress={() => editSheet((sheet) => moveCircuit(sheet, circuitId, -1))}
        />
      )}
      {!isLast && (
        <IconButton
          icon="arrow-down"
          label={t('circuits.moveDown')}
          color="onHeader"
          onPress={() => editSheet((sheet) => moveCircuit(sheet, circuitId, 1))}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t('circuits.delete')}
        color="onHeader"
        onPress={() =>
          void deleteAndClose({
            title: t('circuits.confirmDeletion.title'),
            message: t('circuits.confirmDeletion.message'),
            edit: (sheet) => deleteCircuit(sheet, circuitId),
          })
        }
      />
    </>
  );
}
