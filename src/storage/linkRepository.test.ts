import { ACKNOWLEDGEMENT, createLinkFixture } from '../../test/linkFixture';
import { deleteSheet } from './deletion';
import { updateLinkState } from './linkRepository';

it('returns links as they were stored, the latest first', async () => {
  const { addLink, readLinks } = await createLinkFixture();
  const earlier = await addLink({ status: 'changesRequested', acknowledgement: ACKNOWLEDGEMENT });
  const later = await addLink({ createdAt: '2027-01-09T00:00:00.000Z' });

  expect(await readLinks()).toEqual([later, earlier]);
});

it('lists only the links of the given sheet or handover', async () => {
  const { sheet, addLink, readLinks } = await createLinkFixture();
  await addLink();

  expect(await readLinks({ sheetId: sheet.id })).toHaveLength(1);
  expect(await readLinks({ handoverId: 'handover-1' })).toHaveLength(1);
  expect(await readLinks({ sheetId: 'other' })).toEqual([]);
  expect(await readLinks({ handoverId: 'other' })).toEqual([]);
});

it('ignores a late status for a revoked link', async () => {
  const { database, addLink, readLinks } = await createLinkFixture();
  const { id } = await addLink({ status: 'revoked' });

  await database.write((orm) => updateLinkState(orm, id, { status: 'awaiting' }));

  expect(await readLinks()).toMatchObject([{ status: 'revoked' }]);
});

it.each([
  ['deletes the link of its revision', {}, 0],
  ['keeps the link of a pack that includes it', { sheetId: null, revision: null }, 1],
])('deleting a sheet %s', async (_, handoverChanges, expectedCount) => {
  const { storage, sheet, addLink, readLinks } = await createLinkFixture(handoverChanges);
  await addLink();

  await deleteSheet(storage, sheet.id);

  expect(await readLinks()).toHaveLength(expectedCount);
});
