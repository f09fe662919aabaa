import { screen } from '@testing-library/react-native';

import { buildRevision } from '../../../test/backupFixture';
import { createLinkFixture } from '../../../test/linkFixture';
import { pressButton } from '../../../test/renderApp';
import { renderLinks } from '../../../test/renderLinks';

const EXPORT_STEPS = [/, (Draft|Exported),/, 'Export'];

it('warns of a live link to a superseded revision', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink();
  await fixture.exportSheet([buildRevision(fixture.sheet, 2)]);

  await renderLinks(fixture, EXPORT_STEPS);

  expect(await screen.findByText('A link to revision 1 is still live')).toBeOnTheScreen();
  expect(
    screen.getByText(/revision 1 \(Accept\), which revision 2 has replaced/),
  ).toBeOnTheScreen();
});

it('warns of a live link to a sheet that has returned to Draft', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink();

  await renderLinks(fixture, EXPORT_STEPS);

  expect(
    await screen.findByText(/revision 1 \(Accept\), and the sheet has been edited since/),
  ).toBeOnTheScreen();
});

it('gives no warning of a link to the current revision', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink();
  await fixture.exportSheet();

  await renderLinks(fixture, EXPORT_STEPS);

  await screen.findByText('Awaiting reply');
  expect(screen.queryByText(/is still live/)).toBeNull();
});

it('gives no warning of a revoked link', async () => {
  const fixture = await createLinkFixture();
  await fixture.addLink({ status: 'revoked' });

  await renderLinks(fixture, EXPORT_STEPS);

  await screen.findByText('Revoked');
  expect(screen.queryByText(/is still live/)).toBeNull();
});

it('revokes the link of a pack that holds a superseded revision', async () => {
  const fixture = await createLinkFixture({ sheetId: null, revision: null, title: 'Stage 2' });
  await fixture.addLink();
  await fixture.exportSheet([buildRevision(fixture.sheet, 2)]);
  await renderLinks(fixture, EXPORT_STEPS);
  await screen.findByText('A link to the pack “Stage 2” is still live');

  await pressButton('Revoke');
  await pressButton('Revoke link');

  await screen.findByText('Link revoked');
  expect(fixture.server.listStatuses()).toEqual(['revoked']);
});
