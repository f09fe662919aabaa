import { z } from 'zod';

import { isAcceptance, RECOMMENDATIONS } from '../../domain/qa';
import type { handovers } from '../../storage/schema/handovers';
import { DIRECTORIES } from '../../storage/storage';
import { calendarDateSchema, createPathSchema, timestampSchema } from './valueSchemas';

const countSchema = z.int().nonnegative();

const issuedSheetSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    revision: z.int().positive(),
    site: z.string(),
    board: z.string(),
    circuit: z.string(),
    assetTag: z.string(),
    testDate: calendarDateSchema,
    recommendation: z.enum(RECOMMENDATIONS).nullable(),
    circuitCount: countSchema,
    resultCounts: z.record(z.enum(['pass', 'fail', 'notTested', 'overridden']), countSchema),
    isIncomplete: z.boolean(),
  })
  .transform((sheet) => {
    const { pass, fail } = sheet.resultCounts;
    const hasUnearnedAccept = isAcceptance(sheet.recommendation) && (fail > 0 || pass === 0);
    return hasUnearnedAccept ? { ...sheet, isIncomplete: true } : sheet;
  });

export type HandoverRow = typeof handovers.$inferSelect;

export const handoverRowSchema: z.ZodType<HandoverRow> = z.object({
  sequence: z.int(),
  id: z.string(),
  sheetId: z.string().nullable(),
  revision: z.int().positive().nullable(),
  title: z.string(),
  site: z.string(),
  issuedAt: timestampSchema,
  sheets: z.array(issuedSheetSchema),
  contentHash: z.string(),
  filePath: createPathSchema(DIRECTORIES.handovers),
  sha256: z.string(),
  byteCount: countSchema,
  pageCount: countSchema,
  includesPrices: z.boolean().nullable(),
  sortTime: z.int(),
});
