import type { Sheet } from './sheet';

/** The three checks that record a time. */
export const ISOLATION_STEPS = ['isolationConfirmedAt', 'locksAppliedAt', 'zeroEnergyAt'] as const;

const SAFETY_CHECKS = [...ISOLATION_STEPS, 'testerProved'] as const;
export type SafetyCheck = (typeof SAFETY_CHECKS)[number];

export function listMissingSafetyChecks(sheet: Sheet): SafetyCheck[] {
  return SAFETY_CHECKS.filter((check) => !sheet[check]);
}

export function isIsolationProven(sheet: Sheet): boolean {
  return listMissingSafetyChecks(sheet).length === 0;
}

export function countIsolationSteps(sheet: Sheet): number {
  return ISOLATION_STEPS.filter((step) => sheet[step] !== null).length;
}
