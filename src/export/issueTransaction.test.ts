import { buildCompleteSheet, buildPhoto } from '../../test/builders';
import { createExportFixture, type ExportFixture } from '../../test/exportFixture';
import { injectFault, sweepFaults, type Fault } from '../../test/faultInjection';
import { createTestServices } from '../../test/services/createTestServices';
import type { ExportJob } from './exportJob';
import { issuePack } from './issuePack';
import { issueRevision } from './issueRevision';

const draft = buildCompleteSheet({ photos: [buildPhoto()] });
const ready = buildCompleteSheet({ status: 'ready' });

/** Also counts each file read, image encoding and render as a step. */
async function createFaultyFixture(fault: Fault, onFault?: () => void) {
  const services = createTestServices();
  const { services: faultyServices, state, wrapStep } = injectFault(services, fault, onFault);
  const { fileSystem, imageProcessor, pdfRenderer, sqlite } = faultyServices;
  const { documents } = fileSystem;
  documents.hasFile = wrapStep(documents.hasFile);
  documents.getUri = wrapStep(documents.getUri);
  documents.readBytes = wrapStep(documents.readBytes);
  imageProcessor.encodeJpegBase64 = wrapStep(imageProcessor.encodeJpegBase64);
  pdfRenderer.renderPdf = wrapStep(pdfRenderer.renderPdf);
  const fixture = await createExportFixture([draft, ready], {
    ...services,
    sqlite: { ...services.sqlite, ...sqlite },
    fileSystem: { ...services.fileSystem, documents },
  });
  return { ...fixture, state };
}

async function readState({ services, readLog, readSheet }: ExportFixture) {
  return {
    log: await readLog(),
    files: services.fileSystem.listAllFiles(),
    sheets: [await readSheet(draft.id), await readSheet(ready.id)],
  };
}

describe.each([
  ['revision', 1, (job: ExportJob) => issueRevision(job, draft.id)],
  ['pack', 3, (job: ExportJob) => issuePack(job, { title: '', sheetIds: [draft.id, ready.id] })],
])('issuing a %s', (_name, entryCount, runExport) => {
  it.each(['failure', 'cancel'])('commits all or nothing after a %s at any step', (kind) =>
    sweepFaults('error', async (fault) => {
      const controller = new AbortController();
      const onFault = kind === 'cancel' ? () => controller.abort() : undefined;
      const fixture = await createFaultyFixture(fault, onFault);
      const initialState = await readState(fixture);

      fixture.state.isArmed = true;
      const [result] = await Promise.allSettled([
        runExport({ ...fixture.job, signal: controller.signal }),
      ]);
      fixture.state.isArmed = false;

      if (result.status === 'rejected') {
        expect(await readState(fixture)).toEqual(initialState);
      } else {
        expect(fault.stepIndex).toBeGreaterThan(25);
        expect(await fixture.readLog()).toHaveLength(entryCount);
      }
      return fixture.state.hasFired;
    }),
  );

  it('deletes a file that was only partly written', async () => {
    const fixture = await createExportFixture([draft, ready]);
    const initialState = await readState(fixture);
    const { documents } = fixture.services.fileSystem;
    const { writeBytes } = documents;
    documents.writeBytes = (path, bytes) => writeBytes(path, bytes.slice(0, 100));

    await expect(runExport(fixture.job)).rejects.toThrow('differs from the bytes written');

    expect(await readState(fixture)).toEqual(initialState);
  });
});
