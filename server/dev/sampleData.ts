import { hash, randomBytes } from 'node:crypto';
import type { z } from 'zod';
import type { newHandoverSchema } from '../src/api/schemas.js';
import type { Sheet } from '../src/domain/handover.js';

type NewHandover = z.input<typeof newHandoverSchema>;

/** Returns incompressible bytes behind the PDF signature. */
export function buildPdf(sizeBytes: number): Buffer {
  const pdf = randomBytes(sizeBytes);
  pdf.write('%PDF-1.7\n');
  return pdf;
}

export function buildSheet(overrides: Partial<Sheet> = {}): Sheet {
  return {
    sheetNumber: 'TS-270108-K4Q9',
    revision: 1,
    title: 'DB-03 · Circuit 12',
    recommendation: 'accept',
    resultCounts: { pass: 7, fail: 0, notTested: 0, overridden: 0 },
    isIncomplete: false,
    ...overrides,
  };
}

export function buildNewHandover(pdf: Buffer, overrides: Partial<NewHandover> = {}): NewHandover {
  return {
    title: 'DB-03 · Circuit 12',
    site: 'Plant B',
    sheets: [buildSheet()],
    sha256: hash('sha256', pdf),
    sizeBytes: pdf.length,
    ...overrides,
  };
}
