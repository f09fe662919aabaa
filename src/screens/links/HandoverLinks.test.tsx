import { screen } from '@testing-library/react-native';

import { ACKNOWLEDGEMENT, createLinkFixture, PAST_INSTANT } from '../../../test/linkFixture';
import { pressButton } from '../../../test/renderApp';
import { renderLinks } from '../../../test/renderLinks';

it('shows who replied, when and why, also after the server was removed', async () => {
  const fixture = await createLinkFixture();
  fixture.acknowledgeLink(await fixture.addLink());

  await renderLinks(fixture, ['Handover log'], null);

  expect(await screen.findByText('Changes requested')).toBeOnTheScreen();
  expect(screen.getByText('Dana Whitlock · Acme Foods')).toBeOnTheScreen();
  expect(screen.getByText('10 Jan 2027 14:30')).toBeOnTheScreen();
  expect(screen.getByText('Relabel the isolator')).toBeOnTheScreen();
});

it('checks for replies on request', async () => {
  const fixture = await createLinkFixture();
  const link = await fixture.addLink();
  await renderLinks(fixture, ['Handover log']);
  await screen.findByText(/^Links checked at/);
  fixture.acknowledgeLink(link, { ...ACKNOWLEDGEMENT, decision: 'received' });

  await pressButton('Check for replies');

  expect(await screen.findByText('Received')).toBeOnTheScreen();
});

it('shows the stored reply offline, and works out that the link expired', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink({
    status: 'changesRequested',
    acknowledgement: ACKNOWLEDGEMENT,
    expiresAt: PAST_INSTANT,
  });
  fixture.server.isOffline = true;

  await renderLinks(fixture, ['Handover log']);

  await screen.findByText("Can't reach the server. There may be newer replies.");
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.getByText('Relabel the isolator')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
  expect(fixture.services.crashReporter.reportError).not.toHaveBeenCalled();
});

it('hides the link of an unfinished upload', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink({ status: 'uploading' });
  await fixture.addLink();
  fixture.server.isOffline = true;

  await renderLinks(fixture, ['Handover log']);

  expect(await screen.findAllByText(/^Link made/)).toHaveLength(1);
});

it('copies a link', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink();

  await renderLinks(fixture, ['Handover log', 'Copy link']);

  await screen.findByText('Link copied');
  expect(fixture.services.clipboard.copyText).toHaveBeenCalledWith(
    'https://handover.example.com/h/link-1',
  );
});

it('revokes a link', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink();

  await renderLinks(fixture, ['Handover log', 'Revoke', 'Revoke link']);

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(fixture.server.listStatuses()).toEqual(['revoked']);
});

it('says until when a link stays live if it cannot be revoked', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink();
  fixture.server.isOffline = true;

  await renderLinks(fixture, ['Handover log', 'Revoke', 'Revoke link']);

  expect(
    await screen.findByText("Can't reach the server. The link stays live until 7 Feb 2099 12:00."),
  ).toBeOnTheScreen();
});
