import type { Photo } from '../../domain/photo';
import { t } from '../../i18n';
import { splitByWeight } from '../../domain/batches';
import { html, type Html } from '../html';
import { formatZonedTimestamp } from '../reportText';
import { renderSection } from './layout';

const PHOTOS_PER_ROW = 2;

export interface PrintPhoto extends Photo {
  /** Counts from 1 in the sheet's order, missing photos included. */
  number: number;
  /** Null if the file is missing. */
  jpegBase64: string | null;
}

function renderFigure({ number, caption, takenAt, jpegBase64 }: PrintPhoto): Html {
  const image =
    jpegBase64 === null
      ? t('report.missingPhoto', { number })
      : html`<img alt="" src="data:image/jpeg;base64,${jpegBase64}" />`;
  return html`<figure>
    <div class="row frame">${image}</div>
    <p><b>${t('terms.photoNumber', { number })}</b> ${caption}</p>
    <small>${formatZonedTimestamp(takenAt)}</small>
  </figure>`;
}

export function renderPhotos(photos: PrintPhoto[]): Html {
  const rows = splitByWeight(photos, PHOTOS_PER_ROW).map(
    (row) => html`<div class="row photos">${row.map(renderFigure)}</div>`,
  );
  const isFirstBatch = photos[0]?.number === 1;
  return renderSection(t(`report.section.${isFirstBatch ? 'photos' : 'photosContinued'}`), rows);
}
