import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { usePickPhotos } from '../../hooks/usePickPhotos';
import { useUndoToast } from '../../hooks/useUndoToast';
import { t } from '../../i18n';
import { useServices } from '../../providers/ServicesProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { storeLogoFile } from '../../storage/photoFiles';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { StoredImage } from '../shared/StoredImage';

interface LogoCardProps {
  logoPath: string | null;
  onChange: (logoPath: string | null) => void;
}

/** A replaced logo's file stays for Undo, until `deleteOrphanedFiles` runs after the next launch. */
export function LogoCard({ logoPath, onChange }: LogoCardProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const storage = useStorage();
  const pickPhotos = usePickPhotos({ allowsMultiple: false, destination: null });
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();

  const logoImport = useMutation({
    async mutationFn() {
      const [uri] = await pickPhotos('library');
      if (uri) onChange(await storeLogoFile(services, storage, uri));
    },
    onError: () => showToast(t('settings.company.logoFailed')),
  });

  function removeLogo(): void {
    onChange(null);
    showUndoToast(t('settings.company.logoRemoved'), () => onChange(logoPath));
  }

  return (
    <Card>
      {logoPath !== null && (
        <View style={styles.logo}>
          <StoredImage path={logoPath} label={t('settings.company.logo')} contentFit="contain" />
        </View>
      )}
      <Columns>
        <Button
          label={t(logoPath ? 'settings.company.changeLogo' : 'settings.company.chooseLogo')}
          variant="tonal"
          isBusy={logoImport.isPending}
          onPress={() => logoImport.mutate()}
        />
        {logoPath !== null && (
          <Button label={t('settings.company.removeLogo')} variant="text" onPress={removeLogo} />
        )}
      </Columns>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  logo: {
    height: 112,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.paper,
  },
}));
