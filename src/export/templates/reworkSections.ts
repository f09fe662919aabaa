import type { Defect } from '../../domain/defect';
import { computeEstimateTotals, computePartTotal } from '../../domain/estimate';
import type { Sheet } from '../../domain/sheet';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/formatValues';
import { html, type Html, type HtmlValue } from '../html';
import { formatHoldPoint, formatQuantity } from '../reportText';
import { renderChip } from './chips';
import { EMPTY_VALUE, renderFieldRows, renderSection, type Field } from './layout';
import { renderTables, type Column } from './table';

const DEFECT_COLUMNS: Column[] = [
  [t('report.field.number'), 6],
  [t('report.field.defect'), 33],
  [t('report.field.severity'), 10],
  [t('report.field.action'), 30],
  [t('report.field.status'), 14],
  [t('report.field.photo'), 7, 'right'],
];

const ESTIMATE_COLUMNS: Column[] = [
  [t('report.field.item'), 52],
  [t('report.field.quantity'), 12, 'right'],
  [t('report.field.unitCost'), 17, 'right'],
  [t('report.field.amount'), 19, 'right'],
];

/** Returns the description, severity and action cells of a defect. */
export function listDefectCells({ description, severity, action }: Defect): HtmlValue[] {
  const severityLabel = t(`terms.severity.${severity}`);
  return [
    description.trim() || t('report.noDescription'),
    severity === 'critical' ? html`<b>${severityLabel}</b>` : severityLabel,
    action.trim() || EMPTY_VALUE,
  ];
}

export function renderDefects({ defects, photos }: Sheet): Html {
  const rows = defects.map((defect, index) => {
    const photoIndex = photos.findIndex((photo) => photo.id === defect.photoId);
    const tone = defect.status === 'open' ? 'fail' : 'pass';
    const status = renderChip(t(`terms.defectStatus.${defect.status}`), tone);
    const photoNumber = photoIndex < 0 ? EMPTY_VALUE : photoIndex + 1;
    return { cells: [index + 1, ...listDefectCells(defect), status, photoNumber] };
  });
  const blocks = rows.length > 0 ? renderTables(DEFECT_COLUMNS, rows) : [t('report.noDefects')];
  return renderSection(t('report.section.defects'), blocks);
}

export function renderEstimate(sheet: Sheet, currency: string): Html {
  const { labourHours, labourRate, parts } = sheet;
  if (labourHours === 0 && labourRate === 0 && parts.length === 0) return html``;

  const formatAmount = (amount: number): string => formatMoney(amount, currency);
  const { labourTotal, partsTotal, total } = computeEstimateTotals(sheet);
  const subtotals = joinParts([
    `${t('report.field.labour')} ${formatAmount(labourTotal)}`,
    `${t('report.field.parts')} ${formatAmount(partsTotal)}`,
  ]);
  const rows = [
    [
      t('report.field.labour'),
      formatQuantity(labourHours, 'h'),
      formatAmount(labourRate),
      formatAmount(labourTotal),
    ],
    ...parts.map((part) => [
      part.description.trim() || t('report.unnamedPart'),
      part.qty,
      formatAmount(part.unitCost),
      formatAmount(computePartTotal(part)),
    ]),
    [
      html`<small>${subtotals}</small>`,
      '',
      html`<b>${t('report.field.total')}</b>`,
      html`<b>${formatAmount(total)}</b>`,
    ],
  ].map((cells) => ({ cells }));
  return renderSection(t('report.section.estimate'), renderTables(ESTIMATE_COLUMNS, rows));
}

export function renderHoldPoint(sheet: Sheet): Html {
  const fields: Field[] = [
    [t('report.field.holdPoint'), formatHoldPoint(sheet)],
    [t('report.field.delay'), t('report.dayCount', { count: sheet.delayDays })],
    [t('report.field.note'), sheet.estimateNote],
  ];
  return renderSection(t('report.section.holdPoint'), renderFieldRows(fields));
}
