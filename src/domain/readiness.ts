import { findAcceptRefusal, isAcceptance, type QaItem } from './qa';
import type { Reading } from './reading';
import { countResults, getCurrentReadings, isUnresolved } from './readingResult';
import { listMissingSafetyChecks, type SafetyCheck } from './safety';
import type { Sheet } from './sheet';
import { isBlank } from './text';

/** Something that must be done before a sheet can be marked ready. */
export type Blocker =
  | { type: 'missingSite' }
  | { type: 'missingBoard' }
  | { type: 'missingSafetyCheck'; check: SafetyCheck }
  | { type: 'noReadings' }
  | { type: 'unresolvedReading'; reading: Reading }
  | { type: 'missingOverrideReason'; reading: Reading }
  | { type: 'noPassedReading' }
  | { type: 'unansweredQaItem'; item: QaItem }
  | { type: 'missingRecommendation' }
  | { type: 'missingConditions' }
  | { type: 'acceptRefused' };

export function listIdentityBlockers(sheet: Sheet): Blocker[] {
  const blockers: Blocker[] = [];
  if (isBlank(sheet.site)) blockers.push({ type: 'missingSite' });
  if (isBlank(sheet.board) && isBlank(sheet.assetTag)) blockers.push({ type: 'missingBoard' });
  return blockers;
}

function listSafetyBlockers(sheet: Sheet): Blocker[] {
  return listMissingSafetyChecks(sheet).map((check) => ({ type: 'missingSafetyCheck', check }));
}

function listReadingBlockers(sheet: Sheet): Blocker[] {
  if (sheet.readings.length === 0) return [{ type: 'noReadings' }];
  const blockers: Blocker[] = [];
  for (const reading of getCurrentReadings(sheet.readings)) {
    if (isUnresolved(reading)) blockers.push({ type: 'unresolvedReading', reading });
    if (reading.overrideResult !== null && isBlank(reading.note)) {
      blockers.push({ type: 'missingOverrideReason', reading });
    }
  }
  if (isAcceptance(sheet.recommendation) && countResults(sheet.readings).pass === 0) {
    blockers.push({ type: 'noPassedReading' });
  }
  return blockers;
}

export function listQaBlockers(sheet: Sheet): Blocker[] {
  const blockers: Blocker[] = sheet.qaItems
    .filter((item) => item.answer === null)
    .map((item) => ({ type: 'unansweredQaItem', item }));
  if (sheet.recommendation === null) blockers.push({ type: 'missingRecommendation' });
  if (sheet.recommendation === 'acceptConditional' && isBlank(sheet.conditions)) {
    blockers.push({ type: 'missingConditions' });
  }
  if (isAcceptance(sheet.recommendation) && findAcceptRefusal(sheet)) {
    blockers.push({ type: 'acceptRefused' });
  }
  return blockers;
}

/** Returns the readiness blockers in the order of the editor's tabs. */
export function listBlockers(sheet: Sheet): Blocker[] {
  return [
    ...listIdentityBlockers(sheet),
    ...listSafetyBlockers(sheet),
    ...listReadingBlockers(sheet),
    ...listQaBlockers(sheet),
  ];
}

export function isIncomplete(sheet: Sheet): boolean {
  return listBlockers(sheet).length > 0;
}

/** True for a Ready or Exported sheet with no blockers. Only such a sheet can be signed. */
export function isReadyForHandover(sheet: Sheet): boolean {
  return sheet.status !== 'draft' && !isIncomplete(sheet);
}

/** Returns `sheet` unchanged unless it is a draft with no blockers. */
export function markReady(sheet: Sheet): Sheet {
  return sheet.status === 'draft' && !isIncomplete(sheet) ? { ...sheet, status: 'ready' } : sheet;
}
