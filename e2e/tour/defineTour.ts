import { test } from '../support/test';
import { visitBackup, visitRecovery } from './scenarios/backup';
import { visitBoard } from './scenarios/board';
import { visitDefects, visitPhotoFaults, visitPhotos } from './scenarios/evidence';
import { visitCrash, visitFullDisk, visitReadFailure, visitSlowDisk } from './scenarios/faults';
import { visitExport, visitPack } from './scenarios/handover';
import { visitLinks, visitServerSettings, visitSupersededLink } from './scenarios/links';
import { visitLongSettings, visitLongSheet } from './scenarios/longText';
import { visitNewSheet } from './scenarios/newSheet';
import { visitQa } from './scenarios/qa';
import { visitReadings } from './scenarios/readings';
import { visitRecipientPage } from './scenarios/recipient';
import { visitRecords } from './scenarios/records';
import { visitSettings } from './scenarios/settings';
import { TourPage, type StateInspector } from './TourPage';

const SCENARIOS = {
  readings: visitReadings,
  'new-sheet': visitNewSheet,
  'long-sheet': visitLongSheet,
  links: visitLinks,
  superseded: visitSupersededLink,
  records: visitRecords,
  board: visitBoard,
  defects: visitDefects,
  photos: visitPhotos,
  qa: visitQa,
  export: visitExport,
  pack: visitPack,
  settings: visitSettings,
  'long-settings': visitLongSettings,
  server: visitServerSettings,
  recipient: visitRecipientPage,
  backup: visitBackup,
  recovery: visitRecovery,
  'photo-faults': visitPhotoFaults,
  'full-disk': visitFullDisk,
  'slow-disk': visitSlowDisk,
  'read-failure': visitReadFailure,
  crash: visitCrash,
};

/** The browser logs the simulated crash, and the server's refusals that the tour provokes. */
const EXPECTED_ERROR = /Simulated crash|^Failed to load resource.*\/(api|h)\//;

/** Defines one test for each scenario, which passes each of its states to `runInspector`. */
export function defineTour(runInspector: StateInspector) {
  test.use({ reducedMotion: 'reduce', actionTimeout: 15_000 });

  for (const [name, visitStates] of Object.entries(SCENARIOS)) {
    test(name, async ({ page, browserErrors }) => {
      test.slow();
      await visitStates(new TourPage(page, runInspector));
      const unexpectedErrors = browserErrors.filter((error) => !EXPECTED_ERROR.test(error));
      browserErrors.splice(0, Infinity, ...unexpectedErrors);
    });
  }
}
