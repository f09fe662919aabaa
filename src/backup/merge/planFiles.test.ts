import { buildRevision, createPhone } from '../../../test/backupFixture';
import { buildSheet } from '../../../test/builders';

const SHEET = buildSheet();
const REVISION = buildRevision(SHEET);
const PATH = REVISION.filePath;
const INTACT_TEXT = PATH;
const DAMAGED_PDFS = [
  ['an empty', ''],
  ['an overwritten', 'x'.repeat(REVISION.byteCount)],
];

async function createPhoneWithPdf(text: string) {
  const phone = await createPhone({ sheets: [SHEET], handovers: [REVISION] });
  await phone.storage.documents.deleteFile(PATH);
  await phone.storage.documents.writeBytes(PATH, Buffer.from(text));
  return phone;
}

it.each(DAMAGED_PDFS)('repairs %s PDF from a backup', async (_name, damagedText) => {
  const phone = await createPhoneWithPdf(damagedText);

  await phone.restoreBytes(await (await createPhoneWithPdf(INTACT_TEXT)).createBackup());

  expect((await phone.readState()).files).toEqual({ [PATH]: INTACT_TEXT });
});

it.each(DAMAGED_PDFS)(
  'keeps its intact PDF if the backup has %s one',
  async (_name, damagedText) => {
    const phone = await createPhoneWithPdf(INTACT_TEXT);

    await phone.restoreBytes(await (await createPhoneWithPdf(damagedText)).createBackup());

    expect((await phone.readState()).files).toEqual({ [PATH]: INTACT_TEXT });
  },
);
