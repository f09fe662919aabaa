import type { Circuit } from './circuit';
import type { Defect } from './defect';
import type { Standard } from './earthLoopLimit';
import type { Part } from './estimate';
import type { Instrument } from './instrument';
import type { Photo } from './photo';
import type { Protection } from './protection';
import type { QaItem, Recommendation } from './qa';
import type { Reading } from './reading';
import type { Signature } from './signature';
import type { CalendarDate, Timestamp } from './time';

export const SHEET_STATUSES = ['draft', 'ready', 'exported'] as const;
export type SheetStatus = (typeof SHEET_STATUSES)[number];

export const EQUIPMENT_TYPES = [
  'switchboard',
  'distributionBoard',
  'controlPanel',
  'cableRun',
  'motorCircuit',
  'generator',
  'other',
] as const;
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];

export const TEST_TYPES = [
  'initialVerification',
  'periodic',
  'postRepair',
  'preEnergisation',
] as const;
export type TestType = (typeof TEST_TYPES)[number];

export const LABEL_STATUSES = ['fitted', 'missing', 'incorrect', 'notRequired'] as const;
export type LabelStatus = (typeof LABEL_STATUSES)[number];

export interface SheetFields {
  id: string;
  /** For example "TS-270108-K4Q9". */
  number: string;
  status: SheetStatus;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  lastExportedAt: Timestamp | null;

  site: string;
  location: string;
  client: string;
  jobNo: string;
  equipmentType: EquipmentType;
  board: string;
  circuit: string;
  assetTag: string;
  ratingA: number | null;
  voltageV: number | null;
  technician: string;
  testDate: CalendarDate;
  testType: TestType;

  permitNo: string;
  lockoutRef: string;
  isolationConfirmedAt: Timestamp | null;
  locksAppliedAt: Timestamp | null;
  zeroEnergyAt: Timestamp | null;
  testerProved: boolean;
  supplyRestoredAt: Timestamp | null;
  supplyRestoredBy: string;

  standard: Standard | null;
  /** Applies to the readings that belong to no circuit. */
  protection: Protection;
  /** The reading whose value was entered last. */
  lastReadingId: string | null;

  labelStatus: LabelStatus | null;
  labelText: string;
  drawingNo: string;
  drawingRev: string;
  asBuiltUpdated: boolean;

  labourHours: number;
  labourRate: number;
  holdPointAffected: boolean;
  delayDays: number;
  estimateNote: string;

  recommendation: Recommendation | null;
  conditions: string;
  reviewer: string;
}

export interface SheetCollections {
  circuits: Circuit[];
  readings: Reading[];
  defects: Defect[];
  photos: Photo[];
  parts: Part[];
  qaItems: QaItem[];
  instruments: Instrument[];
  signatures: Signature[];
}

/** A whole test sheet. It is immutable: an edit returns a copy that shares the unchanged rows. */
export type Sheet = SheetFields & SheetCollections;
