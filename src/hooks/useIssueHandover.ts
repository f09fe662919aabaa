import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Handover } from '../domain/handover';
import { JobCancelledError, type ExportJob, type ExportProgress } from '../export/exportJob';
import { t } from '../i18n';
import { useServices } from '../providers/ServicesProvider';
import { useSettingsStore } from '../providers/SettingsProvider';
import { useStorage } from '../providers/StorageProvider';

const INITIAL_PROGRESS: ExportProgress = { fraction: 0, message: t('handover.progress.starting') };

export interface HandoverIssuer {
  /** `onIssued` runs after the commit, unless the user has left the screen. */
  startExport: (onIssued: (handover: Handover) => void) => void;
  cancelExport: () => void;
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  error: Error | null;
}

/** Runs `issueHandover` with progress and cancellation. Unmounting cancels it. It shares nothing. */
export function useIssueHandover(
  issueHandover: (job: ExportJob) => Promise<Handover>,
): HandoverIssuer {
  const services = useServices();
  const storage = useStorage();
  const settingsStore = useSettingsStore();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const { settings } = settingsStore.getState();
      try {
        return await issueHandover({
          services,
          storage,
          settings,
          signal,
          onProgress: setProgress,
        });
      } catch (cause) {
        if (cause instanceof JobCancelledError) return null;
        throw cause;
      }
    },
    // An export changes both the log and the statuses in Records.
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: () => services.haptics.playFeedback('error'),
  });

  function startExport(onIssued: (handover: Handover) => void): void {
    if (isPending) return;
    controller.current = new AbortController();
    setProgress(INITIAL_PROGRESS);
    mutate(controller.current.signal, {
      onSuccess(handover) {
        if (!handover) return;
        services.haptics.playFeedback('success');
        onIssued(handover);
      },
    });
  }

  return {
    startExport,
    cancelExport: () => controller.current?.abort(),
    progress: isPending ? progress : null,
    error,
  };
}
