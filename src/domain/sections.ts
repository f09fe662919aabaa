import { getOpenDefects } from './defect';
import { listIdentityBlockers, listQaBlockers, type Blocker } from './readiness';
import { hasValue } from './reading';
import { getCurrentReadings, getResult, isUnresolved } from './readingResult';
import { isIsolationProven } from './safety';
import type { Sheet } from './sheet';

/** The parts of a sheet, in the order in which a fitter fills them. */
export const SECTIONS = [
  'Identity',
  'Safety',
  'Readings',
  'Defects',
  'Labels',
  'Photos',
  'Estimate',
  'QA',
] as const;
export type Section = (typeof SECTIONS)[number];

export interface SectionState {
  isComplete: boolean;
  /** Failed or unresolved readings, or open defects. */
  problemCount: number;
}

export const SECTION_BY_BLOCKER: Record<Blocker['type'], Section> = {
  missingSite: 'Identity',
  missingBoard: 'Identity',
  missingSafetyCheck: 'Safety',
  noReadings: 'Readings',
  unresolvedReading: 'Readings',
  missingOverrideReason: 'Readings',
  noPassedReading: 'Readings',
  unansweredQaItem: 'QA',
  missingRecommendation: 'QA',
  missingConditions: 'QA',
  acceptRefused: 'QA',
};

function countProblems(sheet: Sheet, section: Section): number {
  if (section === 'Defects') return getOpenDefects(sheet.defects).length;
  if (section !== 'Readings') return 0;
  return getCurrentReadings(sheet.readings).filter(
    (reading) => getResult(reading) === 'fail' || isUnresolved(reading),
  ).length;
}

function isFilled(sheet: Sheet, section: Section): boolean {
  switch (section) {
    case 'Identity':
      return listIdentityBlockers(sheet).length === 0;
    case 'Safety':
      return isIsolationProven(sheet);
    case 'Readings':
      return sheet.readings.length > 0 && sheet.readings.every(hasValue);
    case 'Defects':
      return sheet.defects.length > 0;
    case 'Labels':
      return sheet.labelStatus !== null;
    case 'Photos':
      return sheet.photos.length > 0;
    case 'Estimate':
      return sheet.labourHours > 0 || sheet.parts.length > 0 || sheet.holdPointAffected;
    case 'QA':
      return listQaBlockers(sheet).length === 0;
  }
}

/** A draft that was left part-way through its tests reopens on them. */
export function getInitialSection({ status, lastReadingId, readings }: Sheet): Section {
  const isMidTest = status === 'draft' && lastReadingId !== null && !readings.every(hasValue);
  return isMidTest ? 'Readings' : 'Identity';
}

export function getSectionState(sheet: Sheet, section: Section): SectionState {
  const problemCount = countProblems(sheet, section);
  return { isComplete: problemCount === 0 && isFilled(sheet, section), problemCount };
}
