import {
  INCOMPLETE_APPEARANCE,
  RECOMMENDATION_APPEARANCE,
  type Appearance,
} from '../../components/stateAppearance';
import type { SheetOutcome } from '../../export/reportText';

/** The headline of an export: "Incomplete", or else the recommendation. */
export function getOutcomeAppearance({ recommendation, isIncomplete }: SheetOutcome): Appearance {
  return isIncomplete || recommendation === null
    ? INCOMPLETE_APPEARANCE
    : RECOMMENDATION_APPEARANCE[recommendation];
}
