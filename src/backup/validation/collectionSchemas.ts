import { z } from 'zod';

import { PHASE_COUNTS } from '../../domain/conductors';
import { DEFECT_STATUSES, SEVERITIES } from '../../domain/defect';
import { BREAKER_CURVES, STANDARDS } from '../../domain/earthLoopLimit';
import { QA_ANSWERS } from '../../domain/qa';
import { RCD_MULTIPLES, RCD_TYPES } from '../../domain/rcdLimit';
import { PASS_FAIL, READING_KINDS } from '../../domain/reading';
import { SIGNATURE_ROLES } from '../../domain/signature';
import { DIRECTORIES } from '../../storage/storage';
import {
  createPathSchema,
  instrumentSchema,
  protectionSchema,
  quantitySchema,
  thresholdSchema,
  timestampSchema,
} from './valueSchemas';

const circuitSchema = z.object({
  id: z.string(),
  number: z.string(),
  description: z.string(),
  phaseCount: z.literal(PHASE_COUNTS),
  cableSizeMm2: quantitySchema.nullable(),
  protection: protectionSchema,
  isSpare: z.boolean(),
});

const passLimitSchema = z.discriminatedUnion('limitType', [
  thresholdSchema,
  z.object({ limitType: z.literal('between'), minimum: quantitySchema, maximum: quantitySchema }),
  z.object({ limitType: z.literal('noTrip') }),
]);

const limitBasisSchema = z.discriminatedUnion('source', [
  z.object({ source: z.enum(['default', 'entered', 'motorWinding', 'extraLowVoltage']) }),
  z.object({ source: z.enum(['otherDevice', 'incompleteBreaker', 'unsupportedVoltage']) }),
  z.object({ source: z.literal('rcd'), rcdType: z.enum(RCD_TYPES) }),
  z.object({
    source: z.literal('breaker'),
    standard: z.enum(STANDARDS),
    curve: z.enum(BREAKER_CURVES),
    ratingA: z.number().positive(),
  }),
]);

const readingSchema = z.object({
  id: z.string(),
  circuitId: z.string().nullable(),
  kind: z.enum(READING_KINDS),
  conductor: z.string(),
  valueText: z.string(),
  passFail: z.enum(PASS_FAIL).nullable(),
  testVoltageV: quantitySchema.nullable(),
  rcdMultiple: z.literal(RCD_MULTIPLES).nullable(),
  passLimit: passLimitSchema.nullable(),
  limitBasis: limitBasisSchema,
  defaultLimit: thresholdSchema.nullable(),
  overrideResult: z.enum(PASS_FAIL).nullable(),
  note: z.string(),
  retestOfId: z.string().nullable(),
});

const defectSchema = z.object({
  id: z.string(),
  description: z.string(),
  severity: z.enum(SEVERITIES),
  action: z.string(),
  status: z.enum(DEFECT_STATUSES),
  photoId: z.string().nullable(),
});

const photoSchema = z.object({
  id: z.string(),
  fileUri: createPathSchema(DIRECTORIES.photos),
  caption: z.string(),
  takenAt: timestampSchema,
  width: quantitySchema,
  height: quantitySchema,
});

const partSchema = z.object({
  id: z.string(),
  description: z.string(),
  qty: quantitySchema,
  unitCost: quantitySchema,
});

const qaItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  answer: z.enum(QA_ANSWERS).nullable(),
});

const signatureSchema = z.object({
  id: z.string(),
  role: z.enum(SIGNATURE_ROLES),
  name: z.string(),
  signedAt: timestampSchema,
  pathData: z.string().regex(/^[mlhvcsqtaz\d\s.,-]*$/i),
});

export const COLLECTION_SCHEMAS = {
  circuits: z.array(circuitSchema),
  readings: z.array(readingSchema),
  defects: z.array(defectSchema),
  photos: z.array(photoSchema),
  parts: z.array(partSchema),
  qaItems: z.array(qaItemSchema),
  instruments: z.array(instrumentSchema),
  signatures: z.array(signatureSchema),
};
