import { readState } from '../../test/backupFixture';
import { injectFault, sweepFaults } from '../../test/faultInjection';
import { createTestServices } from '../../test/services/createTestServices';
import { createVersion1Database, VERSION_1_STATE } from '../../test/version1Database';
import type { SqlConnection } from '../services/sqlite/sqlite';
import { MIGRATIONS, NewerDatabaseError, readVersion } from './migrate';
import { DATABASE_FILE_NAME, openStorage } from './storage';

async function createVersion1Services() {
  const services = createTestServices();
  await createVersion1Database(await services.sqlite.openConnection(DATABASE_FILE_NAME));
  return services;
}

function readSchema(connection: SqlConnection) {
  return connection.executeQuery('select sql from sqlite_master order by name', []);
}

async function buildSchema(version: number) {
  const connection = await createTestServices().sqlite.openMemoryConnection();
  for (const script of MIGRATIONS.slice(0, version)) await connection.executeScript(script);
  return readSchema(connection);
}

it('opens a version 1 database with all its data', async () => {
  const storage = await openStorage(await createVersion1Services());

  expect(await readState(storage)).toMatchObject(VERSION_1_STATE);
});

it('gives a copy from schema version 2 the number of its source', async () => {
  const services = await createVersion1Services();
  const connection = await services.sqlite.openConnection(DATABASE_FILE_NAME);
  await connection.executeScript(`${MIGRATIONS[1]}
    INSERT INTO restored_copies VALUES ('sheet-1', 'sheet-1', 'hash');
    PRAGMA user_version = 2`);

  const { copyOrigins } = await readState(await openStorage(services));

  expect(copyOrigins).toMatchObject([
    { sourceNumber: 'TS-270108-K4Q9', sourceUpdatedAt: '2027-01-08T09:30:00.000+10:00' },
  ]);
});

it('refuses a newer database and leaves its version', async () => {
  const services = await createVersion1Services();
  const connection = await services.sqlite.openConnection(DATABASE_FILE_NAME);
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openStorage(services)).rejects.toThrow(NewerDatabaseError);

  expect(await readVersion(await services.sqlite.openConnection(DATABASE_FILE_NAME))).toBe(999);
});

describe.each(['error', 'kill'] as const)('with an injected %s at each step', (mode) => {
  it.each([
    ['a fresh install', async () => createTestServices(), { sheets: [] }],
    ['a version 1 database', createVersion1Services, VERSION_1_STATE],
  ])('%s keeps a whole version and then opens', (_name, createServices, expectedState) =>
    sweepFaults(mode, async (fault) => {
      const services = await createServices();
      const injected = injectFault(services, fault);
      injected.state.isArmed = true;

      await Promise.allSettled([openStorage(injected.services)]);

      const connection = await services.sqlite.openConnection(DATABASE_FILE_NAME);
      expect(await readSchema(connection)).toEqual(
        await buildSchema(await readVersion(connection)),
      );
      expect(await readState(await openStorage(services))).toMatchObject(expectedState);
      return injected.state.hasFired;
    }),
  );
});
