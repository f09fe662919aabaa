import { createAutosave } from './autosave';

function createTestAutosave() {
  const options = {
    writeValue: jest.fn(async (_value: string) => {}),
    onStatusChange: jest.fn(),
    onError: jest.fn(),
  };
  return { ...options, autosave: createAutosave(options) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts writing without a delay', () => {
  const { autosave, writeValue } = createTestAutosave();
  autosave.enqueue('P');
  expect(writeValue).toHaveBeenCalledWith('P');
});

it('coalesces the values that arrive during a write', async () => {
  const { autosave, writeValue } = createTestAutosave();
  for (const value of ['P', 'Pl', 'Pla']) autosave.enqueue(value);
  await autosave.flush();
  expect(writeValue.mock.calls).toEqual([['P'], ['Pla']]);
});

it('reports saved only after the latest value is written', async () => {
  const { autosave, onStatusChange } = createTestAutosave();
  autosave.enqueue('P');
  autosave.enqueue('Pl');
  await autosave.flush();
  expect(onStatusChange.mock.calls).toEqual([['saving'], ['saving'], ['saved']]);
});

describe('while writes fail', () => {
  async function createFailingAutosave() {
    const context = createTestAutosave();
    context.writeValue.mockRejectedValue(new Error('database or disk is full'));
    context.autosave.enqueue('P');
    await context.autosave.flush();
    return context;
  }

  it('resolves a flush to false', async () => {
    const { autosave } = await createFailingAutosave();
    expect(await autosave.flush()).toBe(false);
  });

  it('reports the error once', async () => {
    const { onError } = await createFailingAutosave();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('retries by itself until a write succeeds', async () => {
    const { writeValue, onStatusChange } = await createFailingAutosave();
    writeValue.mockResolvedValue();
    await jest.advanceTimersByTimeAsync(2000);
    expect(onStatusChange).toHaveBeenLastCalledWith('saved');
  });

  it('stops retrying a discarded value', async () => {
    const { autosave, writeValue } = await createFailingAutosave();
    autosave.discard();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(writeValue).toHaveBeenCalledTimes(1);
  });
});
