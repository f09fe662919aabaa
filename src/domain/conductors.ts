import type { ReadingKind } from './reading';
import type { EquipmentType } from './sheet';

export const PHASE_COUNTS = [1, 3] as const;
export type PhaseCount = (typeof PHASE_COUNTS)[number];

/** A healthy linked motor reads near zero between phases, so windings are tested to earth only. */
export const WINDING_CONDUCTORS = ['U–E', 'V–E', 'W–E'];

export const PHASE_TO_EARTH: Record<PhaseCount, string[]> = {
  1: ['L–E'],
  3: ['L1–E', 'L2–E', 'L3–E'],
};

export const INSULATION_PAIRS: Record<PhaseCount, string[]> = {
  1: ['L–N', 'L–E', 'N–E'],
  3: ['L1–L2', 'L2–L3', 'L3–L1', 'L1–N', 'L2–N', 'L3–N', ...PHASE_TO_EARTH[3], 'N–E'],
};

export const POLARITY_CONDUCTORS: Record<PhaseCount, string> = { 1: 'L, N', 3: 'L1, L2, L3' };

export const EARTH_CONDUCTOR = 'Earth';

/** Also recognises the forms that people type: "u-e", "V1/PE", "W to earth" or just "U". */
export function isWindingConductor(conductor: string): boolean {
  return /^[UVW]\d?([-–—/]|TO)?(E|PE|EARTH)?$/i.test(conductor.replace(/\s/g, ''));
}

export function hasWindings(equipmentType: EquipmentType): boolean {
  return equipmentType === 'motorCircuit' || equipmentType === 'generator';
}

/** Returns the conductors to offer for a reading, the most usual first. */
export function listConductorChoices(kind: ReadingKind, equipmentType: EquipmentType): string[] {
  switch (kind) {
    case 'continuity':
      return [EARTH_CONDUCTOR, 'Bonding', 'Line', 'Neutral', 'R1+R2'];
    case 'insulationResistance': {
      const windings = hasWindings(equipmentType) ? WINDING_CONDUCTORS : [];
      return [...new Set(['L–E', 'N–E', 'L–N', ...windings, ...INSULATION_PAIRS[3]])];
    }
    case 'polarity':
      return [POLARITY_CONDUCTORS[1], POLARITY_CONDUCTORS[3]];
    case 'earthLoop':
    case 'rcdTrip':
      return [...PHASE_TO_EARTH[1], ...PHASE_TO_EARTH[3]];
  }
}
