import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AlertBanner } from '../../components/AlertBanner';
import { t } from '../../i18n';
import { useSettingsActions, useSettingsStore } from '../../providers/SettingsProvider';
import { StackScreen, type StackScreenProps } from '../shared/StackScreen';

/** A screen that edits settings. They save as they change, and it says so if that fails. */
export function SettingsPage(props: Omit<StackScreenProps, 'banner'>): ReactNode {
  const hasSaveFailed = useStore(useSettingsStore(), (state) => state.saveStatus === 'failed');
  const { flushSettings } = useSettingsActions();
  const banner = hasSaveFailed && (
    <AlertBanner
      message={t('common.saveStatus.failed')}
      actionLabel={t('common.retry')}
      onAction={() => void flushSettings()}
    />
  );
  return <StackScreen {...props} banner={banner} />;
}
