import { useCallback, useMemo } from 'react';

import type { ReadingContext } from '../domain/readingEdits';
import type { SheetContext } from '../domain/sheetFactory';
import { createTimestamp } from '../domain/time';
import { useServices } from '../providers/ServicesProvider';
import { useSetting, useSettingsStore } from '../providers/SettingsProvider';

/** Returns a function that gives the settings and time for a sheet created at that moment. */
export function useGetSheetContext(): () => SheetContext {
  const { createId } = useServices().cryptography;
  const settingsStore = useSettingsStore();
  return useCallback(
    () => ({ settings: settingsStore.getState().settings, now: createTimestamp(), createId }),
    [createId, settingsStore],
  );
}

export function useReadingContext(): ReadingContext {
  const { createId } = useServices().cryptography;
  const limits = useSetting('limits');
  return useMemo(() => ({ limits, createId }), [limits, createId]);
}
