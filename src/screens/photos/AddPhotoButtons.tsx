import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ProgressStatus } from '../../components/ProgressStatus';
import { t } from '../../i18n';
import type { PhotoAdder } from './useAddPhotos';

interface AddPhotoButtonsProps {
  photoAdder: PhotoAdder;
  variant?: 'primary' | 'tonal';
}

export function AddPhotoButtons({ photoAdder, variant }: AddPhotoButtonsProps): ReactNode {
  if (photoAdder.progress) return <ProgressStatus {...photoAdder.progress} />;
  return (
    <>
      <Button
        label={t('evidence.photos.add')}
        icon="camera-outline"
        variant={variant}
        onPress={() => photoAdder.addPhotos('camera')}
      />
      <Button
        label={t('evidence.photos.chooseFromLibrary')}
        icon="image-multiple-outline"
        variant="text"
        onPress={() => photoAdder.addPhotos('library')}
      />
    </>
  );
}
