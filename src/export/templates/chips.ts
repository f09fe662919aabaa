import type { Result } from '../../domain/measurement';
import type { Recommendation } from '../../domain/qa';
import { t } from '../../i18n';
import type { Tone } from '../../theme/colors';
import { html, type Html } from '../html';
import type { SheetOutcome } from '../reportText';

/** Keeps a pass and a fail apart on a monochrome print. */
const MARK_BY_TONE: Partial<Record<Tone, string>> = { pass: '✓ ', fail: '✗ ' };

const TONE_BY_RECOMMENDATION: Record<Recommendation, Tone> = {
  accept: 'pass',
  acceptConditional: 'warning',
  hold: 'warning',
  reject: 'fail',
};

export function getOutcomeTone({ recommendation, isIncomplete }: SheetOutcome): Tone {
  return isIncomplete || recommendation === null ? 'fail' : TONE_BY_RECOMMENDATION[recommendation];
}

export function renderChip(label: string, tone: Tone): Html {
  return html`<span class="chip ${tone}">${MARK_BY_TONE[tone]}${label}</span>`;
}

export function renderResultChip(result: Result): Html {
  return renderChip(t(`terms.result.${result}`), result === 'notTested' ? 'neutral' : result);
}
