import isEqual from 'fast-deep-equal';

import { isWindingConductor } from './conductors';
import { computeEarthLoopLimit, supportsEarthLoopFormula } from './earthLoopLimit';
import { isLowerMaximum } from './measurement';
import type { Protection } from './protection';
import { getRcdLimit, resolveRcdType } from './rcdLimit';
import type { Reading } from './reading';
import { applyChanges, findRow, mapRows } from './rows';
import type { Sheet } from './sheet';

type LimitFields = Pick<Reading, 'passLimit' | 'limitBasis'>;

const MOTOR_WINDING_MINIMUM_MEGOHMS = 5;
const EXTRA_LOW_VOLTAGE_MINIMUM_MEGOHMS = 0.5;
const MAX_EXTRA_LOW_VOLTAGE_V = 50;

/** The sheet fields that `deriveLimit` reads, besides the protection of each circuit. */
const LIMIT_INPUTS = ['protection', 'standard', 'voltageV', 'equipmentType'] as const;

export function isExtraLowVoltage(voltageV: number | null): boolean {
  return voltageV !== null && voltageV > 0 && voltageV <= MAX_EXTRA_LOW_VOLTAGE_V;
}

function getDefaultLimit(reading: Reading): LimitFields {
  return { passLimit: reading.defaultLimit, limitBasis: { source: 'default' } };
}

function deriveInsulationLimit(reading: Reading, sheet: Sheet): LimitFields {
  const isMotorWinding =
    sheet.equipmentType === 'motorCircuit' && isWindingConductor(reading.conductor);
  const defaultMegohms = reading.defaultLimit?.limit ?? 0;
  if (isMotorWinding && defaultMegohms < MOTOR_WINDING_MINIMUM_MEGOHMS) {
    return {
      passLimit: { limitType: 'min', limit: MOTOR_WINDING_MINIMUM_MEGOHMS },
      limitBasis: { source: 'motorWinding' },
    };
  }
  // Only a reading planned for extra-low voltage gets the lower minimum, and only while it holds.
  if (reading.limitBasis.source === 'extraLowVoltage' && isExtraLowVoltage(sheet.voltageV)) {
    return {
      passLimit: { limitType: 'min', limit: EXTRA_LOW_VOLTAGE_MINIMUM_MEGOHMS },
      limitBasis: { source: 'extraLowVoltage' },
    };
  }
  return getDefaultLimit(reading);
}

/**
 * Returns the earth loop limit of the device, or null if none is named. A named device never falls
 * back to the default limit, which could pass what the device fails.
 */
export function deriveDeviceLimit(
  protection: Protection,
  sheet: Pick<Sheet, 'standard' | 'voltageV'>,
): LimitFields | null {
  const { deviceType, ratingA, earthLoopLimitOhms } = protection;
  if (deviceType === null) return null;
  if (deviceType === 'other') {
    return {
      passLimit:
        earthLoopLimitOhms === null ? null : { limitType: 'max', limit: earthLoopLimitOhms },
      limitBasis: { source: 'otherDevice' },
    };
  }
  if (!supportsEarthLoopFormula(sheet.voltageV)) {
    return { passLimit: null, limitBasis: { source: 'unsupportedVoltage' } };
  }
  if (!ratingA || sheet.standard === null) {
    return { passLimit: null, limitBasis: { source: 'incompleteBreaker' } };
  }
  const breaker = { standard: sheet.standard, curve: deviceType, ratingA };
  return {
    passLimit: { limitType: 'max', limit: computeEarthLoopLimit(breaker).limitOhms },
    limitBasis: { source: 'breaker', ...breaker },
  };
}

function deriveRcdLimit(reading: Reading, protection: Protection, sheet: Sheet): LimitFields {
  const multiple = reading.rcdMultiple ?? 1;
  const rcdType = resolveRcdType(protection, sheet.standard);
  const passLimit = getRcdLimit(rcdType, multiple);
  const usesDefault =
    protection.rcdType === null &&
    (multiple === 1 || isLowerMaximum(reading.defaultLimit, passLimit));
  if (usesDefault) return getDefaultLimit(reading);
  return { passLimit, limitBasis: { source: 'rcd', rcdType } };
}

/** Returns the limit that applies to `reading` when the user has not typed one. */
export function deriveLimit(reading: Reading, sheet: Sheet): LimitFields {
  const { protection } = findRow(sheet.circuits, reading.circuitId) ?? sheet;
  switch (reading.kind) {
    case 'insulationResistance':
      return deriveInsulationLimit(reading, sheet);
    case 'earthLoop':
      return deriveDeviceLimit(protection, sheet) ?? getDefaultLimit(reading);
    case 'rcdTrip':
      return deriveRcdLimit(reading, protection, sheet);
    case 'continuity':
    case 'polarity':
      return getDefaultLimit(reading);
  }
}

/** An override was given against one limit, so a different limit clears it. */
export function applyLimit(reading: Reading, limit: LimitFields): Reading {
  const isSameLimit = isEqual(limit.passLimit, reading.passLimit);
  return applyChanges(reading, isSameLimit ? limit : { ...limit, overrideResult: null });
}

/** Compares only the circuit fields on which limits depend. */
function hasSameCircuitProtections(previous: Sheet, sheet: Sheet): boolean {
  const listProtections = ({ circuits }: Sheet): [string, Protection][] =>
    circuits.map(({ id, protection }) => [id, protection]);
  return isEqual(listProtections(previous), listProtections(sheet));
}

/**
 * Recomputes the derived limits that the edit from `previous` to `sheet` can have affected. A
 * typed limit stays, and so does the limit against which a retested reading failed.
 */
export function refreshLimits(previous: Sheet, sheet: Sheet): Sheet {
  const hasSameInputs =
    LIMIT_INPUTS.every((key) => previous[key] === sheet[key]) &&
    hasSameCircuitProtections(previous, sheet) &&
    previous.readings.length === sheet.readings.length;
  const retestedIds = new Set(sheet.readings.map((reading) => reading.retestOfId));

  const readings = mapRows(sheet.readings, (reading, index) => {
    if (hasSameInputs && reading === previous.readings[index]) return reading;
    if (reading.limitBasis.source === 'entered' || retestedIds.has(reading.id)) return reading;
    return applyLimit(reading, deriveLimit(reading, sheet));
  });
  return { ...sheet, readings };
}
