import { unparse } from 'papaparse';

import type { Circuit } from '../domain/circuit';
import type { Reading } from '../domain/reading';
import { assessReading, getResult, getSupersededIds } from '../domain/readingResult';
import { findRow } from '../domain/rows';
import type { Sheet } from '../domain/sheet';
import { t } from '../i18n';
import { formatProtection, formatTestSetting, getValueParts } from '../i18n/formatReading';
import { sortReadings } from './readingOrder';
import { formatYesNo, getLimitParts } from './reportText';

/** Without it Excel reads the file in the system's code page and garbles "Ω". */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's own pattern misses a formula that has a line break or leading spaces. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

interface CsvRow {
  sheet: Sheet;
  circuit: Circuit | undefined;
  reading: Reading;
  isSuperseded: boolean;
}

type CsvColumn = [heading: string, getCell: (row: CsvRow) => string | number | null | undefined];

const COLUMNS: CsvColumn[] = [
  [t('report.field.sheetNumber'), ({ sheet }) => sheet.number],
  [t('report.field.testDate'), ({ sheet }) => sheet.testDate],
  [t('report.field.client'), ({ sheet }) => sheet.client],
  [t('report.field.jobNo'), ({ sheet }) => sheet.jobNo],
  [t('report.field.site'), ({ sheet }) => sheet.site],
  [t('report.field.board'), ({ sheet }) => sheet.board],
  [t('report.field.assetTag'), ({ sheet }) => sheet.assetTag],
  [t('report.field.circuit'), ({ sheet, circuit }) => circuit?.number ?? sheet.circuit],
  [t('report.field.circuitDescription'), ({ circuit }) => circuit?.description],
  [t('report.field.phases'), ({ circuit }) => circuit?.phaseCount],
  [t('report.field.cableSize'), ({ circuit }) => circuit?.cableSizeMm2],
  [t('report.field.protection'), (row) => formatProtection((row.circuit ?? row.sheet).protection)],
  [t('report.field.test'), ({ reading }) => t(`terms.readingKind.${reading.kind}`)],
  [t('report.field.conductor'), ({ reading }) => reading.conductor],
  [t('report.field.setting'), ({ reading }) => formatTestSetting(reading)],
  [t('report.field.measured'), ({ reading }) => getValueParts(reading).text],
  [t('report.field.unit'), ({ reading }) => getValueParts(reading).unit],
  [t('report.field.limit'), ({ reading }) => getLimitParts(reading).limit],
  [t('report.field.limitBasis'), ({ reading }) => getLimitParts(reading).basis],
  [t('report.field.result'), ({ reading }) => t(`terms.result.${getResult(reading)}`)],
  [t('terms.overridden'), ({ reading }) => formatYesNo(reading.overrideResult !== null)],
  [
    t('report.field.computedResult'),
    ({ reading }) => t(`terms.result.${assessReading(reading).computedResult}`),
  ],
  [t('terms.retest'), ({ reading }) => formatYesNo(reading.retestOfId !== null)],
  [t('terms.superseded'), ({ isSuperseded }) => formatYesNo(isSuperseded)],
  [t('report.field.note'), ({ reading }) => reading.note],
  [t('report.field.technician'), ({ sheet }) => sheet.technician],
];

function listRows(sheet: Sheet): CsvRow[] {
  const supersededIds = getSupersededIds(sheet.readings);
  return sortReadings(sheet).map((reading) => ({
    sheet,
    circuit: findRow(sheet.circuits, reading.circuitId),
    reading,
    isSuperseded: supersededIds.has(reading.id),
  }));
}

/** Returns one row for each reading of `sheets`, superseded ones included. */
export function buildReadingsCsv(sheets: Sheet[]): string {
  const fields = COLUMNS.map(([heading]) => heading);
  const data = sheets.flatMap(listRows).map((row) => COLUMNS.map(([, getCell]) => getCell(row)));
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
