import dayjs from 'dayjs';

import { addCircuits } from '../../src/domain/circuitEdits';
import { NO_PROTECTION, type Protection } from '../../src/domain/protection';
import type { Reading } from '../../src/domain/reading';
import { refreshLimits } from '../../src/domain/readingLimit';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Sheet } from '../../src/domain/sheet';
import { createSheetNumber } from '../../src/domain/sheetNumber';
import {
  createBoardSheet,
  createFailedCircuitSheet,
  createMotorSheet,
  createSwitchboardSheet,
} from './sampleSheets';

const TOWNS = ['Northgate', 'Riverside', 'Kwinana', 'Port Kembla', 'Ōtāhuhu', 'Teesside', 'Dubbo'];
const FACILITIES = ['cold store', 'pump station', 'hospital', 'rail depot', 'brewery', 'quarry'];
const CLIENTS = ['Harbour Water', 'O’Brien & Sons', 'Müller Foods', 'Apex Mining', 'City Council'];
const SHEETS_PER_DAY = 5;
const READINGS_PER_CIRCUIT = 5;
const B16_RCBO: Protection = { ...NO_PROTECTION, deviceType: 'B', ratingA: 16, rcdType: 'general' };

/** One sheet in ten is a 24-way board. Two in three of the others are finished. */
function createTypicalSheet(index: number): Sheet {
  if (index % 10 === 5) return createBoardSheet();
  if (index % 3 === 0) return createFailedCircuitSheet();
  return index % 3 === 1 ? createMotorSheet() : createSwitchboardSheet();
}

/** Returns the sheet at `index`, oldest first, of a history of `sheetCount` that ends today. */
export function createHistorySheet(index: number, sheetCount: number): Sheet {
  const sheet = createTypicalSheet(index);
  const time = dayjs().subtract(Math.floor((sheetCount - index) / SHEETS_PER_DAY), 'day');
  const testDate = time.format('YYYY-MM-DD');
  const isExported = sheet.status === 'ready' && index % 10 !== 7;
  return {
    ...sheet,
    number: createSheetNumber(sheet.id, testDate),
    status: isExported ? 'exported' : sheet.status,
    createdAt: time.format(),
    updatedAt: time.format(),
    lastExportedAt: isExported ? time.format() : null,
    testDate,
    site: `${TOWNS[index % TOWNS.length]} ${FACILITIES[index % FACILITIES.length]}`,
    client: CLIENTS[index % CLIENTS.length] ?? '',
    jobNo: `J-${1000 + Math.floor(index / 12)}`,
    board: `${sheet.board}/${(index % 97) + 1}`,
    assetTag: `TAG-${String(index + 1).padStart(5, '0')}`,
    labourHours: (index % 8) + 1,
    labourRate: 90,
  };
}

/** Enters a value on the passing side of the limit. It varies with `index`. */
function enterPassingValue(reading: Reading, index: number): Reading {
  const { passLimit } = reading;
  if (!passLimit || !('limit' in passLimit)) return { ...reading, passFail: 'pass' };
  const margin = 2 + (index % 7);
  const value = passLimit.limitType === 'min' ? passLimit.limit * margin : passLimit.limit / margin;
  return { ...reading, valueText: value.toFixed(2) };
}

/** Returns a fully tested draft with five readings for each circuit. */
export function createTestedBoard(board: string, readingCount: number): Sheet {
  const empty: Sheet = { ...createBoardSheet(), board, labourHours: 8, circuits: [], readings: [] };
  const count = Math.ceil(readingCount / READINGS_PER_CIRCUIT);
  const design = { phaseCount: 1, cableSizeMm2: 2.5, protection: B16_RCBO } as const;
  const context = { limits: DEFAULT_SETTINGS.limits, createId: () => crypto.randomUUID() };
  const sheet = refreshLimits(empty, addCircuits(empty, { count, design }, context));
  return { ...sheet, readings: sheet.readings.map(enterPassingValue) };
}

/** Returns the readings of `createTestedBoard` as one list, with no circuits. */
export function createTestedList(board: string, readingCount: number): Sheet {
  const sheet = createTestedBoard(board, readingCount);
  const readings = sheet.readings.map((reading) => ({ ...reading, circuitId: null }));
  return { ...sheet, protection: B16_RCBO, circuits: [], readings };
}
