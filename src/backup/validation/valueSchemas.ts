import { z } from 'zod';

import { BREAKER_CURVES } from '../../domain/earthLoopLimit';
import { RCD_TYPES } from '../../domain/rcdLimit';

/**
 * The schemas check types and no input limits, because a value that any version of the app stored
 * must restore.
 */

export const timestampSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso.date();
export const quantitySchema = z.number().nonnegative();

/** Accepts only a plain file name directly in `directory`, so no path can lead out of it. */
export function createPathSchema(directory: string): z.ZodString {
  return z.string().regex(new RegExp(`^${directory}/[\\w-]{1,64}\\.[a-z]{3}$`));
}

export const thresholdSchema = z.object({
  limitType: z.enum(['min', 'max']),
  limit: quantitySchema,
});

export const protectionSchema = z.object({
  deviceType: z.enum([...BREAKER_CURVES, 'other']).nullable(),
  ratingA: quantitySchema.nullable(),
  deviceName: z.string(),
  earthLoopLimitOhms: quantitySchema.nullable(),
  rcdType: z.enum(RCD_TYPES).nullable(),
  rcdRatingMa: quantitySchema.nullable(),
});

export const instrumentSchema = z.object({
  id: z.string(),
  model: z.string(),
  serialNo: z.string(),
  calibrationDueDate: calendarDateSchema.nullable(),
});
