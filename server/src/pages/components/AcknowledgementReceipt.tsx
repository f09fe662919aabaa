import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Acknowledgement } from '../../domain/handover.js';
import { DECISION_APPEARANCES } from '../appearance.js';
import { formatTimestamp } from '../format.js';
import { AuthorityNotice } from './AuthorityNotice.js';
import { Headline } from './Headline.js';

interface AcknowledgementReceiptProps {
  acknowledgement: Acknowledgement;
  utcOffsetMinutes: number;
}

export function AcknowledgementReceipt({
  acknowledgement,
  utcOffsetMinutes,
}: AcknowledgementReceiptProps): JSX.Element {
  const { decision, name, company, comment, acknowledgedAt } = acknowledgement;
  return (
    <section class="card">
      <Headline caption="Acknowledged" appearance={DECISION_APPEARANCES[decision]} />
      <dl>
        <dt>Name</dt>
        <dd>{name}</dd>
        {company && (
          <>
            <dt>Company</dt>
            <dd>{company}</dd>
          </>
        )}
        <dt>When</dt>
        <dd>{formatTimestamp(new Date(acknowledgedAt), utcOffsetMinutes)}</dd>
      </dl>
      {comment && <blockquote>{comment}</blockquote>}
      <AuthorityNotice />
      <p class="secondary">This acknowledgement is final. The sender can see it in Megohm.</p>
    </section>
  );
}
