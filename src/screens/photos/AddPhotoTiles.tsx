import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ProgressStatus } from '../../components/ProgressStatus';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { PhotoAdder } from './useAddPhotos';

const TILE_HEIGHT = 84;

const SOURCES = [
  { source: 'camera', icon: 'camera-plus-outline', label: t('evidence.photos.add') },
  {
    source: 'library',
    icon: 'image-multiple-outline',
    label: t('evidence.photos.chooseFromLibrary'),
  },
] as const;

/** Heads the grid, so that adding a photo needs no scrolling however many there are. */
export function AddPhotoTiles({ photoAdder }: { photoAdder: PhotoAdder }): ReactNode {
  const styles = useStyles();
  if (photoAdder.progress) {
    return (
      <Card style={styles.progress}>
        <ProgressStatus {...photoAdder.progress} />
      </Card>
    );
  }
  return (
    <Row style={styles.row}>
      {SOURCES.map(({ source, icon, label }) => (
        <Touchable
          key={source}
          label={label}
          onPress={() => photoAdder.addPhotos(source)}
          style={styles.tile}
        >
          <Icon name={icon} size={26} color="primary" />
          <Text preset="label" color="primary" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { minHeight: TILE_HEIGHT, justifyContent: 'center' },
  row: { alignItems: 'stretch', gap: SPACING.md },
  tile: {
    flex: 1,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint.primary,
  },
}));
