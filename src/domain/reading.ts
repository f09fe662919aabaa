import type { Breaker } from './earthLoopLimit';
import type { PassLimit, Threshold } from './measurement';
import type { Unit } from './measurementParser';
import type { RcdMultiple, RcdType } from './rcdLimit';
import { isBlank } from './text';

/** In test order: dead tests come before live ones. */
export const READING_KINDS = [
  'continuity',
  'insulationResistance',
  'polarity',
  'earthLoop',
  'rcdTrip',
] as const;
export type ReadingKind = (typeof READING_KINDS)[number];
export type MeasuredKind = Exclude<ReadingKind, 'polarity'>;
export type DefaultLimits = Record<MeasuredKind, Threshold>;

export const UNIT_BY_KIND: Record<MeasuredKind, Unit> = {
  continuity: 'Ω',
  insulationResistance: 'MΩ',
  earthLoop: 'Ω',
  rcdTrip: 'ms',
};

export const PASS_FAIL = ['pass', 'fail'] as const;
export type PassFail = (typeof PASS_FAIL)[number];

/** Where a reading's limit came from, or why it has none. */
export type LimitBasis =
  | { source: 'default' }
  | { source: 'entered' }
  | { source: 'motorWinding' }
  | { source: 'extraLowVoltage' }
  | ({ source: 'breaker' } & Breaker)
  | { source: 'otherDevice' }
  | { source: 'incompleteBreaker' }
  | { source: 'unsupportedVoltage' }
  | { source: 'rcd'; rcdType: RcdType };

export interface Reading {
  id: string;
  /** Null for a reading of the whole sheet. */
  circuitId: string | null;
  kind: ReadingKind;
  conductor: string;
  /** As typed. For polarity it holds only a reason for not testing, such as "N/A". */
  valueText: string;
  /** Polarity only. */
  passFail: PassFail | null;
  /** Insulation resistance only. */
  testVoltageV: number | null;
  /** RCD trip only. */
  rcdMultiple: RcdMultiple | null;
  /** The limit in force. Null for polarity, and while the user has to type one. */
  passLimit: PassLimit | null;
  limitBasis: LimitBasis;
  /** The limit in Settings when the reading was created. Null for polarity. */
  defaultLimit: Threshold | null;
  /** Replaces the computed result. `note` holds the reason. */
  overrideResult: PassFail | null;
  note: string;
  /** The failed reading that this one repeats after a repair. */
  retestOfId: string | null;
}

/** What to measure. */
export type PlannedTest = Pick<Reading, 'kind' | 'conductor'> &
  Partial<Pick<Reading, 'circuitId' | 'testVoltageV' | 'rcdMultiple' | 'passLimit' | 'limitBasis'>>;

export const DEFAULT_TEST_VOLTAGE_V = 500;
export const TEST_VOLTAGES_V = [250, 500, 1000] as const;

export function createReading(id: string, test: PlannedTest, limits: DefaultLimits): Reading {
  const defaultLimit = test.kind === 'polarity' ? null : limits[test.kind];
  return {
    id,
    circuitId: null,
    valueText: '',
    passFail: null,
    testVoltageV: test.kind === 'insulationResistance' ? DEFAULT_TEST_VOLTAGE_V : null,
    rcdMultiple: test.kind === 'rcdTrip' ? 1 : null,
    passLimit: defaultLimit,
    limitBasis: { source: 'default' },
    defaultLimit,
    overrideResult: null,
    note: '',
    retestOfId: null,
    ...test,
  };
}

export function hasLowTestVoltage({ testVoltageV }: Reading): boolean {
  return testVoltageV !== null && testVoltageV < TEST_VOLTAGES_V[0];
}

/** True once the fitter has entered a value, a polarity or a reason for not testing. */
export function hasValue(reading: Reading): boolean {
  return reading.passFail !== null || !isBlank(reading.valueText);
}

export function isLiveTest(kind: ReadingKind): boolean {
  return kind === 'earthLoop' || kind === 'rcdTrip';
}
