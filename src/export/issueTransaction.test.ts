import { buildCompleteSheet, buildPhoto } from '../../test/builders';
import { createExportFixture, type ExportFixture } from '../../test/exportFixture';
import { createTestServices } from '../../test/services/createTestServices';
import type { ExportJob } from './exportJob';
import { issuePack } from './issuePack';
import { issueRevision } from './issueRevision';

const draft = buildCompleteSheet({ photos: [buildPhoto()] });
const ready = buildCompleteSheet({ status: 'ready' });

/** Makes each of `methodNames` call `onStep` before it runs. */
function interceptMethods<Target>(
  target: Target,
  methodNames: (keyof Target)[],
  onStep: () => void,
) {
  for (const name of methodNames) {
    const method = target[name] as (...parameters: unknown[]) => unknown;
    target[name] = (async (...parameters: unknown[]) => {
      onStep();
      return method(...parameters);
    }) as Target[keyof Target];
  }
  return target;
}

/** Returns a fixture that calls `onStep` before every SQL statement, file step and render. */
async function createInterceptedFixture(onStep: () => void) {
  const services = createTestServices();
  const { openConnection } = services.sqlite;
  services.sqlite.openConnection = async (fileName) =>
    interceptMethods(await openConnection(fileName), ['executeQuery', 'executeScript'], onStep);
  interceptMethods(
    services.fileSystem.documents,
    ['hasFile', 'getUri', 'readBytes', 'writeBytes'],
    onStep,
  );
  interceptMethods(services.imageProcessor, ['encodeJpegBase64'], onStep);
  interceptMethods(services.pdfRenderer, ['renderPdf'], onStep);
  return createExportFixture([draft, ready], services);
}

async function readState({ services, readLog, readSheet }: ExportFixture) {
  return {
    log: await readLog(),
    files: services.fileSystem.listAllFiles(),
    sheets: [await readSheet(draft.id), await readSheet(ready.id)],
  };
}

function throwDiskError() {
  throw new Error('Disk full');
}

describe.each([
  ['revision', 1, (job: ExportJob) => issueRevision(job, draft.id)],
  ['pack', 3, (job: ExportJob) => issuePack(job, { title: '', sheetIds: [draft.id, ready.id] })],
])('issuing a %s', (_name, entryCount, runExport) => {
  it.each([
    ['failure', throwDiskError],
    ['cancel', (controller: AbortController) => controller.abort()],
  ])('changes nothing after a %s at any step', async (_kind, interruptExport) => {
    const onStep = jest.fn();
    const fixture = await createInterceptedFixture(onStep);
    const initialState = await readState(fixture);

    let faultIndex = 0;
    for (; ; faultIndex += 1) {
      const controller = new AbortController();
      let stepIndex = 0;
      onStep.mockImplementation(() => stepIndex++ === faultIndex && interruptExport(controller));
      const handover = await runExport({ ...fixture.job, signal: controller.signal }).catch(
        () => null,
      );
      onStep.mockReset();
      if (handover || stepIndex <= faultIndex) break;
      expect(await readState(fixture)).toEqual(initialState);
    }

    expect(faultIndex).toBeGreaterThan(25);
    expect(await fixture.readLog()).toHaveLength(entryCount);
  });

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
