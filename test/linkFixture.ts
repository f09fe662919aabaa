import { saveServerConnection } from '../src/api/serverConnection';
import type { Handover } from '../src/domain/handover';
import type { Acknowledgement, Link } from '../src/domain/link';
import { recordExport } from '../src/storage/handoverRepository';
import { ALL_LINKS, insertLink, listLinks } from '../src/storage/linkRepository';
import { buildRevision, createPhone } from './backupFixture';
import { buildCompleteSheet, NOW } from './builders';
import { CONNECTION, installFakeServer } from './fakeHandoverServer';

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
  const sheet = buildCompleteSheet({ number: 'TS-270108-K4Q9' });
  const handover: Handover = {
    ...buildRevision(sheet),
    id: 'handover-1',
    sha256: 'file-hash',
    byteCount: 240_000,
    pageCount: 2,
    ...handoverChanges,
  };
  const phone = await createPhone({ sheets: [sheet], handovers: [handover] });
  const { database } = phone.storage;
  const server = installFakeServer(phone.services);
  await saveServerConnection(phone.services.secretStore, CONNECTION);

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

  /** Marks the sheet Exported, and adds `entries` to the log with their files. */
  async function exportSheet(entries: Handover[] = []) {
    await database.write((orm) => recordExport(orm, [sheet], entries, NOW));
    for (const { filePath } of entries) {
      await phone.storage.documents.writeBytes(filePath, Buffer.from(filePath));
    }
  }

  return {
    ...phone,
    server,
    database,
    sheet,
    handover,
    addLink,
    exportSheet,
    readLinks: (scope = ALL_LINKS) => database.read((orm) => listLinks(orm, scope)),
    acknowledgeLink: ({ id }: Link, acknowledgement = ACKNOWLEDGEMENT) =>
      Object.assign(server.handovers.get(id)!, {
        status: acknowledgement.decision,
        acknowledgement,
      }),
  };
}
