import type { Circuit } from './circuit';
import {
  EARTH_CONDUCTOR,
  hasWindings,
  INSULATION_PAIRS,
  listConductorChoices,
  PHASE_TO_EARTH,
  POLARITY_CONDUCTORS,
  WINDING_CONDUCTORS,
  type PhaseCount,
} from './conductors';
import type { PlannedTest, ReadingKind } from './reading';
import { isExtraLowVoltage } from './readingLimit';
import type { Sheet } from './sheet';

function planTests(kind: ReadingKind, conductors: string[]): PlannedTest[] {
  return conductors.map((conductor) => ({ kind, conductor }));
}

function planInsulationTests(conductors: string[], voltageV: number | null): PlannedTest[] {
  return planTests('insulationResistance', conductors).map((test) => {
    if (isExtraLowVoltage(voltageV)) {
      return { ...test, testVoltageV: 250, limitBasis: { source: 'extraLowVoltage' } };
    }
    return { ...test, testVoltageV: voltageV !== null && voltageV > 500 ? 1000 : 500 };
  });
}

/** Returns the usual tests for the sheet's equipment type, dead tests first. */
export function planStandardTests(sheet: Sheet, phaseCount: PhaseCount): PlannedTest[] {
  const { equipmentType, protection } = sheet;
  const insulationPairs = hasWindings(equipmentType)
    ? WINDING_CONDUCTORS.slice(0, phaseCount)
    : INSULATION_PAIRS[phaseCount];
  // A cable run is tested before it has a supply, unless the sheet names its breaker.
  const hasSupply = equipmentType !== 'cableRun' || protection.deviceType !== null;
  const hasRcd = equipmentType === 'distributionBoard' || protection.rcdType !== null;
  return [
    ...planTests('continuity', [EARTH_CONDUCTOR]),
    ...planInsulationTests(insulationPairs, sheet.voltageV),
    ...planTests('polarity', [POLARITY_CONDUCTORS[phaseCount]]),
    ...planTests('earthLoop', hasSupply ? PHASE_TO_EARTH[phaseCount] : []),
    ...planTests('rcdTrip', hasRcd ? PHASE_TO_EARTH[phaseCount].slice(0, 1) : []),
  ];
}

/** Returns the tests for one circuit of a board. A spare has none. */
export function planCircuitTests(circuit: Circuit, voltageV: number | null): PlannedTest[] {
  if (circuit.isSpare) return [];
  const phasesToEarth = PHASE_TO_EARTH[circuit.phaseCount];
  const tests = [
    ...planTests('continuity', [EARTH_CONDUCTOR]),
    ...planInsulationTests(phasesToEarth, voltageV),
    ...planTests('polarity', [POLARITY_CONDUCTORS[circuit.phaseCount]]),
    ...planTests('earthLoop', phasesToEarth),
    ...planTests('rcdTrip', circuit.protection.rcdType ? phasesToEarth.slice(0, 1) : []),
  ];
  return tests.map((test) => ({ ...test, circuitId: circuit.id }));
}

/** Returns one more test of `kind`, on the first usual conductor that has no such reading. */
export function planExtraTest(
  sheet: Sheet,
  kind: ReadingKind,
  circuitId: string | null,
): PlannedTest {
  const siblings = sheet.readings.filter(
    (reading) => reading.kind === kind && reading.circuitId === circuitId,
  );
  const choices = listConductorChoices(kind, sheet.equipmentType);
  const unusedChoices = choices.filter(
    (choice) => !siblings.some((reading) => reading.conductor === choice),
  );
  // Further insulation and continuity readings are of other conductors. The rest repeat one.
  const usesNextConductor = kind === 'insulationResistance' || kind === 'continuity';
  const conductor = usesNextConductor ? unusedChoices[0] : (siblings[0]?.conductor ?? choices[0]);
  return { kind, circuitId, conductor: conductor ?? '' };
}
