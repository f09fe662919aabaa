import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useEditorState } from '../../providers/EditorProvider';
import { NextSectionButton } from '../editor/NextSectionButton';
import { AddPhotoButtons } from './AddPhotoButtons';
import { AddPhotoTiles } from './AddPhotoTiles';
import { PhotoTile, TILE_MARGIN } from './PhotoTile';
import { useAddPhotos } from './useAddPhotos';

const THREE_COLUMN_WIDTH = 600;

export function PhotosTab(): ReactNode {
  const photos = useEditorState((state) => state.sheet.photos);
  const photoAdder = useAddPhotos(null);
  const { width } = useWindowDimensions();

  if (photos.length === 0) {
    return (
      <Screen isTab>
        <EmptyState
          icon="camera-outline"
          title={t('evidence.photos.empty.title')}
          message={t('evidence.photos.empty.message')}
        >
          <AddPhotoButtons photoAdder={photoAdder} />
        </EmptyState>
        <NextSectionButton section="Estimate" />
      </Screen>
    );
  }
  return (
    <Screen isTab isScrollable={false}>
      <FlashList
        data={photos}
        numColumns={width < THREE_COLUMN_WIDTH ? 2 : 3}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item, index }) => <PhotoTile photo={item} number={index + 1} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.inset}
        ListHeaderComponent={<AddPhotoTiles photoAdder={photoAdder} />}
        ListHeaderComponentStyle={styles.inset}
        ListFooterComponent={<NextSectionButton section="Estimate" />}
        ListFooterComponentStyle={styles.inset}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { padding: TILE_MARGIN } });
