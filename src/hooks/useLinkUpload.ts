import { useEffect, useRef, useState } from 'react';

import { publishLink, type PublishResult } from '../api/publishLink';
import type { ServerConnection } from '../api/serverConnection';
import type { Handover } from '../domain/handover';
import type { ExportProgress } from '../export/exportJob';
import { t } from '../i18n';
import { formatByteCount } from '../i18n/formatByteCount';
import { useServices } from '../providers/ServicesProvider';
import { useStorage } from '../providers/StorageProvider';
import { useInvalidateLinks } from './useLinks';

export interface LinkUpload {
  startUpload: (connection: ServerConnection, handover: Handover) => Promise<PublishResult>;
  cancelUpload: () => void;
  /** Null unless an upload is running. */
  progress: ExportProgress | null;
}

function describeProgress(sentByteCount: number, totalByteCount: number): ExportProgress {
  if (sentByteCount >= totalByteCount) return { fraction: 1, message: t('links.upload.finishing') };
  const sizes = { sent: formatByteCount(sentByteCount), total: formatByteCount(totalByteCount) };
  return { fraction: sentByteCount / totalByteCount, message: t('links.upload.progress', sizes) };
}

/** Runs `publishLink` with progress and cancellation. Unmounting cancels it. */
export function useLinkUpload(): LinkUpload {
  const services = useServices();
  const storage = useStorage();
  const invalidateLinks = useInvalidateLinks();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  return {
    async startUpload(connection, handover) {
      controller.current = new AbortController();
      const { signal } = controller.current;
      // A native progress event can arrive after the upload has ended.
      const onProgress = (sentByteCount: number): void =>
        setProgress((current) => current && describeProgress(sentByteCount, handover.byteCount));

      setProgress({ fraction: 0, message: t('links.upload.connecting') });
      try {
        return await publishLink({ services, storage, connection, signal, onProgress }, handover);
      } finally {
        setProgress(null);
        void invalidateLinks();
      }
    },
    cancelUpload: () => controller.current?.abort(),
    progress,
  };
}
