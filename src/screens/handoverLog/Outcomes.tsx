import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { SheetSummary } from '../../domain/sheetSummary';
import { formatProvisional, type SheetOutcome } from '../../export/reportText';
import { formatResultCounts } from '../../i18n/formatSheet';
import { getOutcomeAppearance } from './outcomeAppearance';

export function SheetOutcomeRow({ sheet }: { sheet: Omit<SheetSummary, 'status'> }): ReactNode {
  return (
    <>
      <Row wraps>
        <Badge {...getOutcomeAppearance(sheet)} />
        <Text preset="secondary" color="neutral">
          {formatResultCounts(sheet.resultCounts)}
        </Text>
      </Row>
      {sheet.isIncomplete && sheet.recommendation && (
        <Text preset="secondary" color="neutral">
          {formatProvisional(sheet)}
        </Text>
      )}
    </>
  );
}

/** One badge for each headline in a pack, with the number of sheets that have it. */
export function PackOutcomeRow({ sheets }: { sheets: SheetOutcome[] }): ReactNode {
  const appearances = sheets.map(getOutcomeAppearance);
  return (
    <Row wraps>
      {[...new Set(appearances)].map((appearance) => {
        const count = appearances.filter((other) => other === appearance).length;
        return (
          <Badge key={appearance.label} {...appearance} label={`${count} ${appearance.label}`} />
        );
      })}
    </Row>
  );
}
