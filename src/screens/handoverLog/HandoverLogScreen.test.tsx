import { screen } from '@testing-library/react-native';

import { buildCompleteSheet } from '../../../test/builders';
import { createExportFixture } from '../../../test/exportFixture';
import { pressButton, renderApp } from '../../../test/renderApp';
import { issuePack } from '../../export/issuePack';

/** The log holds a pack and the revision of its one, incomplete, sheet. */
async function renderLog() {
  const sheet = buildCompleteSheet({ testerProved: false });
  const { job, services, storage } = await createExportFixture([sheet]);
  const pack = await issuePack(job, { title: 'Stage 2', sheetIds: [sheet.id] });
  await storage.database.close();
  await renderApp({ services });
  await pressButton('Handover log');
  await screen.findByText('Stage 2');
  return { services, pack };
}

describe('Handover log', () => {
  it('says what it is for while it is empty', async () => {
    await renderApp();

    await pressButton('Handover log');

    expect(await screen.findByText('Nothing handed over yet')).toBeOnTheScreen();
  });

  it('shows the recommendation of an incomplete sheet only as provisional', async () => {
    await renderLog();

    expect(screen.getByText('1 Incomplete')).toBeOnTheScreen();
    expect(screen.getByText('Provisional recommendation: Accept')).toBeOnTheScreen();
    expect(screen.queryByText('Accept')).not.toBeOnTheScreen();
  });

  it('copies the whole checksum', async () => {
    const { services, pack } = await renderLog();

    for (const name of ['Actions for Stage 2', 'Show checksum', 'Copy']) await pressButton(name);

    await screen.findByText('Checksum copied');
    expect(services.clipboard.copyText).toHaveBeenCalledWith(pack.sha256);
  });

  it('deletes a pack after confirmation and keeps its revisions', async () => {
    await renderLog();

    for (const name of ['Actions for Stage 2', 'Delete pack', 'Delete']) await pressButton(name);

    await screen.findByText('Pack deleted');
    expect(screen.queryByText('Stage 2')).not.toBeOnTheScreen();
    expect(screen.getByText(/^Revision 1/)).toBeOnTheScreen();
  });

  it('offers no way to delete a revision', async () => {
    await renderLog();

    await pressButton('Actions for DB-03');

    await screen.findByText('Show checksum');
    expect(screen.queryByText(/^Delete/)).not.toBeOnTheScreen();
  });
});
