import type { Standard } from './earthLoopLimit';
import type { Instrument } from './instrument';
import type { DefaultLimits } from './reading';
import type { Timestamp } from './time';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const MAX_CURRENCY_LENGTH = 5;

export interface Company {
  name: string;
  contactLine: string;
  /** The licence of the default technician. */
  licenceNo: string;
  /** Relative to the documents directory. */
  logoPath: string | null;
}

/** Where a photo belongs, recorded before the camera opens in case Android kills the app. */
export interface PendingPhoto {
  /** Null for a new sheet that has no row yet. */
  sheetId: string | null;
  defectId: string | null;
}

export interface Settings {
  disclaimerAccepted: boolean;
  themeMode: ThemeMode;
  defaultTechnician: string;
  currency: string;
  limits: DefaultLimits;
  /** Null until the user first enters a breaker. */
  standard: Standard | null;
  qaTemplate: string[];
  company: Company;
  instruments: Instrument[];
  lastInstrumentIds: string[];
  includesCostEstimate: boolean;
  pendingPhoto: PendingPhoto | null;
  /** The handover server. While this is null the app makes no request. */
  serverUrl: string | null;
  lastBackupAt: Timestamp | null;
  /** The times of the latest edit and the latest issued PDF that the last backup holds. */
  backedUpChangeTimes: Timestamp[];
  /** The first change that no backup holds, or the last dismissal of the reminder. */
  backupReminderStartedAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAccepted: false,
  themeMode: 'system',
  defaultTechnician: '',
  currency: '$',
  limits: {
    insulationResistance: { limitType: 'min', limit: 1 },
    continuity: { limitType: 'max', limit: 0.5 },
    rcdTrip: { limitType: 'max', limit: 300 },
    earthLoop: { limitType: 'max', limit: 1 },
  },
  standard: null,
  qaTemplate: [
    'Built to the current drawing',
    'Protective device ratings match the design',
    'Terminations tight and marked',
    'Earthing and bonding complete',
    'Test links removed',
    'Covers and barriers refitted',
    'Work area left safe',
  ],
  company: { name: '', contactLine: '', licenceNo: '', logoPath: null },
  instruments: [],
  lastInstrumentIds: [],
  includesCostEstimate: true,
  pendingPhoto: null,
  serverUrl: null,
  lastBackupAt: null,
  backedUpChangeTimes: [],
  backupReminderStartedAt: null,
};

/** Returns the checklist for a new sheet. It is required, so a blank template gives the default. */
export function getQaChecklist(settings: Settings): string[] {
  const items = settings.qaTemplate.map((text) => text.trim()).filter((text) => text !== '');
  return items.length > 0 ? items : DEFAULT_SETTINGS.qaTemplate;
}
