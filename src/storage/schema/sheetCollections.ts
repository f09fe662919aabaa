import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AnySQLiteColumn, PrimaryKeyBuilder } from 'drizzle-orm/sqlite-core';

import type { PhaseCount } from '../../domain/conductors';
import type { DefectStatus, Severity } from '../../domain/defect';
import type { PassLimit, Threshold } from '../../domain/measurement';
import type { Protection } from '../../domain/protection';
import type { QaAnswer } from '../../domain/qa';
import type { RcdMultiple } from '../../domain/rcdLimit';
import type { LimitBasis, PassFail, ReadingKind } from '../../domain/reading';
import type { SignatureRole } from '../../domain/signature';
import { sheets } from './sheets';

const collectionColumns = {
  sheetId: text()
    .notNull()
    .references(() => sheets.id, { onDelete: 'cascade' }),
  id: text().notNull(),
  /** The row's index in its collection. */
  position: integer().notNull(),
};

function definePrimaryKey(table: {
  sheetId: AnySQLiteColumn;
  id: AnySQLiteColumn;
}): PrimaryKeyBuilder[] {
  return [primaryKey({ columns: [table.sheetId, table.id] })];
}

export const circuits = sqliteTable(
  'circuits',
  {
    ...collectionColumns,
    number: text().notNull(),
    description: text().notNull(),
    phaseCount: integer().$type<PhaseCount>().notNull(),
    cableSizeMm2: real(),
    protection: text({ mode: 'json' }).$type<Protection>().notNull(),
    isSpare: integer({ mode: 'boolean' }).notNull(),
  },
  definePrimaryKey,
);

export const readings = sqliteTable(
  'readings',
  {
    ...collectionColumns,
    circuitId: text(),
    kind: text().$type<ReadingKind>().notNull(),
    conductor: text().notNull(),
    valueText: text().notNull(),
    passFail: text().$type<PassFail>(),
    testVoltageV: real(),
    rcdMultiple: real().$type<RcdMultiple>(),
    passLimit: text({ mode: 'json' }).$type<PassLimit>(),
    limitBasis: text({ mode: 'json' }).$type<LimitBasis>().notNull(),
    defaultLimit: text({ mode: 'json' }).$type<Threshold>(),
    overrideResult: text().$type<PassFail>(),
    note: text().notNull(),
    retestOfId: text(),
  },
  definePrimaryKey,
);

export const defects = sqliteTable(
  'defects',
  {
    ...collectionColumns,
    description: text().notNull(),
    severity: text().$type<Severity>().notNull(),
    action: text().notNull(),
    status: text().$type<DefectStatus>().notNull(),
    photoId: text(),
  },
  definePrimaryKey,
);

export const photos = sqliteTable(
  'photos',
  {
    ...collectionColumns,
    fileUri: text().notNull(),
    caption: text().notNull(),
    takenAt: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  definePrimaryKey,
);

export const parts = sqliteTable(
  'parts',
  {
    ...collectionColumns,
    description: text().notNull(),
    qty: integer().notNull(),
    unitCost: real().notNull(),
  },
  definePrimaryKey,
);

export const qaItems = sqliteTable(
  'qa_items',
  {
    ...collectionColumns,
    text: text().notNull(),
    answer: text().$type<QaAnswer>(),
  },
  definePrimaryKey,
);

export const instruments = sqliteTable(
  'instruments',
  {
    ...collectionColumns,
    model: text().notNull(),
    serialNo: text().notNull(),
    calibrationDueDate: text(),
  },
  definePrimaryKey,
);

export const signatures = sqliteTable(
  'signatures',
  {
    ...collectionColumns,
    role: text().$type<SignatureRole>().notNull(),
    name: text().notNull(),
    signedAt: text().notNull(),
    pathData: text().notNull(),
  },
  definePrimaryKey,
);
