import type { Recommendation, ResultCounts, Sheet } from './handover.js';

export interface Verdict {
  /** Provisional when `isIncomplete` is true. */
  recommendation: Recommendation | null;
  isIncomplete: boolean;
}

/** Ordered from worst to best. */
export const SEVERITIES = ['reject', 'hold', 'incomplete', 'acceptConditional', 'accept'] as const;
export type Severity = (typeof SEVERITIES)[number];

function isAcceptance(recommendation: Recommendation | null): boolean {
  return recommendation === 'accept' || recommendation === 'acceptConditional';
}

/**
 * No recommendation, or an acceptance with a failed reading or no passed one, overrides
 * `isIncomplete: false`.
 */
export function getSheetVerdict({ recommendation, isIncomplete, resultCounts }: Sheet): Verdict {
  const { pass, fail } = resultCounts;
  const isContradictory = isAcceptance(recommendation) && (fail > 0 || pass === 0);
  return { recommendation, isIncomplete: isIncomplete || !recommendation || isContradictory };
}

/** Incompleteness downgrades an acceptance, and never upgrades a Hold or a Reject. */
export function getSeverity({ recommendation, isIncomplete }: Verdict): Severity {
  if (!recommendation || (isIncomplete && isAcceptance(recommendation))) return 'incomplete';
  return recommendation;
}

/** Returns the worst recommendation of `sheets`, incomplete if any sheet is. */
export function getOverallVerdict(sheets: Sheet[]): Verdict {
  const getRank = (sheet: Sheet): number =>
    SEVERITIES.indexOf(sheet.recommendation ?? 'incomplete');
  const worstSheet = sheets.reduce((worst, sheet) =>
    getRank(sheet) < getRank(worst) ? sheet : worst,
  );
  return {
    recommendation: worstSheet.recommendation,
    isIncomplete: sheets.some((sheet) => getSheetVerdict(sheet).isIncomplete),
  };
}

/** Sorts the worst first. Sheets of equal severity keep their order. */
export function sortSheetsBySeverity(sheets: Sheet[]): Sheet[] {
  const getRank = (sheet: Sheet): number => SEVERITIES.indexOf(getSeverity(getSheetVerdict(sheet)));
  return sheets.toSorted((left, right) => getRank(left) - getRank(right));
}

export function sumResultCounts(sheets: Sheet[]): ResultCounts {
  const sumCount = (key: keyof ResultCounts): number =>
    sheets.reduce((total, sheet) => total + sheet.resultCounts[key], 0);
  return {
    pass: sumCount('pass'),
    fail: sumCount('fail'),
    notTested: sumCount('notTested'),
    overridden: sumCount('overridden'),
  };
}
