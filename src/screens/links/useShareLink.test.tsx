import { screen } from '@testing-library/react-native';

import { createErrorResponse, waitForAbort } from '../../../test/fakeHandoverServer';
import { createLinkFixture } from '../../../test/linkFixture';
import { pressButton } from '../../../test/renderApp';
import { readLinksAfterRelaunch, renderLinks } from '../../../test/renderLinks';

const SHARE_STEPS = ['Handover log', 'Share as link'];
const UPLOAD_STEPS = [...SHARE_STEPS, 'Upload and share'];
const SHARED_TEXT =
  'Please review and acknowledge this handover: DB-03\nhttps://handover.example.com/h/link-1';

it.each([
  ['no server is set', null],
  ['the key belongs to another server', 'https://other.example.com'],
])('offers no link while %s', async (_, serverUrl) => {
  const fixture = await createLinkFixture();

  await renderLinks(fixture, ['Handover log'], serverUrl);

  await screen.findByRole('button', { name: 'Share again' });
  expect(screen.queryByRole('button', { name: 'Share as link' })).toBeNull();
  expect(fixture.server.fetch).not.toHaveBeenCalled();
});

it('says what will be uploaded and for how long', async () => {
  const fixture = await createLinkFixture();

  await renderLinks(fixture, SHARE_STEPS);

  const message = await screen.findByText(/“DB-03” \(2 pages, 240 kB\).*handover\.example\.com/);
  expect(message).toHaveTextContent(/30 days.*the PDF is deleted.*stay on the server/);
  await pressButton('Cancel');
});

it('names the revision and says that it includes prices', async () => {
  const fixture = await createLinkFixture({ includesPrices: true });

  await renderLinks(fixture, SHARE_STEPS);

  expect(
    await screen.findByText(/^Revision 1 · TS-270108-K4Q9\sIncludes prices/),
  ).toBeOnTheScreen();
  await pressButton('Cancel');
});

it('makes no request on Cancel', async () => {
  const fixture = await createLinkFixture();

  await renderLinks(fixture, [...SHARE_STEPS, 'Cancel']);

  expect(fixture.server.fetch).not.toHaveBeenCalled();
});

it('ends in the share sheet, with the link in the log', async () => {
  const fixture = await createLinkFixture();

  await renderLinks(fixture, UPLOAD_STEPS);

  expect(await screen.findByText('Awaiting reply')).toBeOnTheScreen();
  expect(fixture.services.sharing.shareText.mock.calls).toEqual([[SHARED_TEXT]]);
});

it('shares an awaiting link again with no upload', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink();

  await renderLinks(fixture, [...SHARE_STEPS, 'Share the same link']);

  expect(fixture.services.sharing.shareText.mock.calls).toEqual([[SHARED_TEXT]]);
  expect(fixture.services.uploader.uploadFile).not.toHaveBeenCalled();
});

it.each(['Cancel', 'Back'])('shows progress, and leaves no link after %s', async (buttonName) => {
  const fixture = await createLinkFixture();
  fixture.services.uploader.uploadFile.mockImplementation((request) => {
    request.onProgress(60_000, 240_000);
    return waitForAbort(request);
  });
  await renderLinks(fixture, UPLOAD_STEPS);
  await screen.findByRole('progressbar', { name: 'Uploading 60 kB of 240 kB' });

  await pressButton(buttonName);

  expect(await screen.findByText('Upload cancelled')).toBeOnTheScreen();
  expect(await readLinksAfterRelaunch(fixture)).toEqual([]);
  expect(fixture.services.sharing.shareText).not.toHaveBeenCalled();
});

it.each([
  ['The upload key is wrong', createErrorResponse(401, 'invalid_upload_key')],
  ['The server is busy', createErrorResponse(429, 'rate_limited')],
  ['The server took too long', { status: 504, body: '' }],
])('says "%s", with no crash report', async (title, { status, body }) => {
  const fixture = await createLinkFixture();
  fixture.server.fetch.mockResolvedValue(new Response(body, { status }));

  await renderLinks(fixture, UPLOAD_STEPS);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  await pressButton('Close');
  expect(fixture.services.crashReporter.reportError).not.toHaveBeenCalled();
});

it('reports a programming error instead of blaming the connection', async () => {
  const fixture = await createLinkFixture();
  const error = new ReferenceError('File is not defined');
  fixture.services.uploader.uploadFile.mockRejectedValue(error);

  await renderLinks(fixture, UPLOAD_STEPS);

  expect(await screen.findByText(/share that, try again$/)).toBeOnTheScreen();
  expect(fixture.services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

it('refuses an oversized PDF with no request', async () => {
  const fixture = await createLinkFixture({ byteCount: 120_000_000 });

  await renderLinks(fixture, SHARE_STEPS);

  expect(await screen.findByText('This PDF is too large for a link')).toBeOnTheScreen();
  await pressButton('Close');
  expect(fixture.server.fetch).not.toHaveBeenCalled();
});

it('leaves one link after an interrupted upload is tried again', async () => {
  const fixture = await createLinkFixture();
  fixture.services.uploader.uploadFile.mockRejectedValueOnce(new Error('Connection lost'));
  await renderLinks(fixture, UPLOAD_STEPS);
  await screen.findByText("Can't reach the server");

  await pressButton('Try again');

  expect(await screen.findAllByText('Awaiting reply')).toHaveLength(1);
  expect(fixture.server.listStatuses()).toEqual(['revoked', 'awaiting']);
});
