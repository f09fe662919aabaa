import stringify from 'fast-json-stable-stringify';

import type { Settings } from '../domain/settings';
import type { Sheet } from '../domain/sheet';
import { serializeSheetContent } from '../domain/sheetContent';
import { isBlank } from '../domain/text';
import { t } from '../i18n';
import type { ExportJob } from './exportJob';

/** The company details as they print. */
export interface Letterhead {
  name: string;
  contactLine: string;
  licenceLine: string;
  /** Null if there is no logo or its file is missing. */
  logoPath: string | null;
}

/** Every input of a sheet's PDF, apart from its revision number and time of issue. */
export interface ReportContent {
  sheet: Sheet;
  letterhead: Letterhead;
  /** Null if the cost estimate is left out. */
  costCurrency: string | null;
  missingPhotoIds: string[];
}

/** Names the holder, because a sheet's technician can differ from `defaultTechnician`. */
function formatLicence({ company, defaultTechnician }: Settings): string {
  if (isBlank(company.licenceNo)) return '';
  const values = { licenceNo: company.licenceNo.trim(), holder: defaultTechnician.trim() };
  return t(values.holder === '' ? 'report.licence' : 'report.licenceWithHolder', values);
}

export async function loadLetterhead({ settings, storage }: ExportJob): Promise<Letterhead> {
  const { name, contactLine, logoPath } = settings.company;
  const hasLogo = logoPath !== null && (await storage.documents.hasFile(logoPath));
  return {
    name: name.trim(),
    contactLine: contactLine.trim(),
    licenceLine: formatLicence(settings),
    logoPath: hasLogo ? logoPath : null,
  };
}

export async function loadReportContent(job: ExportJob, sheet: Sheet): Promise<ReportContent> {
  const missingPhotoIds: string[] = [];
  for (const photo of sheet.photos) {
    if (!(await job.storage.documents.hasFile(photo.fileUri))) missingPhotoIds.push(photo.id);
  }
  const costCurrency = job.settings.includesCostEstimate ? job.settings.currency : null;
  return { sheet, letterhead: await loadLetterhead(job), costCurrency, missingPhotoIds };
}

/** The labour rate prints even with no hours, so a total of zero can still show a price. */
export function hasPrices({ sheet, costCurrency }: ReportContent): boolean {
  if (costCurrency === null) return false;
  return sheet.labourRate > 0 || sheet.parts.some((part) => part.unitCost > 0);
}

/** Returns the SHA-256 of the canonical JSON of `value`. */
export function hashValue({ services }: ExportJob, value: object): Promise<string> {
  return services.cryptography.computeSha256(new TextEncoder().encode(stringify(value)));
}

export function hashReportContent(job: ExportJob, content: ReportContent): Promise<string> {
  return hashValue(job, { ...content, sheet: serializeSheetContent(content.sheet) });
}
