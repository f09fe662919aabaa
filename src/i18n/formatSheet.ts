import type { AcceptRefusal } from '../domain/qa';
import type { Blocker } from '../domain/readiness';
import type { ResultCounts } from '../domain/readingResult';
import type { Sheet } from '../domain/sheet';
import type { SheetSummary } from '../domain/sheetSummary';
import { isBlank, joinParts } from '../domain/text';
import { t } from '.';
import { formatReadingName } from './formatReading';

type TitleFields = Pick<SheetSummary, 'board' | 'circuit' | 'assetTag' | 'circuitCount'>;

/** "DB-03 · Circuit 12" or "DB-03 · 24 circuits". The asset tag stands in for a missing board. */
export function formatSheetTitle(sheet: Sheet | TitleFields): string {
  const count = 'circuits' in sheet ? sheet.circuits.length : sheet.circuitCount;
  const asset = isBlank(sheet.board) ? sheet.assetTag : sheet.board;
  const scope =
    isBlank(sheet.circuit) && count > 0 ? t('terms.circuitCount', { count }) : sheet.circuit;
  return joinParts([asset, scope]) || t('terms.untitledSheet');
}

/** "5 pass · 1 fail · 1 not tested", without the counts that are zero. */
export function formatResultCounts(counts: ResultCounts): string {
  const parts = (['pass', 'fail', 'notTested', 'overridden'] as const).map(
    (key) => counts[key] > 0 && t(`terms.resultCount.${key}`, { total: counts[key] }),
  );
  return joinParts(parts) || t('terms.noReadings');
}

/** Says what to do about `blocker`. */
export function formatBlocker(blocker: Blocker, sheet: Sheet): string {
  switch (blocker.type) {
    case 'missingSafetyCheck':
      return t(`terms.blocker.${blocker.check}`);
    case 'unresolvedReading':
    case 'missingOverrideReason':
      return t(`terms.blocker.${blocker.type}`, {
        reading: formatReadingName(blocker.reading, sheet.circuits),
      });
    case 'unansweredQaItem':
      return t('terms.blocker.unansweredQaItem', { item: blocker.item.text });
    default:
      return t(`terms.blocker.${blocker.type}`);
  }
}

/** "1 reading failed and 2 critical defects are open" */
export function formatAcceptRefusal(refusal: AcceptRefusal): string {
  const { failedReadingCount, criticalDefectCount } = refusal;
  const reasons = [
    failedReadingCount > 0 && t('qa.refusal.failedReadings', { count: failedReadingCount }),
    criticalDefectCount > 0 && t('qa.refusal.criticalDefects', { count: criticalDefectCount }),
  ];
  return joinParts(reasons, t('qa.refusal.separator'));
}
