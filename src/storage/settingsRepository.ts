import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Orm } from './database';
import { settings as settingsTable } from './schema/settings';

/** Defaults fill what an earlier version did not store, also within `limits` and `company`. */
export async function loadSettings(orm: Orm): Promise<Settings> {
  const rows = await orm.select().from(settingsTable);
  const entries = rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]);
  const stored: Partial<Settings> = Object.fromEntries(entries);
  return {
    ...DEFAULT_SETTINGS,
    ...stored,
    limits: { ...DEFAULT_SETTINGS.limits, ...stored.limits },
    company: { ...DEFAULT_SETTINGS.company, ...stored.company },
  };
}

/** Writes the settings that differ from `saved`. */
export async function saveSettings(orm: Orm, saved: Settings, settings: Settings): Promise<void> {
  for (const key of Object.keys(settings) as (keyof Settings)[]) {
    if (settings[key] === saved[key]) continue;
    const value = JSON.stringify(settings[key]);
    await orm
      .insert(settingsTable)
      .values({ key, value })
      .onConflictDoUpdate({ target: settingsTable.key, set: { value } });
  }
}
