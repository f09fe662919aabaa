import { screen, waitFor } from '@testing-library/react-native';

import { buildCompleteSheet } from '../../../test/builders';
import { suspendNextRender } from '../../../test/exportFixture';
import { pressButton, pressControl, renderApp, renderEditor } from '../../../test/renderApp';
import type { Sheet } from '../../domain/sheet';

async function renderExport(overrides: Partial<Sheet> = {}) {
  const services = await renderEditor(buildCompleteSheet(overrides), 'Identity');
  await pressButton('Export');
  await screen.findByText(/^No PDF yet/);
  return services;
}

describe('Export', () => {
  it('headlines an incomplete sheet and leads to what is missing', async () => {
    await renderExport({ testerProved: false });
    expect(screen.getByRole('heading', { name: 'Incomplete' })).toBeOnTheScreen();

    await pressButton("See what's missing");

    expect(await screen.findByText('Confirm tester proved before/after')).toBeOnTheScreen();
  });

  it('leaves the costs out of the copied summary once they are switched off', async () => {
    const { clipboard } = await renderExport({ labourHours: 3, labourRate: 90 });
    expect(screen.getByText(/\$270\.00/)).toBeOnTheScreen();

    await pressControl('switch', 'Include cost estimate');
    await pressButton('Copy');

    await screen.findByText('Summary copied');
    expect(clipboard.copyText).toHaveBeenCalledWith(expect.not.stringContaining('$270.00'));
  });

  it('shares the PDF, lists the revision and shows Exported', async () => {
    const { sharing } = await renderExport();

    await pressButton('Create PDF');

    expect(await screen.findByText(/^Revision 1 · TS-/)).toBeOnTheScreen();
    expect(screen.getByText('Exported')).toBeOnTheScreen();
    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('says so when a second export shares the same revision', async () => {
    await renderExport();
    await pressButton('Create PDF');
    await screen.findByText(/^Revision 1 · TS-/);

    await pressButton('Create PDF');

    expect(await screen.findByText('Nothing has changed since revision 1')).toBeOnTheScreen();
  });

  it('exports a new sheet that has no edit yet', async () => {
    await renderApp();
    await pressButton('New test sheet');
    await pressButton('Export');

    await pressButton('Create PDF');

    expect(await screen.findByText(/^Revision 1 · TS-/)).toBeOnTheScreen();
  });

  it('keeps the status when the PDF cannot be created', async () => {
    const { pdfRenderer } = await renderExport({ status: 'ready' });
    pdfRenderer.renderPdf.mockRejectedValue(new Error('Renderer crashed'));

    await pressButton('Create PDF');

    expect(await screen.findByText("Couldn't create PDF, try again")).toBeOnTheScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it.each([
    ['cancelling', ['Cancel', 'Back', 'Export']],
    ['leaving', ['Back', 'Export']],
  ])('issues nothing after %s', async (_action, buttonNames) => {
    const services = await renderExport();
    const resumeRender = suspendNextRender(services);
    await pressButton('Create PDF');
    await waitFor(() => expect(services.pdfRenderer.renderPdf).toHaveBeenCalled());

    for (const name of buttonNames) await pressButton(name);
    resumeRender();
    await pressControl('switch', 'Include cost estimate');
    await pressButton('Create PDF');

    expect(await screen.findByText('Revision 1 is in the handover log')).toBeOnTheScreen();
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('explains a revision whose file has gone', async () => {
    const { fileSystem } = await renderExport();
    await pressButton('Create PDF');
    await screen.findByText(/^Revision 1 · TS-/);
    await fileSystem.documents.deleteDirectory('handovers');

    await pressButton('Share again');

    expect(await screen.findByText('This PDF is missing or damaged')).toBeOnTheScreen();
  });
});
