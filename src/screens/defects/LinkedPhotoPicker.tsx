import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import type { Defect } from '../../domain/defect';
import { t } from '../../i18n';
import { useEditorState } from '../../providers/EditorProvider';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AddPhotoButtons } from '../photos/AddPhotoButtons';
import { useAddPhotos } from '../photos/useAddPhotos';
import { StoredImage } from '../shared/StoredImage';

const THUMBNAIL_SIZE = 96;

interface LinkedPhotoPickerProps {
  defect: Defect;
  onChange: (photoId: string | null) => void;
}

/** Links one of the sheet's photos, or a new one. Tapping the linked photo unlinks it. */
export function LinkedPhotoPicker({ defect, onChange }: LinkedPhotoPickerProps): ReactNode {
  const styles = useStyles();
  const photos = useEditorState((state) => state.sheet.photos);
  const photoAdder = useAddPhotos(defect.id);
  return (
    <Section title={t('evidence.defects.linkedPhoto')}>
      <Card>
        {photos.length > 0 && (
          <View style={styles.list}>
            <FlashList
              horizontal
              data={photos}
              keyExtractor={(photo) => photo.id}
              keyboardShouldPersistTaps="handled"
              showsHorizontalScrollIndicator={false}
              renderItem={({ item: photo, index }) => {
                const isLinked = photo.id === defect.photoId;
                const label = t('terms.photoNumber', { number: index + 1 });
                return (
                  <Touchable
                    role="checkbox"
                    aria-checked={isLinked}
                    label={label}
                    onPress={() => onChange(isLinked ? null : photo.id)}
                    style={styles.thumbnail}
                  >
                    <StoredImage path={photo.fileUri} label={label} />
                    <View style={styles.checkMark}>
                      <CheckMark isChecked={isLinked} />
                    </View>
                  </Touchable>
                );
              }}
            />
          </View>
        )}
        <AddPhotoButtons photoAdder={photoAdder} variant="tonal" />
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { height: THUMBNAIL_SIZE },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginRight: SPACING.sm,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  checkMark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.card,
  },
}));
