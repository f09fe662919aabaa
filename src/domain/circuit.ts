import type { PhaseCount } from './conductors';
import { NO_PROTECTION, type Protection } from './protection';

/** One way of a board. */
export interface Circuit {
  id: string;
  /** As marked on the board: "7", "7L2" or "Q14". */
  number: string;
  description: string;
  phaseCount: PhaseCount;
  cableSizeMm2: number | null;
  protection: Protection;
  isSpare: boolean;
}

/** The properties that circuits added together have in common. */
export type CircuitDesign = Pick<Circuit, 'phaseCount' | 'cableSizeMm2' | 'protection'>;

export const DEFAULT_CIRCUIT_DESIGN: CircuitDesign = {
  phaseCount: 1,
  cableSizeMm2: null,
  protection: NO_PROTECTION,
};

export const MAX_CIRCUITS_PER_ADD = 200;
export const MAX_CIRCUIT_NUMBER_LENGTH = 12;

/** Returns the number after the highest one that ends a circuit's number. */
export function getNextCircuitNumber(circuits: Circuit[]): number {
  const numbers = circuits.map((circuit) => Number(/\d{1,6}$/.exec(circuit.number.trim()) ?? 0));
  return Math.max(circuits.length, ...numbers) + 1;
}
