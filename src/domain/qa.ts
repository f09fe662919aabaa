import { getOpenDefects } from './defect';
import { countResults } from './readingResult';
import type { Sheet } from './sheet';

export const QA_ANSWERS = ['yes', 'no', 'na'] as const;
export type QaAnswer = (typeof QA_ANSWERS)[number];

export interface QaItem {
  id: string;
  text: string;
  answer: QaAnswer | null;
}

export const RECOMMENDATIONS = ['accept', 'acceptConditional', 'hold', 'reject'] as const;
export type Recommendation = (typeof RECOMMENDATIONS)[number];

/** Why a sheet cannot be accepted. At least one count is above zero. */
export interface AcceptRefusal {
  failedReadingCount: number;
  criticalDefectCount: number;
}

export function isAcceptance(recommendation: Recommendation | null): boolean {
  return recommendation === 'accept' || recommendation === 'acceptConditional';
}

/** Returns null if Accept and Accept with conditions may be chosen. */
export function findAcceptRefusal(sheet: Sheet): AcceptRefusal | null {
  const failedReadingCount = countResults(sheet.readings).fail;
  const criticalDefectCount = getOpenDefects(sheet.defects).filter(
    (defect) => defect.severity === 'critical',
  ).length;
  if (failedReadingCount === 0 && criticalDefectCount === 0) return null;
  return { failedReadingCount, criticalDefectCount };
}

export function countAnswers(qaItems: QaItem[], answer: QaAnswer | null): number {
  return qaItems.filter((item) => item.answer === answer).length;
}
