import { useStore } from 'zustand';

import type { Settings } from '../domain/settings';
import type { SettingsActions, SettingsStore } from '../stores/settingsStore';
import { createRequiredContext } from './createRequiredContext';

export const [SettingsProvider, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsProvider');

export function useSettings(): Settings {
  return useStore(useSettingsStore(), (state) => state.settings);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (state) => state.settings[key]);
}

export function useSettingsActions(): SettingsActions {
  return useSettingsStore().getState().actions;
}
