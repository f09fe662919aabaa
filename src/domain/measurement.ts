import { parseMeasurement, type Measurement, type Quantity, type Unit } from './measurementParser';

export type Result = 'pass' | 'fail' | 'notTested';

export interface Threshold {
  limitType: 'min' | 'max';
  limit: number;
}

export type PassLimit =
  Threshold | { limitType: 'between'; minimum: number; maximum: number } | { limitType: 'noTrip' };

/** The reason for a result. */
export type Verdict =
  | 'withinLimit'
  | 'belowMinimum'
  | 'aboveMaximum'
  | 'tripped'
  | 'correctPolarity'
  | 'incorrectPolarity'
  | 'empty'
  | 'skipped'
  | 'invalid'
  | 'missingLimit'
  | 'indeterminate';

export const RESULT_BY_VERDICT: Record<Verdict, Result> = {
  withinLimit: 'pass',
  correctPolarity: 'pass',
  belowMinimum: 'fail',
  aboveMaximum: 'fail',
  tripped: 'fail',
  incorrectPolarity: 'fail',
  empty: 'notTested',
  skipped: 'notTested',
  invalid: 'notTested',
  missingLimit: 'notTested',
  indeterminate: 'notTested',
};

type MeasuredRange = Quantity | { type: 'overRange' };

function compareWithMinimum(range: MeasuredRange, minimum: number): Verdict {
  if (range.type === 'overRange' || minimum === 0) return 'withinLimit';
  switch (range.comparator) {
    case '':
      return range.amount.gte(minimum) ? 'withinLimit' : 'belowMinimum';
    case '>':
      return range.amount.gte(minimum) ? 'withinLimit' : 'indeterminate';
    case '<':
      return range.amount.lte(minimum) ? 'belowMinimum' : 'indeterminate';
  }
}

function compareWithMaximum(range: MeasuredRange, maximum: number): Verdict {
  if (range.type === 'overRange') return 'aboveMaximum';
  switch (range.comparator) {
    case '':
      return range.amount.lte(maximum) ? 'withinLimit' : 'aboveMaximum';
    case '>':
      return range.amount.gte(maximum) ? 'aboveMaximum' : 'indeterminate';
    case '<':
      return range.amount.lte(maximum) ? 'withinLimit' : 'indeterminate';
  }
}

function compareWithInterval(range: MeasuredRange, minimum: number, maximum: number): Verdict {
  const lowerVerdict = compareWithMinimum(range, minimum);
  return lowerVerdict === 'withinLimit' ? compareWithMaximum(range, maximum) : lowerVerdict;
}

/** A measurement is a range: it passes if all of it meets `passLimit`, and fails if none does. */
export function judgeMeasurement(measurement: Measurement, passLimit: PassLimit | null): Verdict {
  if (measurement.type !== 'quantity' && measurement.type !== 'overRange') return measurement.type;
  if (passLimit === null) return 'missingLimit';
  switch (passLimit.limitType) {
    case 'min':
      return compareWithMinimum(measurement, passLimit.limit);
    case 'max':
      return compareWithMaximum(measurement, passLimit.limit);
    case 'between':
      return compareWithInterval(measurement, passLimit.minimum, passLimit.maximum);
    case 'noTrip':
      return isBeyondRange(measurement) ? 'withinLimit' : 'tripped';
  }
}

/** True for "OL", "No trip" and ">n": the value was more than the tester can show. */
export function isBeyondRange(measurement: Measurement): boolean {
  if (measurement.type === 'quantity') return measurement.comparator === '>';
  return measurement.type === 'overRange';
}

/** True if both limits are a maximum and `first` is the stricter. */
export function isLowerMaximum(first: PassLimit | null, second: PassLimit | null): boolean {
  return first?.limitType === 'max' && second?.limitType === 'max' && first.limit < second.limit;
}

export function evaluateMeasurement({
  valueText,
  unit,
  limit,
  limitType,
}: Threshold & { valueText: string; unit: Unit }): Result {
  const verdict = judgeMeasurement(parseMeasurement(valueText, unit), { limit, limitType });
  return RESULT_BY_VERDICT[verdict];
}
