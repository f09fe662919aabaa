import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Standard } from '../../domain/earthLoopLimit';
import type { Protection } from '../../domain/protection';
import type { Recommendation } from '../../domain/qa';
import type { ResultCounts } from '../../domain/readingResult';
import type { EquipmentType, LabelStatus, SheetStatus, TestType } from '../../domain/sheet';

export const sheets = sqliteTable(
  'sheets',
  {
    id: text().primaryKey(),
    number: text().notNull(),
    status: text().$type<SheetStatus>().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    lastExportedAt: text(),

    site: text().notNull(),
    location: text().notNull(),
    client: text().notNull(),
    jobNo: text().notNull(),
    equipmentType: text().$type<EquipmentType>().notNull(),
    board: text().notNull(),
    circuit: text().notNull(),
    assetTag: text().notNull(),
    ratingA: real(),
    voltageV: real(),
    technician: text().notNull(),
    testDate: text().notNull(),
    testType: text().$type<TestType>().notNull(),

    permitNo: text().notNull(),
    lockoutRef: text().notNull(),
    isolationConfirmedAt: text(),
    locksAppliedAt: text(),
    zeroEnergyAt: text(),
    testerProved: integer({ mode: 'boolean' }).notNull(),
    supplyRestoredAt: text(),
    supplyRestoredBy: text().notNull(),

    standard: text().$type<Standard>(),
    protection: text({ mode: 'json' }).$type<Protection>().notNull(),
    lastReadingId: text(),

    labelStatus: text().$type<LabelStatus>(),
    labelText: text().notNull(),
    drawingNo: text().notNull(),
    drawingRev: text().notNull(),
    asBuiltUpdated: integer({ mode: 'boolean' }).notNull(),

    labourHours: real().notNull(),
    labourRate: real().notNull(),
    holdPointAffected: integer({ mode: 'boolean' }).notNull(),
    delayDays: integer().notNull(),
    estimateNote: text().notNull(),

    recommendation: text().$type<Recommendation>(),
    conditions: text().notNull(),
    reviewer: text().notNull(),

    // Derived on every save, so that the list reads no other table.
    circuitCount: integer().notNull(),
    resultCounts: text({ mode: 'json' }).$type<ResultCounts>().notNull(),
    isIncomplete: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
    /** Rises with every save. It orders the list, because the clock can be set back. */
    changeSequence: integer().notNull(),
  },
  (table) => [
    // Holds every filtered column, so a search scans this index instead of the wide rows.
    index('sheets_search').on(table.changeSequence, table.status, table.searchText),
    index('sheets_status').on(table.status, table.changeSequence),
  ],
);
