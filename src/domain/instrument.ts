import type { CalendarDate } from './time';

/** Settings holds the user's instruments. A sheet holds its own copies, under the same ids. */
export interface Instrument {
  id: string;
  model: string;
  serialNo: string;
  calibrationDueDate: CalendarDate | null;
}

/** Calibration is valid up to and including its due date. */
export function isCalibrationExpired(instrument: Instrument, onDate: CalendarDate): boolean {
  return instrument.calibrationDueDate !== null && instrument.calibrationDueDate < onDate;
}
