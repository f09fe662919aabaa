import { useState } from 'react';

import { addPhoto } from '../../domain/photo';
import { t } from '../../i18n';
import { useDialogs } from '../../providers/DialogProvider';
import { useEditorActions } from '../../providers/EditorProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useStorage } from '../../providers/StorageProvider';
import { storePhotoFile } from '../../storage/photoFiles';

export interface ImportProgress {
  label: string;
  fraction: number;
}

interface PhotoImporter {
  progress: ImportProgress | null;
  /** Adds picked files to the sheet one at a time. An unreadable file does not stop the rest. */
  importPhotos: (uris: string[], defectId: string | null) => Promise<void>;
}

export function useImportPhotos(): PhotoImporter {
  const services = useServices();
  const storage = useStorage();
  const { requestEdit, trackTask } = useEditorActions();
  const { showDialog } = useDialogs();
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  /** Resolves to the number of files that failed. */
  async function importEach(uris: string[], defectId: string | null): Promise<number> {
    let failureCount = 0;
    for (const [index, uri] of uris.entries()) {
      const label = t('evidence.photos.adding', { position: index + 1, total: uris.length });
      setProgress({ label, fraction: index / uris.length });
      try {
        const photo = await storePhotoFile(services, storage, uri);
        await requestEdit((sheet) => addPhoto(sheet, photo, defectId));
      } catch (error) {
        services.crashReporter.reportError(error);
        failureCount += 1;
      }
    }
    setProgress(null);
    return failureCount;
  }

  async function importPhotos(uris: string[], defectId: string | null): Promise<void> {
    const count = await trackTask(importEach(uris, defectId));
    if (count === 0) return;
    void showDialog({
      icon: 'image-off-outline',
      tone: 'fail',
      title: t('evidence.photos.failed.title', { count }),
      message: t('evidence.photos.failed.message'),
      actions: [],
    });
  }

  return { progress, importPhotos };
}
