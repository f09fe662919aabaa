import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

// expo-sqlite has no native mock, so this is the part of its API that the adapter calls.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(fileName: string) {
    const { createMemorySqlite } = jest.requireActual('./services/memorySqlite');
    const connection = await createMemorySqlite().openConnection(fileName);
    return {
      execAsync: connection.executeScript,
      closeAsync: connection.close,
      prepareAsync: async (sql: string) => ({
        executeForRawResultAsync: async (parameters: unknown[]) => ({
          getAllAsync: () => connection.executeQuery(sql, parameters),
        }),
        finalizeAsync: async () => {},
      }),
    };
  },
}));

it("starts at the disclaimer with the phone's services", async () => {
  const [RootComponent] = (registerRootComponent as jest.Mock).mock.lastCall;

  render(<RootComponent />);

  expect(
    await screen.findByRole('button', { name: 'I understand' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
