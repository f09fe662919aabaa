import { applyChanges, findRow, upsertRow } from './rows';
import type { Sheet } from './sheet';

export const SEVERITIES = ['minor', 'major', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const DEFECT_STATUSES = ['open', 'rectified'] as const;
export type DefectStatus = (typeof DEFECT_STATUSES)[number];

export interface Defect {
  id: string;
  description: string;
  severity: Severity;
  action: string;
  status: DefectStatus;
  photoId: string | null;
}

export function createDefect(id: string): Defect {
  return { id, description: '', severity: 'minor', action: '', status: 'open', photoId: null };
}

export function getOpenDefects(defects: Defect[]): Defect[] {
  return defects.filter((defect) => defect.status === 'open');
}

/** Creates the defect if the sheet has none with `defectId`, so an untouched form adds nothing. */
export function updateDefect(sheet: Sheet, defectId: string, changes: Partial<Defect>): Sheet {
  const defect = findRow(sheet.defects, defectId) ?? createDefect(defectId);
  return applyChanges(sheet, { defects: upsertRow(sheet.defects, { ...defect, ...changes }) });
}

/** The defect takes the reading's id, so logging it again finds it instead of adding another. */
export function addReadingDefect(sheet: Sheet, readingId: string, description: string): Sheet {
  if (findRow(sheet.defects, readingId)) return sheet;
  return updateDefect(sheet, readingId, { description, severity: 'major' });
}
