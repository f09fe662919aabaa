import { buildLink, buildRevision, createBackupOf, createPhone } from '../../test/backupFixture';
import { buildSheet } from '../../test/builders';
import { ACKNOWLEDGEMENT, createLinkFixture } from '../../test/linkFixture';
import { revokeLink } from '../api/linkOperations';
import { ALL_LINKS, listLinks } from '../storage/linkRepository';

it.each([
  ['a revision', {}],
  ['a pack', { sheetId: null, revision: null }],
])('restores the link of %s with its token and reply', async (_, handoverChanges) => {
  const source = await createLinkFixture(handoverChanges);
  const link = await source.addLink({
    status: 'changesRequested',
    acknowledgement: ACKNOWLEDGEMENT,
  });
  const phone = await createPhone();

  await phone.restoreBytes(await source.createBackup());

  expect(await phone.storage.database.read((orm) => listLinks(orm, ALL_LINKS))).toEqual([link]);
});

it('adds a later link to a handover that the phone already has', async () => {
  const source = await createLinkFixture();
  const phone = await createPhone();
  await phone.restoreBytes(await source.createBackup());
  const link = await source.addLink();

  await phone.restoreBytes(await source.createBackup());

  expect(await phone.storage.database.read((orm) => listLinks(orm, ALL_LINKS))).toEqual([link]);
});

it('keeps a link with its handover when that gets a new id', async () => {
  const source = await createLinkFixture();
  const { id } = await source.addLink();
  const phone = await createLinkFixture();

  await phone.restoreBytes(await source.createBackup());

  expect(await phone.readLinks({ sheetId: source.sheet.id })).toMatchObject([{ id }]);
});

it('restores the acknowledgement of a revision whose number the phone also issued', async () => {
  const source = await createLinkFixture();
  await source.addLink({ status: 'changesRequested', acknowledgement: ACKNOWLEDGEMENT });
  const phone = await createPhone({
    sheets: [source.sheet],
    handovers: [buildRevision(source.sheet)],
  });

  await phone.restoreBytes(await source.createBackup());

  expect((await phone.readState()).links).toMatchObject([{ acknowledgement: ACKNOWLEDGEMENT }]);
});

it.each([
  ['awaiting', 'changesRequested'],
  ['revoked', 'revoked'],
] as const)(
  'gives a stored %s link the acknowledgement, with status %s',
  async (status, expected) => {
    const sheet = buildSheet();
    const revision = buildRevision(sheet);
    const records = { sheets: [sheet], handovers: [revision] };
    const link = buildLink(revision, {
      status: 'changesRequested',
      acknowledgement: ACKNOWLEDGEMENT,
    });
    const phone = await createPhone({
      ...records,
      links: [{ ...link, status, acknowledgement: null }],
    });

    await phone.restoreBytes(await createBackupOf({ ...records, links: [link] }));

    expect((await phone.readState()).links).toEqual([{ ...link, status: expected }]);
  },
);

it('does not bring back a link that was revoked after the backup', async () => {
  const phone = await createLinkFixture();
  const link = await phone.addLink();
  const backup = await phone.createBackup();
  await revokeLink(phone.database, link);

  await phone.restoreBytes(backup);

  expect(await phone.readLinks()).toMatchObject([{ status: 'revoked' }]);
});

it('puts neither a link nor its token in a file of selected sheets', async () => {
  const phone = await createLinkFixture();
  const { url, managementToken } = await phone.addLink();

  const bytes = Buffer.from(await phone.createSheetFile([phone.sheet.id]));

  expect(bytes.includes('handover-1')).toBe(true);
  expect(bytes.includes(url)).toBe(false);
  expect(bytes.includes(managementToken)).toBe(false);
});
