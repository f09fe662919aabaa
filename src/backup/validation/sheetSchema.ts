import { z } from 'zod';

import { STANDARDS } from '../../domain/earthLoopLimit';
import { RECOMMENDATIONS } from '../../domain/qa';
import { EQUIPMENT_TYPES, LABEL_STATUSES, SHEET_STATUSES, TEST_TYPES } from '../../domain/sheet';
import type { Sheet } from '../../domain/sheet';
import { COLLECTION_SCHEMAS } from './collectionSchemas';
import {
  calendarDateSchema,
  protectionSchema,
  quantitySchema,
  timestampSchema,
} from './valueSchemas';

const sheetSchema = z.object({
  id: z.string(),
  number: z.string().regex(/^[\w-]+$/),
  status: z.enum(SHEET_STATUSES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastExportedAt: timestampSchema.nullable(),

  site: z.string(),
  location: z.string(),
  client: z.string(),
  jobNo: z.string(),
  equipmentType: z.enum(EQUIPMENT_TYPES),
  board: z.string(),
  circuit: z.string(),
  assetTag: z.string(),
  ratingA: quantitySchema.nullable(),
  voltageV: quantitySchema.nullable(),
  technician: z.string(),
  testDate: calendarDateSchema,
  testType: z.enum(TEST_TYPES),

  permitNo: z.string(),
  lockoutRef: z.string(),
  isolationConfirmedAt: timestampSchema.nullable(),
  locksAppliedAt: timestampSchema.nullable(),
  zeroEnergyAt: timestampSchema.nullable(),
  testerProved: z.boolean(),
  supplyRestoredAt: timestampSchema.nullable(),
  supplyRestoredBy: z.string(),

  standard: z.enum(STANDARDS).nullable(),
  protection: protectionSchema,
  lastReadingId: z.string().nullable(),

  labelStatus: z.enum(LABEL_STATUSES).nullable(),
  labelText: z.string(),
  drawingNo: z.string(),
  drawingRev: z.string(),
  asBuiltUpdated: z.boolean(),

  labourHours: quantitySchema,
  labourRate: quantitySchema,
  holdPointAffected: z.boolean(),
  delayDays: quantitySchema,
  estimateNote: z.string(),

  recommendation: z.enum(RECOMMENDATIONS).nullable(),
  conditions: z.string(),
  reviewer: z.string(),

  ...COLLECTION_SCHEMAS,
});

/** `never`, which fails the type check, once `Sheet` allows a value that the schema would refuse. */
type ParsedSheet = Sheet extends z.input<typeof sheetSchema> ? Sheet : never;

export function parseSheet(value: unknown): ParsedSheet {
  return sheetSchema.parse(value);
}
