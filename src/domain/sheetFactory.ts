import { appendCircuits } from './circuitEdits';
import { NO_PROTECTION } from './protection';
import { refreshLimits } from './readingLimit';
import type { CreateId } from './rows';
import { getQaChecklist, type Settings } from './settings';
import type { Sheet } from './sheet';
import { createSheetNumber } from './sheetNumber';
import { getCalendarDate, type Timestamp } from './time';

export interface SheetContext {
  settings: Settings;
  now: Timestamp;
  createId: CreateId;
}

export function createSheet({ settings, now, createId }: SheetContext): Sheet {
  const id = createId();
  const today = getCalendarDate(now);
  return {
    id,
    number: createSheetNumber(id, today),
    status: 'draft',
    createdAt: now,
    updatedAt: now,
    lastExportedAt: null,
    site: '',
    location: '',
    client: '',
    jobNo: '',
    equipmentType: 'distributionBoard',
    board: '',
    circuit: '',
    assetTag: '',
    ratingA: null,
    voltageV: null,
    technician: settings.defaultTechnician,
    testDate: today,
    testType: 'initialVerification',
    permitNo: '',
    lockoutRef: '',
    isolationConfirmedAt: null,
    locksAppliedAt: null,
    zeroEnergyAt: null,
    testerProved: false,
    supplyRestoredAt: null,
    supplyRestoredBy: '',
    standard: settings.standard,
    protection: NO_PROTECTION,
    lastReadingId: null,
    labelStatus: null,
    labelText: '',
    drawingNo: '',
    drawingRev: '',
    asBuiltUpdated: false,
    labourHours: 0,
    labourRate: 0,
    holdPointAffected: false,
    delayDays: 0,
    estimateNote: '',
    recommendation: null,
    conditions: '',
    reviewer: '',
    circuits: [],
    readings: [],
    defects: [],
    photos: [],
    parts: [],
    qaItems: getQaChecklist(settings).map((text) => ({ id: createId(), text, answer: null })),
    instruments: settings.instruments.filter(({ id }) => settings.lastInstrumentIds.includes(id)),
    signatures: [],
  };
}

/** Returns a new draft with the identity, labels, drawings and circuits of `source`, and no evidence. */
export function duplicateSheet(source: Sheet, context: SheetContext): Sheet {
  const { createId, settings } = context;
  const copy: Sheet = {
    ...createSheet(context),
    site: source.site,
    location: source.location,
    client: source.client,
    jobNo: source.jobNo,
    equipmentType: source.equipmentType,
    board: source.board,
    circuit: source.circuit,
    assetTag: source.assetTag,
    ratingA: source.ratingA,
    voltageV: source.voltageV,
    technician: source.technician,
    testType: source.testType,
    standard: source.standard ?? settings.standard,
    protection: source.protection,
    labelStatus: source.labelStatus,
    labelText: source.labelText,
    drawingNo: source.drawingNo,
    drawingRev: source.drawingRev,
    asBuiltUpdated: source.asBuiltUpdated,
    qaItems: source.qaItems.map(({ text }) => ({ id: createId(), text, answer: null })),
  };
  const circuits = source.circuits.map((circuit) => ({ ...circuit, id: createId() }));
  return refreshLimits(copy, appendCircuits(copy, circuits, { limits: settings.limits, createId }));
}
