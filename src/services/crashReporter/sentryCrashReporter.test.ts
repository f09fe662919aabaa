import * as Sentry from '@sentry/react-native';
import { sql } from 'drizzle-orm';

import { createMemorySqlite } from '../../../test/services/memorySqlite';
import { openDatabase } from '../../storage/database';
import { createSentryCrashReporter } from './sentryCrashReporter';

const mockEnvelopes: [header: object, items: [header: object, event: Sentry.Event][]][] = [];

// The real SDK runs, with a transport that records each envelope instead of sending it.
jest.mock('@sentry/react-native', () => {
  // Importing the SDK starts an interval that would keep Jest from exiting.
  jest.useFakeTimers({ advanceTimers: true });
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope: never) => mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return { ...sentry, init: jest.fn((options) => sentry.init({ ...options, transport })) };
});

const DSN = 'https://key@sentry.test/1';

async function createStorageError(site: string) {
  const database = await openDatabase(await createMemorySqlite().openConnection('test.db'));
  return database
    .write((orm) => orm.run(sql`INSERT INTO sheets (site) VALUES (${site})`))
    .catch((error) => error);
}

async function captureEnvelope(error: unknown) {
  createSentryCrashReporter(DSN).reportError(error);
  await Sentry.flush();
  expect(mockEnvelopes).toHaveLength(1);
  return { json: JSON.stringify(mockEnvelopes), event: mockEnvelopes[0]![1][0]![1] };
}

beforeAll(() => {
  // In development the SDK asks Metro to symbolicate each stack.
  Object.assign(globalThis, { __DEV__: false });
});

beforeEach(() => {
  mockEnvelopes.length = 0;
  jest.mocked(Sentry.init).mockClear();
});

it.each([
  'Kooragang Plant',
  'Plant B\nKooragang Island',
  'Plant B\n    at Kooragang (Kooragang.js:12:30)\nKooragang@https://site.test/Kooragang.js:1:2',
])('reports a storage error without the site name %j', async (site) => {
  const error = await createStorageError(site);
  expect(error.message).toContain(site);

  const { json } = await captureEnvelope(error);

  expect(json).not.toContain('Kooragang');
});

it('reports a thrown object without its content', async () => {
  const { json } = await captureEnvelope({ site: 'Kooragang Plant' });

  expect(json).not.toContain('Kooragang');
});

it("keeps the error's type and its positions in the bundle", async () => {
  const error = new RangeError('Plant B');
  error.stack = 'RangeError: Plant B\n    at saveSheet (address at index.android.bundle:1:4821)';

  const { event } = await captureEnvelope(error);

  expect(event.exception?.values).toMatchObject([
    { type: 'RangeError', stacktrace: { frames: [{ lineno: 1, colno: 4821 }] } },
  ]);
});

it('drops the user and the tags of the scope', async () => {
  Sentry.setUser({ id: 'Kooragang' });
  Sentry.setTag('screen', 'Kooragang');

  const { json } = await captureEnvelope(new Error('Failed'));

  expect(json).not.toContain('Kooragang');
});

it('turns off native reports, breadcrumbs, sessions, client reports and tracing', () => {
  createSentryCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith({
    dsn: 'https://key@sentry.test/1',
    release: expect.stringMatching(/^megohm@/),
    beforeSend: expect.any(Function),
    enableNative: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
  });
});

it('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined).reportError(new Error('Failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
});
