import type { Standard } from './earthLoopLimit';
import type { PassLimit } from './measurement';
import type { Protection } from './protection';

export const RCD_TYPES = ['general', 'selective', 'typeI'] as const;
export type RcdType = (typeof RCD_TYPES)[number];

/** The test current as a multiple of the RCD's rated residual current. */
export const RCD_MULTIPLES = [0.5, 1, 2, 5] as const;
export type RcdMultiple = (typeof RCD_MULTIPLES)[number];

const TRIP_TIMES_MS: Record<RcdType, Record<Exclude<RcdMultiple, 0.5>, PassLimit>> = {
  general: {
    1: { limitType: 'max', limit: 300 },
    2: { limitType: 'max', limit: 150 },
    5: { limitType: 'max', limit: 40 },
  },
  selective: {
    1: { limitType: 'between', minimum: 130, maximum: 500 },
    2: { limitType: 'between', minimum: 60, maximum: 200 },
    5: { limitType: 'between', minimum: 50, maximum: 150 },
  },
  typeI: {
    1: { limitType: 'max', limit: 40 },
    2: { limitType: 'max', limit: 40 },
    5: { limitType: 'max', limit: 40 },
  },
};

const MAX_TYPE_I_RATING_MA = 10;

/**
 * An unnamed RCD counts as general. Under AS/NZS 3000, one of up to 10 mA is Type I, and that
 * stricter rule also applies until the sheet has a standard.
 */
export function resolveRcdType(
  { rcdType, rcdRatingMa }: Protection,
  standard: Standard | null,
): RcdType {
  const hasTypeIRating = rcdRatingMa !== null && rcdRatingMa <= MAX_TYPE_I_RATING_MA;
  if (rcdType === 'general' && standard !== 'bs7671' && hasTypeIRating) return 'typeI';
  return rcdType ?? 'general';
}

export function getRcdLimit(rcdType: RcdType, multiple: RcdMultiple): PassLimit {
  return multiple === 0.5 ? { limitType: 'noTrip' } : TRIP_TIMES_MS[rcdType][multiple];
}
