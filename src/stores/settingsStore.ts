import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../domain/settings';
import type { Database } from '../storage/database';
import { loadSettings, saveSettings } from '../storage/settingsRepository';
import { createAutosave, type SaveStatus } from './autosave';

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => void;
  /** Changes one setting, starting from its value at the time of the call. */
  editSetting: <Key extends keyof Settings>(
    key: Key,
    edit: (value: Settings[Key]) => Settings[Key],
  ) => void;
  /** Resolves to whether every change is stored. */
  flushSettings: () => Promise<boolean>;
  /** Reads the settings again after they were deleted or restored. */
  reloadSettings: () => Promise<void>;
}

interface SettingsState {
  settings: Settings;
  saveStatus: SaveStatus;
  actions: SettingsActions;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore(
  database: Database,
  onSaveError: (error: unknown) => void,
): Promise<SettingsStore> {
  let savedSettings = await database.read(loadSettings);

  return createStore<SettingsState>()((set, get) => {
    const autosave = createAutosave<Settings>({
      async writeValue(settings) {
        await database.write((orm) => saveSettings(orm, savedSettings, settings));
        savedSettings = settings;
      },
      onStatusChange: (saveStatus) => set({ saveStatus }),
      onError: onSaveError,
    });

    return {
      settings: savedSettings,
      saveStatus: 'saved',
      actions: {
        updateSettings(changes) {
          const settings = { ...get().settings, ...changes };
          autosave.enqueue(settings);
          set({ settings });
        },
        editSetting(key, edit) {
          const { settings, actions } = get();
          actions.updateSettings({ [key]: edit(settings[key]) });
        },
        flushSettings: autosave.flush,
        async reloadSettings() {
          autosave.discard();
          savedSettings = await database.read(loadSettings);
          set({ settings: savedSettings, saveStatus: 'saved' });
        },
      },
    };
  });
}
