import type { ReactNode } from 'react';

import { OverflowMenu } from '../../components/OverflowMenu';
import type { Reading } from '../../domain/reading';
import { deleteReading } from '../../domain/readingEdits';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { useDeleteAndClose } from '../editor/useDeleteAndClose';

interface ReadingMenuProps {
  reading: Reading;
  onUseKeyboard: () => void;
}

export function ReadingMenu({ reading, onUseKeyboard }: ReadingMenuProps): ReactNode {
  const navigation = useEditorNavigation();
  const deleteAndClose = useDeleteAndClose();
  const readingId = reading.id;
  return (
    <OverflowMenu
      color="onHeader"
      items={[
        {
          label: t('readings.entry.editNote'),
          icon: 'note-edit-outline',
          onPress: () => navigation.navigate('ReadingDetails', { readingId, focusedField: 'note' }),
        },
        reading.kind !== 'polarity' && {
          label: t('readings.entry.useKeyboard'),
          icon: 'keyboard-outline',
          onPress: onUseKeyboard,
        },
        {
          label: t('readings.entry.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () =>
            void deleteAndClose({
              title: t('readings.entry.confirmDeletion'),
              message: t('common.cannotUndo'),
              edit: (sheet) => deleteReading(sheet, readingId),
            }),
        },
      ]}
    />
  );
}
