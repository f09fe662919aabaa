import { createExportFixture } from '../../../test/exportFixture';
import { JobCancelledError } from '../exportJob';
import { html } from '../html';
import { A4_PORTRAIT } from './pageSetup';
import { printHtml } from './printHtml';

async function startHangingRender() {
  const fixture = await createExportFixture([]);
  fixture.services.pdfRenderer.renderPdf.mockReturnValueOnce(new Promise(() => {}));
  jest.useFakeTimers();
  const outcome = printHtml(fixture.job, html``, A4_PORTRAIT).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { ...fixture, outcome };
}

afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

describe('printHtml', () => {
  it('times out a render that hangs', async () => {
    const { outcome } = await startHangingRender();

    await jest.advanceTimersByTimeAsync(90_000);

    expect(await outcome).toEqual(new Error('renderPdf timed out after 90000 ms'));
  });

  it('rejects on cancel without waiting for the renderer', async () => {
    const { outcome, controller } = await startHangingRender();

    controller.abort();

    expect(await outcome).toBeInstanceOf(JobCancelledError);
  });

  it('starts a render only after the previous one has ended', async () => {
    const { job, services } = await startHangingRender();

    void printHtml(job, html``, A4_PORTRAIT);
    await jest.advanceTimersByTimeAsync(89_000);
    expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1000);
    expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(2);
  });
});
