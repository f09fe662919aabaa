import { saveServerConnection } from '../src/api/serverConnection';
import { createIssuedSheet, type Handover } from '../src/domain/handover';
import type { Acknowledgement, Link } from '../src/domain/link';
import { ALL_LINKS, insertLink, listLinks } from '../src/storage/linkRepository';
import { handovers } from '../src/storage/schema/handovers';
import { saveSheet } from '../src/storage/sheetRepository';
import { openStorage } from '../src/storage/storage';
import { buildCompleteSheet, NOW } from './builders';
import { CONNECTION, installFakeServer } from './fakeHandoverServer';
import { createTestServices } from './services/createTestServices';

export const ACKNOWLEDGEMENT: Acknowledgement = {
  decision: 'changesRequested',
  name: 'Dana Whitlock',
  company: 'Acme Foods',
  comment: 'Relabel the isolator',
  acknowledgedAt: new Date('2027-01-10T14:30').toISOString(),
};

export const PAST_INSTANT = '2020-03-01T12:00:00.000Z';

export type LinkFixture = Awaited<ReturnType<typeof createLinkFixture>>;

/** A phone with the upload key and revision 1 of sheet DB-03, and the fake server. */
export async function createLinkFixture(handoverChanges: Partial<Handover> = {}) {
  const services = createTestServices();
  const server = installFakeServer(services);
  const storage = await openStorage(services);
  const { database } = storage;
  const sheet = buildCompleteSheet({ number: 'TS-270108-K4Q9' });
  const handover: Handover = {
    id: 'handover-1',
    sheetId: sheet.id,
    revision: 1,
    title: 'DB-03',
    site: 'Plant B',
    issuedAt: NOW,
    sheets: [createIssuedSheet(sheet, 1)],
    contentHash: 'content-hash',
    filePath: 'handovers/handover-1.pdf',
    sha256: 'file-hash',
    byteCount: 240_000,
    pageCount: 2,
    ...handoverChanges,
  };
  await saveServerConnection(services.secretStore, CONNECTION);
  await storage.documents.writeBytes(handover.filePath, new TextEncoder().encode('%PDF-'));
  await database.write(async (orm) => {
    await saveSheet(orm, null, sheet);
    await orm.insert(handovers).values(handover);
  });

  /** Adds an awaiting link to the server, and to the phone with `changes`. */
  async function addLink(changes: Partial<Link> = {}) {
    const created = server.addHandover({ status: 'awaiting' });
    const link: Link = {
      ...created,
      handoverId: handover.id,
      serverUrl: CONNECTION.serverUrl,
      checkedAt: created.createdAt,
      ...changes,
    };
    await database.write((orm) => insertLink(orm, link));
    return link;
  }

  return {
    services,
    server,
    storage,
    database,
    sheet,
    handover,
    addLink,
    readLinks: (scope = ALL_LINKS) => database.read((orm) => listLinks(orm, scope)),
    acknowledgeLink: ({ id }: Link, acknowledgement = ACKNOWLEDGEMENT) =>
      Object.assign(server.handovers.get(id)!, {
        status: acknowledgement.decision,
        acknowledgement,
      }),
  };
}
