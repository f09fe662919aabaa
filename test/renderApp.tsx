import { configure, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Section } from '../src/domain/sections';
import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings';
import type { Sheet } from '../src/domain/sheet';
import { saveSettings } from '../src/storage/settingsRepository';
import { saveSheet } from '../src/storage/sheetRepository';
import { openStorage } from '../src/storage/storage';
import { createTestServices, type TestServices } from './services/createTestServices';

interface AppOptions {
  services?: TestServices;
  sheets?: Sheet[];
  settings?: Partial<Settings>;
}

configure({ asyncUtilTimeout: 15_000 });

// The whole app runs on real timers and storage, so its updates arrive outside act(). The tests
// wait for what the user would see instead.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

const user = userEvent.setup();

/** Stores `sheets` and `settings`, with the disclaimer accepted, and launches the whole app. */
export async function renderApp({
  services = createTestServices(),
  sheets = [],
  settings,
}: AppOptions = {}): Promise<TestServices> {
  const { database } = await openStorage(services);
  await database.write(async (orm) => {
    const changed = { ...DEFAULT_SETTINGS, disclaimerAccepted: true, ...settings };
    await saveSettings(orm, DEFAULT_SETTINGS, changed);
    for (const sheet of sheets) await saveSheet(orm, null, sheet);
  });
  await database.close();

  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

/** Launches the app with one sheet, and opens it on `section`. */
export async function renderEditor(
  sheet: Sheet,
  section: Section,
  options: Omit<AppOptions, 'sheets'> = {},
): Promise<TestServices> {
  const services = await renderApp({ ...options, sheets: [sheet] });
  await pressButton(/, (Draft|Ready|Exported),/);
  await openTab(section);
  return services;
}

/** React Native rejects text outside a <Text>, but the test renderer and the browser allow it. */
function assertNoBareText() {
  const views = screen.UNSAFE_root.findAll(
    ({ type, children }) =>
      String(type) !== 'Text' && children.some((child) => typeof child === 'string'),
  );
  expect(views.map(({ type }) => type)).toEqual([]);
}

export async function pressControl(role: string, name: string | RegExp) {
  assertNoBareText();
  await user.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(section: Section) {
  return pressControl('tab', new RegExp(`^${section}`));
}

/** Replaces the text of a field. */
export async function fillField(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}
