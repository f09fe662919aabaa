import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Sheet } from '../../domain/handover.js';
import { getOverallVerdict, sumResultCounts } from '../../domain/verdict.js';
import {
  formatProvisionalRecommendation,
  getVerdictAppearance,
  RESULT_LABELS,
} from '../appearance.js';
import { Headline } from './Headline.js';

export function VerdictCard({ sheets }: { sheets: Sheet[] }): JSX.Element {
  const verdict = getOverallVerdict(sheets);
  const appearance = getVerdictAppearance(verdict);
  const counts = sumResultCounts(sheets);
  const caption = sheets.length > 1 ? `Worst of ${sheets.length} sheets` : 'QA recommendation';

  return (
    <section class={`verdict tone-${appearance.tone}`}>
      <div class="verdict-summary">
        <Headline caption={caption} appearance={appearance} />
        {verdict.isIncomplete && (
          <p>
            <strong>{formatProvisionalRecommendation(verdict)}.</strong> The PDF lists what is
            missing.
          </p>
        )}
        {!verdict.isIncomplete && verdict.recommendation === 'acceptConditional' && (
          <p>The conditions are in the PDF.</p>
        )}
      </div>
      <ul class="counts" aria-label="Readings">
        {RESULT_LABELS.map(([key, label]) => (
          <li class={key === 'fail' && counts.fail > 0 ? 'has-failures' : undefined}>
            <strong>{counts[key]}</strong> {label}
          </li>
        ))}
      </ul>
    </section>
  );
}
