import Big from 'big.js';

export const STANDARDS = ['asnzs3000', 'bs7671'] as const;
export type Standard = (typeof STANDARDS)[number];

export const BREAKER_CURVES = ['B', 'C', 'D'] as const;
export type BreakerCurve = (typeof BREAKER_CURVES)[number];

export interface Breaker {
  standard: Standard;
  curve: BreakerCurve;
  ratingA: number;
}

interface Formula {
  voltageV: number;
  /** The multiple of the rating at which each curve trips within 0.4 s. */
  tripMultiples: Record<BreakerCurve, number>;
  decimalPlaces: number;
  /** Allows for conductors that are colder during the test than in service. */
  measuredFactor: number;
}

/** AS/NZS 3000 Table 8.1 and BS 7671 Table 41.3. */
const FORMULAS: Record<Standard, Formula> = {
  asnzs3000: {
    voltageV: 230,
    tripMultiples: { B: 4, C: 7.5, D: 12.5 },
    decimalPlaces: 1,
    measuredFactor: 1,
  },
  bs7671: {
    voltageV: 218.5,
    tripMultiples: { B: 5, C: 10, D: 20 },
    decimalPlaces: 2,
    measuredFactor: 0.8,
  },
};

const SUPPORTED_VOLTAGES_V = [230, 240, 400, 415];

/** The formulas hold only for 230 V to earth, which a sheet with no voltage is taken to have. */
export function supportsEarthLoopFormula(voltageV: number | null): boolean {
  return voltageV === null || SUPPORTED_VOLTAGES_V.includes(voltageV);
}

export function computeEarthLoopLimit({ standard, curve, ratingA }: Breaker): {
  tabulatedOhms: number;
  limitOhms: number;
} {
  const { voltageV, tripMultiples, decimalPlaces, measuredFactor } = FORMULAS[standard];
  const tripCurrentA = new Big(tripMultiples[curve]).times(ratingA);
  const tabulated = new Big(voltageV).div(tripCurrentA).round(decimalPlaces, Big.roundHalfUp);
  const limit = tabulated.times(measuredFactor).round(decimalPlaces, Big.roundHalfUp);
  return { tabulatedOhms: tabulated.toNumber(), limitOhms: limit.toNumber() };
}
