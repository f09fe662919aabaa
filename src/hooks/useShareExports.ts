import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Handover } from '../domain/handover';
import type { Sheet } from '../domain/sheet';
import { MissingPdfError, shareHandover } from '../export/handoverFiles';
import { shareReadingsCsv } from '../export/shareCsv';
import { t } from '../i18n';
import { useDialogs } from '../providers/DialogProvider';
import { useServices } from '../providers/ServicesProvider';
import { useShowToast } from '../providers/ToastProvider';

export function useShareHandover(): UseMutationResult<void, Error, Handover> {
  const services = useServices();
  const { showDialog } = useDialogs();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (handover) => shareHandover(services, handover),
    onError(error) {
      if (!(error instanceof MissingPdfError)) return showToast(t('handover.shareFailed'));
      void showDialog({
        title: t('handover.card.missingTitle'),
        message: t('handover.card.missingMessage'),
        icon: 'file-alert-outline',
        tone: 'warning',
        actions: [],
      });
    },
  });
}

export function useShareCsv(
  loadSheets: () => Promise<Sheet[]>,
): UseMutationResult<void, Error, void> {
  const services = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: async () => shareReadingsCsv(services, await loadSheets()),
    onError: () => showToast(t('handover.shareFailed')),
  });
}

export function useShareText(): (text: string) => void {
  const { sharing } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (text: string) => sharing.shareText(text),
    onError: () => showToast(t('handover.shareFailed')),
  }).mutate;
}

export function useCopyText(confirmation: string): (text: string) => void {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (text: string) => clipboard.copyText(text),
    onSuccess: () => showToast(confirmation),
    onError: () => showToast(t('common.actionFailed')),
  }).mutate;
}
