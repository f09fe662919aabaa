import type { FileStore } from '../../src/services/fileSystem/fileSystem';
import type { Services } from '../../src/services/services';
import {
  simulateBackupReminder,
  simulateCorruptDatabase,
  simulateFullDisk,
  simulateNewerDatabase,
  simulateReadFailure,
  simulateSlowDisk,
} from './storageSimulations';

/** Treats the first JPEG that the app looks up as missing. The file itself stays intact. */
function hideFirstPhoto(store: FileStore): FileStore {
  let hiddenPath: string | undefined;

  function redirectPath(path: string): string {
    if (path.endsWith('.jpg')) hiddenPath ??= path;
    return path === hiddenPath ? `${path}.missing` : path;
  }

  return {
    ...store,
    hasFile: (path) => store.hasFile(redirectPath(path)),
    getUri: (path) => store.getUri(redirectPath(path)),
    readBytes: (path) => store.readBytes(redirectPath(path)),
  };
}

/** The values of the `simulate` URL parameter, each with the services that it overrides. */
const SIMULATIONS: Record<string, (services: Services) => Partial<Services>> = {
  'backup-reminder': simulateBackupReminder,
  'corrupt-database': simulateCorruptDatabase,
  'newer-database': simulateNewerDatabase,
  'full-disk': simulateFullDisk,
  'slow-disk': simulateSlowDisk,
  'read-failure': simulateReadFailure,
  // The editor calls `createId` while it renders a new sheet.
  crash: ({ cryptography }) => ({
    cryptography: {
      ...cryptography,
      createId() {
        throw new Error('Simulated crash');
      },
    },
  }),
  'camera-denied': ({ photoPicker }) => ({
    photoPicker: { ...photoPicker, takePhoto: async () => ({ outcome: 'denied' }) },
  }),
  'library-denied': ({ photoPicker }) => ({
    photoPicker: { ...photoPicker, pickFromLibrary: async () => ({ outcome: 'denied' }) },
  }),
  'low-storage': ({ fileSystem }) => ({
    fileSystem: { ...fileSystem, getFreeByteCount: async () => 20_000_000 },
  }),
  'missing-photo': ({ fileSystem }) => ({
    fileSystem: { ...fileSystem, documents: hideFirstPhoto(fileSystem.documents) },
  }),
  'pdf-failure': () => ({
    pdfRenderer: { renderPdf: () => Promise.reject(new Error('Simulated PDF failure')) },
  }),
};

function applySimulation(services: Services, name: string): Services {
  const createOverrides = SIMULATIONS[name];
  if (!createOverrides) {
    const validNames = Object.keys(SIMULATIONS).join(', ');
    throw new Error(`Unknown simulate value "${name}". Expected one of: ${validNames}`);
  }
  return { ...services, ...createOverrides(services) };
}

export function applySimulations(services: Services, names: string[]): Services {
  return names
    .map((name) => name.trim())
    .filter((name) => name !== '')
    .reduce(applySimulation, services);
}
