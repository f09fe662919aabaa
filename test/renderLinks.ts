import { ALL_LINKS, listLinks } from '../src/storage/linkRepository';
import { openStorage } from '../src/storage/storage';
import { CONNECTION } from './fakeHandoverServer';
import type { LinkFixture } from './linkFixture';
import { pressButton, renderApp } from './renderApp';

/** Launches the app on the phone of `fixture`, and presses `buttonNames` in order. */
export async function renderLinks(
  { services }: LinkFixture,
  buttonNames: (string | RegExp)[],
  serverUrl: string | null = CONNECTION.serverUrl,
) {
  await renderApp({ services, settings: { serverUrl } });
  for (const name of buttonNames) await pressButton(name);
}

/** The fixture's own connection does not see what the app wrote. */
export async function readLinksAfterRelaunch({ services }: LinkFixture) {
  const { database } = await openStorage(services);
  return database.read((orm) => listLinks(orm, ALL_LINKS));
}
