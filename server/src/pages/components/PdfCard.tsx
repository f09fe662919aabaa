import type { JSX } from 'hono/jsx/jsx-runtime';
import { mdiTrayArrowDown } from '@mdi/js';
import type { Handover } from '../../domain/handover.js';
import { formatFileSize, formatTimestamp } from '../format.js';
import { Icon } from './Icon.js';

interface PdfCardProps {
  handover: Handover;
  linkPath: string;
}

export function PdfCard({ handover, linkPath }: PdfCardProps): JSX.Element {
  return (
    <section class="card">
      <h2>Full record</h2>
      <a class="button" href={`${linkPath}/pdf`}>
        <Icon path={mdiTrayArrowDown} />
        {`Download PDF (${formatFileSize(handover.sizeBytes)})`}
      </a>
      <dl>
        <dt>Shared</dt>
        <dd>{formatTimestamp(handover.createdAt, handover.utcOffsetMinutes)}</dd>
        <dt>Available until</dt>
        <dd>{formatTimestamp(handover.expiresAt, handover.utcOffsetMinutes)}</dd>
        <dt>SHA-256 checksum</dt>
        <dd class="checksum">{handover.sha256}</dd>
      </dl>
    </section>
  );
}
