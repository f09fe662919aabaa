import type { ReactNode } from 'react';

import { OverflowMenu } from '../../components/OverflowMenu';
import { deleteCircuit, moveCircuit } from '../../domain/circuitEdits';
import { t } from '../../i18n';
import { useEditorActions } from '../../providers/EditorProvider';
import { useDeleteAndClose } from '../editor/useDeleteAndClose';

interface CircuitMenuProps {
  circuitId: string;
  isFirst: boolean;
  isLast: boolean;
}

export function CircuitMenu({ circuitId, isFirst, isLast }: CircuitMenuProps): ReactNode {
  const { editSheet } = useEditorActions();
  const deleteAndClose = useDeleteAndClose();
  return (
    <OverflowMenu
      color="onHeader"
      items={[
        !isFirst && {
          label: t('circuits.moveUp'),
          icon: 'arrow-up',
          onPress: () => editSheet((sheet) => moveCircuit(sheet, circuitId, -1)),
        },
        !isLast && {
          label: t('circuits.moveDown'),
          icon: 'arrow-down',
          onPress: () => editSheet((sheet) => moveCircuit(sheet, circuitId, 1)),
        },
        {
          label: t('circuits.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () =>
            void deleteAndClose({
              title: t('circuits.confirmDeletion.title'),
              message: t('circuits.confirmDeletion.message'),
              edit: (sheet) => deleteCircuit(sheet, circuitId),
            }),
        },
      ]}
    />
  );
}
