import dayjs from 'dayjs';

import type { FileStore } from '../../src/services/fileSystem/fileSystem';
import type { Services } from '../../src/services/services';
import type { Sqlite, SqlValue } from '../../src/services/sqlite/sqlite';

const RECORD_QUERY = /^select .* from "(sheets|handovers)"/;

type Rows = SqlValue[][];
type QueryInterceptor = (sql: string, runQuery: () => Promise<Rows>) => Promise<Rows>;

/** Intercepts the queries of the app's own database. In-memory databases are not affected. */
function interceptQueries(sqlite: Sqlite, interceptQuery: QueryInterceptor): Sqlite {
  return {
    ...sqlite,
    async openConnection(fileName) {
      const connection = await sqlite.openConnection(fileName);
      return {
        ...connection,
        executeQuery: (sql, parameters) =>
          interceptQuery(sql, () => connection.executeQuery(sql, parameters)),
      };
    },
  };
}

/** Applies `interceptQuery` until the recovery screen moves the database. */
function interceptUntilRecovery(
  { databaseFiles, sqlite }: Services,
  interceptQuery: QueryInterceptor,
): Partial<Services> {
  let isMoved = false;
  return {
    sqlite: interceptQueries(sqlite, (sql, runQuery) =>
      isMoved ? runQuery() : interceptQuery(sql, runQuery),
    ),
    databaseFiles: {
      ...databaseFiles,
      async moveToDocuments(fileName, directory) {
        await databaseFiles.moveToDocuments(fileName, directory);
        isMoved = true;
      },
    },
  };
}

/** The database opens, and the first read of the sheets finds it corrupt. */
export function simulateCorruptDatabase(services: Services): Partial<Services> {
  return interceptUntilRecovery(services, async (sql, runQuery) => {
    if (sql.includes('from "sheets"')) throw new Error('database disk image is malformed');
    return runQuery();
  });
}

export function simulateNewerDatabase(services: Services): Partial<Services> {
  return interceptUntilRecovery(services, async (sql, runQuery) =>
    sql === 'PRAGMA user_version' ? [[999]] : runQuery(),
  );
}

export function simulateBackupReminder({ sqlite }: Services): Partial<Services> {
  const row = ['backupReminderStartedAt', JSON.stringify(dayjs().subtract(31, 'day').format())];
  return {
    sqlite: interceptQueries(sqlite, async (sql, runQuery) =>
      sql === 'select "key", "value" from "settings"' ? [...(await runQuery()), row] : runQuery(),
    ),
  };
}

function showFaultCheckbox(text: string): HTMLInputElement {
  const checkbox = Object.assign(document.createElement('input'), {
    type: 'checkbox',
    checked: true,
  });
  const label = Object.assign(document.createElement('label'), { className: 'preview-toggle' });
  label.append(checkbox, text);
  document.body.append(label);
  return checkbox;
}

/** Fails every insert, update and file write while a checkbox above the app is ticked. */
export function simulateFullDisk({ fileSystem, sqlite }: Services): Partial<Services> {
  const checkbox = showFaultCheckbox('Disk full');

  async function guardWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (checkbox.checked) throw new Error('database or disk is full');
    return write();
  }

  function guardStore(store: FileStore): FileStore {
    return {
      ...store,
      writeBytes: (...parameters) => guardWrite(() => store.writeBytes(...parameters)),
      writeStream: (...parameters) => guardWrite(() => store.writeStream(...parameters)),
      importFile: (...parameters) => guardWrite(() => store.importFile(...parameters)),
    };
  }

  return {
    sqlite: interceptQueries(sqlite, (sql, runQuery) =>
      /^(insert|update)/.test(sql) ? guardWrite(runQuery) : runQuery(),
    ),
    fileSystem: {
      ...fileSystem,
      documents: guardStore(fileSystem.documents),
      cache: guardStore(fileSystem.cache),
      getFreeByteCount: async () => (checkbox.checked ? 0 : fileSystem.getFreeByteCount()),
    },
  };
}

/** Fails every read of sheets and handovers while a checkbox above the app is ticked. */
export function simulateReadFailure({ sqlite }: Services): Partial<Services> {
  const checkbox = showFaultCheckbox('Reads fail');
  return {
    sqlite: interceptQueries(sqlite, async (sql, runQuery) => {
      if (checkbox.checked && RECORD_QUERY.test(sql)) throw new Error('disk I/O error');
      return runQuery();
    }),
  };
}

/** Blocks reads of sheets and handovers, and file imports, until a checkbox above the app is cleared. */
export function simulateSlowDisk({ fileSystem, sqlite }: Services): Partial<Services> {
  const checkbox = showFaultCheckbox('Disk busy');
  const { documents } = fileSystem;

  async function deferOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (checkbox.checked) {
      await new Promise((resolve) => checkbox.addEventListener('change', resolve, { once: true }));
    }
    return operation();
  }

  return {
    sqlite: interceptQueries(sqlite, (sql, runQuery) =>
      RECORD_QUERY.test(sql) ? deferOperation(runQuery) : runQuery(),
    ),
    fileSystem: {
      ...fileSystem,
      documents: {
        ...documents,
        importFile: (...parameters) => deferOperation(() => documents.importFile(...parameters)),
      },
    },
  };
}
