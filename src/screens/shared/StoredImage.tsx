import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFileUri } from '../../hooks/useFileUri';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';

interface StoredImageProps {
  /** Relative to the documents directory. */
  path: string;
  label: string;
  contentFit?: ImageContentFit;
  /** Decodes the image at its full size. */
  isZoomable?: boolean;
}

/** Fills its parent with an image, downscaled to fit, or with a placeholder if it cannot be read. */
export function StoredImage({
  path,
  label,
  contentFit = 'cover',
  isZoomable = false,
}: StoredImageProps): ReactNode {
  const styles = useStyles();
  const uri = useFileUri(path);
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);

  if (uri === undefined) return <View style={styles.placeholder} />;
  if (uri === null || unreadablePath === path) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image-off-outline" size={28} color="neutral" />
        <Text preset="caption" color="neutral" isCentered>
          {t('evidence.photos.missingFile')}
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      alt={label}
      accessibilityLabel={label}
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      recyclingKey={path}
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      onError={() => setUnreadablePath(path)}
      style={styles.image}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.tint.neutral,
  },
}));
