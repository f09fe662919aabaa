import { judgeMeasurement, RESULT_BY_VERDICT, type Result, type Verdict } from './measurement';
import { parseMeasurement, type Measurement } from './measurementParser';
import { UNIT_BY_KIND, type Reading } from './reading';
import { isBlank } from './text';

export interface Assessment {
  measurement: Measurement;
  verdict: Verdict;
  /** The result before any override. */
  computedResult: Result;
  result: Result;
}

export interface ResultCounts {
  pass: number;
  fail: number;
  notTested: number;
  /** Also counted in `pass` or `fail`. */
  overridden: number;
}

/** Readings are immutable, so a key press parses one value instead of the whole sheet. */
const assessmentCache = new WeakMap<Reading, Assessment>();

function parseValue(reading: Reading): Measurement {
  if (reading.kind === 'polarity')
    return { type: isBlank(reading.valueText) ? 'empty' : 'skipped' };
  return parseMeasurement(reading.valueText, UNIT_BY_KIND[reading.kind]);
}

function judgeValue(reading: Reading, measurement: Measurement): Verdict {
  if (reading.kind === 'polarity' && reading.passFail !== null) {
    return reading.passFail === 'pass' ? 'correctPolarity' : 'incorrectPolarity';
  }
  return judgeMeasurement(measurement, reading.passLimit);
}

/** The single source of a reading's result. Results are never stored. */
export function assessReading(reading: Reading): Assessment {
  const cached = assessmentCache.get(reading);
  if (cached) return cached;

  const measurement = parseValue(reading);
  const verdict = judgeValue(reading, measurement);
  const computedResult = RESULT_BY_VERDICT[verdict];
  const result = reading.overrideResult ?? computedResult;
  const assessment = { measurement, verdict, computedResult, result };
  assessmentCache.set(reading, assessment);
  return assessment;
}

export function getResult(reading: Reading): Result {
  return assessReading(reading).result;
}

/** True if the reading has a value that gives neither a pass nor a fail, and no override. */
export function isUnresolved(reading: Reading): boolean {
  const { result, verdict } = assessReading(reading);
  return result === 'notTested' && verdict !== 'empty' && verdict !== 'skipped';
}

/** A reading is superseded once its retest is a pass or a fail. */
export function getSupersededIds(readings: Reading[]): Set<string> {
  const ids = new Set<string>();
  for (const reading of readings) {
    if (reading.retestOfId && getResult(reading) !== 'notTested') ids.add(reading.retestOfId);
  }
  return ids;
}

export function getCurrentReadings(readings: Reading[]): Reading[] {
  const supersededIds = getSupersededIds(readings);
  return readings.filter((reading) => !supersededIds.has(reading.id));
}

/** Superseded readings are not counted. */
export function countResults(readings: Reading[]): ResultCounts {
  const counts: ResultCounts = { pass: 0, fail: 0, notTested: 0, overridden: 0 };
  for (const reading of getCurrentReadings(readings)) {
    counts[getResult(reading)] += 1;
    if (reading.overrideResult !== null) counts.overridden += 1;
  }
  return counts;
}
