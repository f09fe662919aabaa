import { z } from 'zod';

import { STANDARDS } from '../../domain/earthLoopLimit';
import { THEME_MODES } from '../../domain/settings';
import { DIRECTORIES } from '../../storage/storage';
import { createPathSchema, instrumentSchema, thresholdSchema } from './valueSchemas';

const minimumSchema = thresholdSchema.extend({ limitType: z.literal('min') });
const maximumSchema = thresholdSchema.extend({ limitType: z.literal('max') });

/** The settings that a backup holds. Parsing drops the rest, which describe one installation. */
export const portableSettingsSchema = z.object({
  themeMode: z.enum(THEME_MODES),
  defaultTechnician: z.string(),
  currency: z.string(),
  limits: z.object({
    insulationResistance: minimumSchema,
    continuity: maximumSchema,
    rcdTrip: maximumSchema,
    earthLoop: maximumSchema,
  }),
  standard: z.enum(STANDARDS).nullable(),
  qaTemplate: z.array(z.string()),
  company: z.object({
    name: z.string(),
    contactLine: z.string(),
    licenceNo: z.string(),
    logoPath: createPathSchema(DIRECTORIES.logos).nullable(),
  }),
  instruments: z.array(instrumentSchema),
  lastInstrumentIds: z.array(z.string()),
  includesCostEstimate: z.boolean(),
  serverUrl: z
    .string()
    .regex(/^https?:\/\//i)
    .nullable(),
});

export type PortableSettings = z.infer<typeof portableSettingsSchema>;
