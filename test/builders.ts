import { randomUUID } from 'node:crypto';

import type { Circuit } from '../src/domain/circuit';
import { createDefect, type Defect } from '../src/domain/defect';
import type { Photo } from '../src/domain/photo';
import { NO_PROTECTION, type Protection } from '../src/domain/protection';
import { createReading, type Reading } from '../src/domain/reading';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import type { Sheet } from '../src/domain/sheet';
import { finalizeEdit, type SheetEdit } from '../src/domain/sheetEdit';
import { createSheet } from '../src/domain/sheetFactory';
import type { Signature } from '../src/domain/signature';

export const NOW = '2027-01-08T09:12:00.000+10:00';

export const SHEET_CONTEXT = { settings: DEFAULT_SETTINGS, now: NOW, createId: randomUUID };
export const READING_CONTEXT = { limits: DEFAULT_SETTINGS.limits, createId: randomUUID };

export function buildSheet(overrides: Partial<Sheet> = {}): Sheet {
  return { ...createSheet(SHEET_CONTEXT), site: 'Plant B', board: 'DB-03', ...overrides };
}

/** A draft with no readiness blockers: isolated, one passed reading, QA answered, Accept. */
export function buildCompleteSheet(overrides: Partial<Sheet> = {}): Sheet {
  const sheet = buildSheet();
  return {
    ...sheet,
    isolationConfirmedAt: NOW,
    locksAppliedAt: NOW,
    zeroEnergyAt: NOW,
    testerProved: true,
    readings: [buildReading({ valueText: '250' })],
    qaItems: sheet.qaItems.map((item) => ({ ...item, answer: 'yes' })),
    recommendation: 'accept',
    ...overrides,
  };
}

/** An insulation reading with the default limit, unless `kind` says otherwise. */
export function buildReading(overrides: Partial<Reading> = {}): Reading {
  const test = { kind: overrides.kind ?? 'insulationResistance', conductor: 'L–E' };
  return { ...createReading(randomUUID(), test, DEFAULT_SETTINGS.limits), ...overrides };
}

export function buildProtection(overrides: Partial<Protection> = {}): Protection {
  return { ...NO_PROTECTION, ...overrides };
}

export function buildCircuit(overrides: Partial<Circuit> = {}): Circuit {
  return {
    id: randomUUID(),
    number: '1',
    description: '',
    phaseCount: 1,
    cableSizeMm2: null,
    protection: NO_PROTECTION,
    isSpare: false,
    ...overrides,
  };
}

export function buildDefect(overrides: Partial<Defect> = {}): Defect {
  return { ...createDefect(randomUUID()), description: 'Gland plate not bonded', ...overrides };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = randomUUID();
  const fileUri = `photos/${id}.jpg`;
  return { id, fileUri, caption: '', takenAt: NOW, width: 1600, height: 1200, ...overrides };
}

export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  return {
    id: randomUUID(),
    role: 'technician',
    name: 'Sam Okafor',
    signedAt: NOW,
    pathData: 'M60 200L160 80L240 220L340 100L520 180',
    ...overrides,
  };
}

/** Applies each edit as the editor does. */
export function applyEdits(sheet: Sheet, ...edits: SheetEdit[]): Sheet {
  return edits.reduce((current, edit) => finalizeEdit(current, edit(current)).sheet, sheet);
}
