import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPhone } from '../../../test/backupFixture';
import { buildSheet } from '../../../test/builders';
import { pressButton, renderApp } from '../../../test/renderApp';

it('shares only the selected sheets as a file', async () => {
  const selected = buildSheet({ board: 'MSB-1' });
  const { fileSystem, sharing } = await renderApp({ sheets: [buildSheet(), selected] });
  await userEvent.longPress(await screen.findByRole('button', { name: /^MSB-1/ }));

  await pressButton('Share as file');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
  await screen.findByRole('button', { name: 'Share as file', disabled: false });
  const phone = await createPhone();
  await phone.restoreBytes(
    await fileSystem.cache.readBytes(sharing.shareFile.mock.lastCall![0].cachePath),
  );
  expect((await phone.readState()).sheets).toEqual([selected]);
});
