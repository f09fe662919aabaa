import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildPack, buildRevision } from '../../../test/backupFixture';
import { createLinkFixture } from '../../../test/linkFixture';
import { pressButton } from '../../../test/renderApp';
import { renderLinks } from '../../../test/renderLinks';
import { LIGHT_COLORS } from '../../theme/colors';

/** The log holds revision 1 with a live link, a pack of that revision, and revision 2. */
async function renderSupersededLog() {
  const fixture = await createLinkFixture();
  const { sheet } = fixture;
  await fixture.addLink();
  await fixture.exportSheet([buildPack(sheet), buildRevision(sheet, 2)]);
  await renderLinks(fixture, ['Handover log']);
  return fixture.services;
}

async function findCard(name: RegExp) {
  return within(await screen.findByLabelText(name));
}

async function pressCardButton(cardName: RegExp, name: string) {
  await userEvent.press(await (await findCard(cardName)).findByRole('button', { name }));
}

it.each([
  [/Revision 1/, 'Accept'],
  [/Pack ·/, '1 Accept'],
])('marks %s as superseded, with its outcome in grey', async (cardName, outcome) => {
  await renderSupersededLog();

  const card = await findCard(cardName);

  expect(card.getByText('Superseded')).toBeOnTheScreen();
  expect(card.getByText(outcome)).toHaveStyle({ color: LIGHT_COLORS.neutral });
});

it('shows the latest revision as current', async () => {
  await renderSupersededLog();

  const card = await findCard(/Revision 2/);

  expect(card.queryByText('Superseded')).toBeNull();
  expect(card.getByText('Accept')).toHaveStyle({ color: LIGHT_COLORS.pass });
});

it.each(['Share again', 'Share as link', 'Copy link'])(
  'names the superseded revision on %s',
  async (buttonName) => {
    await renderSupersededLog();

    await pressCardButton(/Revision 1/, buttonName);

    expect(await screen.findByText('Revision 1 is superseded')).toBeOnTheScreen();
    expect(screen.getByText(/^DB-03: revision 2 has replaced revision 1/)).toBeOnTheScreen();
  },
);

it('shares no superseded pack on Cancel', async () => {
  const { sharing } = await renderSupersededLog();
  await pressCardButton(/Pack ·/, 'Share again');
  await screen.findByText('This pack is superseded');

  await pressButton('Cancel');

  expect(sharing.shareFile).not.toHaveBeenCalled();
});

it('shares a superseded pack once confirmed', async () => {
  const { sharing } = await renderSupersededLog();
  await pressCardButton(/Pack ·/, 'Share again');

  await pressButton('Use it anyway');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
});

it.each([
  [true, ['Includes prices']],
  [null, ['May include prices']],
  [false, []],
])('with includesPrices %s, shows %j', async (includesPrices, expected) => {
  await renderLinks(await createLinkFixture({ includesPrices }), ['Handover log']);

  const notices = (await findCard(/Revision 1/)).queryAllByText(/prices/);

  expect(notices.map((notice) => notice.props.children)).toEqual(expected);
});
