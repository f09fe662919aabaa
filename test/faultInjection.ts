import type { FileStore } from '../src/services/fileSystem/fileSystem';
import type { Services } from '../src/services/services';

export interface Fault {
  stepIndex: number;
  /** An error fails one step. A kill also fails every later step, so no clean-up code succeeds. */
  mode: 'error' | 'kill';
}

function throwInjectedError(): void {
  throw new Error('Injected fault');
}

/**
 * Counts each SQL statement and each file write, move and delete as a step, once armed. The
 * returned `wrapStep` counts further functions. If `onFault` does not throw, its step still runs.
 */
export function injectFault(services: Services, fault: Fault, onFault = throwInjectedError) {
  const state = { isArmed: false, stepCount: 0, hasFired: false };

  function wrapStep<Parameters extends unknown[], Result>(
    runStep: (...parameters: Parameters) => Promise<Result>,
  ) {
    return async (...parameters: Parameters) => {
      const isTarget = state.isArmed && state.stepCount++ === fault.stepIndex;
      if (!isTarget && !(state.hasFired && fault.mode === 'kill')) return runStep(...parameters);
      state.hasFired = true;
      onFault();
      return runStep(...parameters);
    };
  }

  function wrapStore(store: FileStore): FileStore {
    return {
      ...store,
      writeBytes: wrapStep(store.writeBytes),
      importFile: wrapStep(store.importFile),
      deleteFile: wrapStep(store.deleteFile),
      deleteDirectory: wrapStep(store.deleteDirectory),
      writeStream: (path, writeContents) =>
        wrapStep(store.writeStream)(path, (append) => writeContents(wrapStep(append))),
    };
  }

  const { databaseFiles, fileSystem, sqlite } = services;
  const faultyServices: Services = {
    ...services,
    databaseFiles: {
      ...databaseFiles,
      moveToDocuments: wrapStep(databaseFiles.moveToDocuments),
      moveFromDocuments: wrapStep(databaseFiles.moveFromDocuments),
    },
    fileSystem: {
      ...fileSystem,
      documents: wrapStore(fileSystem.documents),
      cache: wrapStore(fileSystem.cache),
      deleteTemporaryFile: wrapStep(fileSystem.deleteTemporaryFile),
    },
    sqlite: {
      ...sqlite,
      async openConnection(fileName) {
        const connection = await sqlite.openConnection(fileName);
        return {
          ...connection,
          executeScript: wrapStep(connection.executeScript),
          executeQuery: wrapStep(connection.executeQuery),
        };
      },
    },
  };
  return { services: faultyServices, state, wrapStep };
}

/** Calls `runAttempt` with a fault at step 0, 1, 2… until it reports that the fault did not fire. */
export async function sweepFaults(
  mode: Fault['mode'],
  runAttempt: (fault: Fault) => Promise<boolean>,
) {
  let stepIndex = 0;
  while (await runAttempt({ stepIndex, mode })) stepIndex += 1;
  expect(stepIndex).toBeGreaterThan(2);
}
