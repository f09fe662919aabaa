import { screen, waitFor } from '@testing-library/react-native';

import { buildCompleteSheet } from '../../../test/builders';
import { suspendNextRender } from '../../../test/exportFixture';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

async function renderPack(secondClient = '') {
  const sheets = [
    buildCompleteSheet({ board: 'DB-2', client: 'Acme Foods' }),
    buildCompleteSheet({ board: 'DB-10', client: secondClient, testerProved: false }),
  ];
  const services = await renderApp({ sheets });
  for (const name of ['Select sheets', 'Select all', 'Create pack']) await pressButton(name);
  await screen.findByText('2 test sheets');
  return services;
}

describe('Handover pack', () => {
  it('names the incomplete sheets beforehand', async () => {
    await renderPack();

    expect(screen.getByText('1 sheet is incomplete')).toBeOnTheScreen();
    expect(screen.getByText(/^TS-\S+ · DB-10$/)).toBeOnTheScreen();
  });

  it('warns when the sheets name different clients', async () => {
    await renderPack('Borden Mills');

    expect(screen.getByText('These sheets are for 2 different clients')).toBeOnTheScreen();
    expect(screen.getByText(/Acme Foods · Borden Mills$/)).toBeOnTheScreen();
  });

  it.each(['', 'ACME  foods '])('does not count "%s" as another client', async (client) => {
    await renderPack(client);

    expect(screen.queryByText(/different clients/)).toBeNull();
  });

  it('shows progress, then shares the pack under its title', async () => {
    const services = await renderPack();
    const resumeRender = suspendNextRender(services);
    await fillField('Pack title', 'Stage 2');

    await pressButton('Create PDF');
    await screen.findByRole('progressbar', { name: 'Adding sheet 1 of 2' });
    resumeRender();

    expect(await screen.findByText('Pack · 2 test sheets')).toBeOnTheScreen();
    expect(services.sharing.shareFile.mock.lastCall?.[0].cachePath).toContain(
      '/Handover-pack_Stage-2_',
    );
  });

  it('shares the readings of the selection as CSV, in page order', async () => {
    const { fileSystem, sharing } = await renderPack();

    await pressButton('Share readings as CSV');

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
    const bytes = await fileSystem.cache.readBytes(sharing.shareFile.mock.lastCall![0].cachePath);
    expect(
      Buffer.from(bytes)
        .toString()
        .match(/DB-\d+/g),
    ).toEqual(['DB-2', 'DB-10']);
  });
});
