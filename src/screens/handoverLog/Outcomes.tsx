import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import type { Appearance } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import type { SheetSummary } from '../../domain/sheetSummary';
import { formatProvisional, type SheetOutcome } from '../../export/reportText';
import { formatResultCounts } from '../../i18n/formatSheet';
import { getOutcomeAppearance } from './outcomeAppearance';

interface OutcomeProps {
  /** Shows the outcome in grey, since it may no longer stand. */
  isSuperseded?: boolean;
}

function OutcomeBadge({ isSuperseded, tone, ...props }: Appearance & OutcomeProps): ReactNode {
  return <Badge {...props} tone={isSuperseded ? 'neutral' : tone} />;
}

export function SheetOutcomeRow({
  sheet,
  isSuperseded,
}: OutcomeProps & { sheet: Omit<SheetSummary, 'status'> }): ReactNode {
  return (
    <>
      <Row wraps>
        <OutcomeBadge {...getOutcomeAppearance(sheet)} isSuperseded={isSuperseded} />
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
export function PackOutcomeRow({
  sheets,
  isSuperseded,
}: OutcomeProps & { sheets: SheetOutcome[] }): ReactNode {
  const appearances = sheets.map(getOutcomeAppearance);
  return (
    <Row wraps>
      {[...new Set(appearances)].map((appearance) => {
        const count = appearances.filter((other) => other === appearance).length;
        return (
          <OutcomeBadge
            key={appearance.label}
            {...appearance}
            isSuperseded={isSuperseded}
            label={`${count} ${appearance.label}`}
          />
        );
      })}
    </Row>
  );
}
