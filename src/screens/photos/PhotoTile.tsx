import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Photo } from '../../domain/photo';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';
import { StoredImage } from '../shared/StoredImage';

export const TILE_MARGIN = 6;

export const PhotoTile = memo(function PhotoTile({
  photo,
  number,
}: {
  photo: Photo;
  number: number;
}): ReactNode {
  const styles = useStyles();
  const navigation = useEditorNavigation();
  const name = t('terms.photoNumber', { number });
  const caption = photo.caption.trim();
  return (
    <Touchable
      label={joinParts([name, caption], ', ')}
      onPress={() => navigation.navigate('Photo', { photoId: photo.id })}
      style={styles.tile}
    >
      <View style={styles.image}>
        <StoredImage path={photo.fileUri} label={name} />
      </View>
      <View style={styles.number}>
        <Text preset="chip" color="onHeader">
          {number}
        </Text>
      </View>
      <Text
        preset="secondary"
        color={caption ? 'text' : 'primary'}
        numberOfLines={2}
        style={styles.caption}
      >
        {caption || t('evidence.photos.addCaption')}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    margin: TILE_MARGIN,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  image: { aspectRatio: 4 / 3 },
  number: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  caption: { margin: 10 },
}));
