import { screen } from '@testing-library/react-native';

import { ACKNOWLEDGEMENT, createLinkFixture } from '../../../test/linkFixture';
import { fillField, pressButton } from '../../../test/renderApp';
import { readLinksAfterRelaunch, renderLinks } from '../../../test/renderLinks';
import { SERVER_CONNECTION_SECRET } from '../../services/secretStore/secretStore';

const SHEET_STEPS = ['Actions for DB-03', 'Delete'];
const PACK_STEPS = ['Handover log', 'Actions for DB-03', 'Delete pack'];
const ALL_DATA_STEPS = ['Settings', 'Delete all data'];

async function confirmAllDataDeletion() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all data');
}

describe.each([
  { subject: 'a sheet', steps: SHEET_STEPS, successText: 'No test sheets yet' },
  {
    subject: 'a pack',
    handoverChanges: { sheetId: null, revision: null },
    steps: PACK_STEPS,
    successText: 'Pack deleted',
  },
  {
    subject: 'all data',
    steps: ALL_DATA_STEPS,
    confirmDeletion: confirmAllDataDeletion,
    successText: 'I understand',
  },
])('deleting $subject', ({ handoverChanges, steps, confirmDeletion, successText }) => {
  async function deleteWithLiveLink({ isOffline }: { isOffline: boolean }) {
    const fixture = await createLinkFixture(handoverChanges);
    await fixture.addLink();
    fixture.server.isOffline = isOffline;
    await renderLinks(fixture, steps);
    await screen.findByText(/live link will be revoked first/);
    await (confirmDeletion?.() ?? pressButton('Delete'));
    return fixture;
  }

  it('revokes the live link first', async () => {
    const { server } = await deleteWithLiveLink({ isOffline: false });

    await screen.findByText(successText);
    expect(server.listStatuses()).toEqual(['revoked']);
  });

  it('says until when the link stays live offline, and keeps it on Cancel', async () => {
    const fixture = await deleteWithLiveLink({ isOffline: true });
    await screen.findByText(/The link stays live until 7 Feb 2099 12:00/);

    await pressButton('Cancel');

    expect(await readLinksAfterRelaunch(fixture)).toMatchObject([{ status: 'awaiting' }]);
  });

  it('goes on offline if the user says so', async () => {
    const fixture = await deleteWithLiveLink({ isOffline: true });

    await pressButton('Delete anyway');

    await screen.findByText(successText);
    expect(await readLinksAfterRelaunch(fixture)).toEqual([]);
  });
});

it.each([
  ['a sheet', {}, SHEET_STEPS],
  ['a pack', { sheetId: null, revision: null }, PACK_STEPS],
])('says that deleting %s deletes the reply to its expired link', async (_, changes, steps) => {
  const fixture = await createLinkFixture(changes);
  await fixture.addLink({ status: 'expired', acknowledgement: ACKNOWLEDGEMENT });

  await renderLinks(fixture, steps);

  expect(await screen.findByText(/The client's reply will be deleted/)).toBeOnTheScreen();
  await pressButton('Cancel');
});

it('warns that the PDF of an unfinished upload may stay on the server', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink({ status: 'uploading' });
  fixture.server.isOffline = true;

  await renderLinks(fixture, [...SHEET_STEPS, 'Delete']);

  expect(await screen.findByText("Couldn't clear an unfinished upload")).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(await readLinksAfterRelaunch(fixture)).toMatchObject([{ status: 'uploading' }]);
});

it('deletes the upload key with all data', async () => {
  const fixture = await createLinkFixture();
  await renderLinks(fixture, ALL_DATA_STEPS);

  await confirmAllDataDeletion();

  await screen.findByText('I understand');
  expect(await fixture.services.secretStore.getSecret(SERVER_CONNECTION_SECRET)).toBeNull();
});
