import type { Handover } from '../domain/handover';
import { joinParts } from '../domain/text';
import { t } from '.';

/** "Revision 2 · TS-270108-K4Q9" or "Pack · 12 test sheets" */
export function formatReference({ revision, sheets }: Handover): string {
  return revision === null
    ? joinParts([t('handover.card.pack'), t('report.pack.sheetCount', { count: sheets.length })])
    : joinParts([t('handover.card.revision', { revision }), sheets[0]?.number]);
}

/** Null if the PDF is known to hold no prices. */
export function formatPriceNotice({ includesPrices }: Handover): string | null {
  if (includesPrices === null) return t('handover.card.mayIncludePrices');
  return includesPrices ? t('handover.card.includesPrices') : null;
}
