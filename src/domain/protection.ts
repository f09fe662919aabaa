import type { BreakerCurve } from './earthLoopLimit';
import type { RcdType } from './rcdLimit';

/** The protective devices of a circuit, from which its earth loop and RCD limits derive. */
export interface Protection {
  /** A breaker's curve, or 'other' for a device that has no formula, such as a fuse. */
  deviceType: BreakerCurve | 'other' | null;
  ratingA: number | null;
  /** Used when `deviceType` is 'other'. */
  deviceName: string;
  /** Used when `deviceType` is 'other'. */
  earthLoopLimitOhms: number | null;
  rcdType: RcdType | null;
  rcdRatingMa: number | null;
}

export const NO_PROTECTION: Protection = {
  deviceType: null,
  ratingA: null,
  deviceName: '',
  earthLoopLimitOhms: null,
  rcdType: null,
  rcdRatingMa: null,
};
