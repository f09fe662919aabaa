import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildSheet } from '../../../test/builders';
import { pressButton, renderApp } from '../../../test/renderApp';

async function renderDueReminder() {
  await renderApp({ sheets: [buildSheet({ updatedAt: dayjs().subtract(31, 'day').format() })] });
  await screen.findByText('Time for a backup');
}

it('goes away when dismissed', async () => {
  await renderDueReminder();

  await pressButton('Dismiss backup reminder');

  expect(screen.queryByText('Time for a backup')).toBeNull();
});

it('leads to Back up, and is gone after a backup', async () => {
  await renderDueReminder();

  await pressButton('Time for a backup');
  await pressButton('Back up');
  await screen.findByText('Backup file made');
  await pressButton('Back');

  await screen.findByRole('button', { name: /^DB-03/ });
  expect(screen.queryByText('Time for a backup')).toBeNull();
});
