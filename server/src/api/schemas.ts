import { z } from '@hono/zod-openapi';
import { ERROR_STATUSES } from '../domain/errors.js';
import { DECISIONS, RECOMMENDATIONS, STATUSES } from '../domain/handover.js';
import {
  DEFAULT_EXPIRY_DAYS,
  MAX_EXPIRY_DAYS,
  MAX_SHEET_COUNT,
  MAX_TITLE_LENGTH,
} from '../domain/limits.js';
import { createTextSchema } from '../domain/text.js';

const countSchema = z.int().min(0).max(1_000_000);

const resultCountsSchema = z
  .object({ pass: countSchema, fail: countSchema, notTested: countSchema, overridden: countSchema })
  .openapi('ResultCounts');

const sheetSchema = z
  .object({
    sheetNumber: createTextSchema(64).min(1).openapi({ example: 'TS-270108-K4Q9' }),
    revision: z.int().min(1).max(1_000_000),
    title: createTextSchema(MAX_TITLE_LENGTH),
    recommendation: z.enum(RECOMMENDATIONS).nullable(),
    resultCounts: resultCountsSchema,
    isIncomplete: z.boolean(),
  })
  .openapi('Sheet');

export const newHandoverSchema = z
  .object({
    title: createTextSchema(MAX_TITLE_LENGTH),
    site: createTextSchema(MAX_TITLE_LENGTH),
    sheets: z.array(sheetSchema).min(1).max(MAX_SHEET_COUNT),
    sha256: z
      .string()
      .regex(/^[0-9a-fA-F]{64}$/)
      .toLowerCase()
      .describe('SHA-256 of the PDF, in hexadecimal.'),
    sizeBytes: z
      .int()
      .min(1)
      .describe('Size of the PDF, so that an oversized file is refused before its upload.'),
    expiresInDays: z.int().min(1).max(MAX_EXPIRY_DAYS).default(DEFAULT_EXPIRY_DAYS),
    utcOffsetMinutes: z
      .int()
      .min(-720)
      .max(840)
      .default(0)
      .describe("Offset in which the recipient's page prints times: 600 is UTC+10:00."),
  })
  .openapi('NewHandover');

export const createdHandoverSchema = z
  .object({
    id: z.uuid(),
    url: z.url().describe("The recipient's link. It opens once the PDF is uploaded."),
    managementToken: z.string(),
    expiresAt: z.iso.datetime(),
  })
  .openapi('CreatedHandover');

const acknowledgementSchema = z
  .object({
    decision: z.enum(DECISIONS),
    name: z.string(),
    company: z.string(),
    comment: z.string(),
    acknowledgedAt: z.iso.datetime(),
  })
  .openapi('Acknowledgement');

export const handoverStatusSchema = z
  .object({
    id: z.uuid(),
    status: z
      .enum(STATUSES)
      .describe(
        '`revoked` and `expired` take precedence over the decision, which stays in `acknowledgement`.',
      ),
    acknowledgement: z.union([acknowledgementSchema, z.null()]),
    createdAt: z.iso.datetime(),
    expiresAt: z.iso.datetime(),
    revokedAt: z.iso.datetime().nullable(),
  })
  .openapi('HandoverStatus');

export const connectionSchema = z
  .object({ service: z.literal('megohm'), maxPdfBytes: z.int() })
  .openapi('Connection');

export const errorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES)).openapi('ErrorCode'),
      message: z.string().describe('For developers. Clients choose their wording by `code`.'),
    }),
  })
  .openapi('ErrorResponse');
