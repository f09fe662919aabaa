import { screen } from '@testing-library/react-native';

import { CONNECTION, installFakeServer } from '../../../test/fakeHandoverServer';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services/createTestServices';
import { loadServerConnection, saveServerConnection } from '../../api/serverConnection';

/** With a `serverUrl` in Settings, the phone also holds `CONNECTION`. */
async function openServerScreen(serverUrl: string | null = null) {
  const services = createTestServices();
  const server = installFakeServer(services);
  if (serverUrl) await saveServerConnection(services.secretStore, CONNECTION);
  await renderApp({ services, settings: { serverUrl } });
  await pressButton('Settings');
  await pressButton('Handover server');
  return { services, server, readConnection: () => loadServerConnection(services.secretStore) };
}

async function submitForm(address: string, key: string) {
  await fillField('Server address', address);
  await fillField('Upload key', key);
  await pressButton('Test connection');
}

it('saves a pasted address and key once the server accepts them', async () => {
  const { readConnection } = await openServerScreen();

  await submitForm(' Handover.Example.com/', 'test-upload-key-0001\n');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(await readConnection()).toEqual(CONNECTION);
  await pressButton('Back');
  expect(await screen.findByText('https://handover.example.com')).toBeOnTheScreen();
});

it('names the fault of each field and makes no request', async () => {
  const { server } = await openServerScreen();

  await submitForm('http://handover.example.com', 'short');

  expect(await screen.findByText(/^Start the address with https/)).toBeOnTheScreen();
  expect(screen.getByText(/^A key has 16 to 256 characters/)).toBeOnTheScreen();
  expect(server.fetch).not.toHaveBeenCalled();
});

it('keeps the saved key after a wrong one, with no crash report', async () => {
  const { services, readConnection } = await openServerScreen(CONNECTION.serverUrl);

  await submitForm('handover.example.com', 'wrong-upload-key-0002');

  expect(await screen.findByText('The upload key is wrong')).toBeOnTheScreen();
  expect(await readConnection()).toEqual(CONNECTION);
  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});

it('saves an unreachable server on request', async () => {
  const { server, readConnection } = await openServerScreen();
  server.isOffline = true;

  await submitForm('handover.example.com', 'test-upload-key-0001');
  await pressButton('Save anyway');

  expect(await screen.findByText('Share as link is on')).toBeOnTheScreen();
  expect(await readConnection()).toEqual(CONNECTION);
});

it('tests the saved address with the saved key', async () => {
  await openServerScreen(CONNECTION.serverUrl);

  await pressButton('Test connection');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

it.each([
  ['an edited address', CONNECTION.serverUrl],
  ['an address that Settings holds without it', 'https://other.example.com'],
])('does not send the saved key to %s', async (_, savedUrl) => {
  const { server } = await openServerScreen(savedUrl);

  await submitForm('https://other.example.com', '');

  expect(await screen.findByText('Enter the upload key for this server')).toBeOnTheScreen();
  expect(server.fetch).not.toHaveBeenCalled();
});

it('removes the address and the key', async () => {
  const { readConnection } = await openServerScreen(CONNECTION.serverUrl);

  await pressButton('Remove server');
  await pressButton('Remove');
  await pressButton('Back');

  expect(await screen.findByText('Optional: share PDFs as links')).toBeOnTheScreen();
  expect(await readConnection()).toBeNull();
});

it('asks before it discards typed text', async () => {
  await openServerScreen();
  await fillField('Server address', 'handover.example.com');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('handover.example.com');
});
