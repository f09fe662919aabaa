import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { deletePhoto, type Photo } from '../../domain/photo';
import { updateRow } from '../../domain/rows';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import type { EditorScreenProps } from '../../navigation/routes';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';
import { useStorage } from '../../providers/StorageProvider';
import { deleteFiles } from '../../storage/deletion';
import { EditorSubScreen } from '../editor/EditorSubScreen';
import { useDeleteAndClose } from '../editor/useDeleteAndClose';
import { StoredImage } from '../shared/StoredImage';
import { ZoomableFrame } from './ZoomableFrame';

export function PhotoScreen({ route, navigation }: EditorScreenProps<'Photo'>): ReactNode {
  const { photoId } = route.params;
  const { documents } = useStorage();
  const photos = useEditorState((state) => state.sheet.photos);
  const { editSheet, flushEdits } = useEditorActions();
  const deleteAndClose = useDeleteAndClose();

  const deletion = useMutation({
    async mutationFn({ id, fileUri }: Photo) {
      const isDeleted = await deleteAndClose({
        title: t('evidence.photos.confirmDeletion'),
        message: t('common.cannotUndo'),
        edit: (sheet) => deletePhoto(sheet, id),
      });
      // The file goes only once its row has gone.
      if (isDeleted && (await flushEdits())) await deleteFiles(documents, [fileUri]);
    },
  });

  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const nextPhoto = photos[index + 1];
  if (!photo) return null;
  const name = t('terms.photoNumber', { number: index + 1 });

  return (
    <EditorSubScreen
      key={photoId}
      title={name}
      subtitle={formatTimestamp(photo.takenAt)}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('evidence.photos.delete')}
          color="onHeader"
          onPress={() => deletion.mutate(photo)}
        />
      }
      nextAction={
        nextPhoto && {
          label: t('evidence.photos.next'),
          onPress: () => navigation.setParams({ photoId: nextPhoto.id }),
        }
      }
    >
      <ZoomableFrame>
        <StoredImage path={photo.fileUri} label={name} contentFit="contain" isZoomable />
      </ZoomableFrame>
      <Card>
        <TextField
          label={t('evidence.photos.caption')}
          value={photo.caption}
          onChange={(caption) =>
            editSheet((sheet) => ({
              ...sheet,
              photos: updateRow(sheet.photos, photoId, { caption }),
            }))
          }
        />
      </Card>
    </EditorSubScreen>
  );
}
