import { useMemo, useRef } from 'react';

import { applyKey, type Key } from '../../domain/keypad';
import type { Reading } from '../../domain/reading';
import { setOverride, setReadingValue, type ReadingValue } from '../../domain/readingEdits';
import { assessReading, getResult, isUnresolved } from '../../domain/readingResult';
import { findNextReading, getSequence } from '../../domain/readingSequence';
import { findRow } from '../../domain/rows';
import { carryTesterSetting } from '../../domain/testerSetting';
import { joinParts } from '../../domain/text';
import { useUndoToast } from '../../hooks/useUndoToast';
import { t } from '../../i18n';
import { formatTestSetting } from '../../i18n/formatReading';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorStore } from '../../providers/EditorProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useShowToast } from '../../providers/ToastProvider';

const FEEDBACK_BY_RESULT = { pass: 'success', fail: 'error', notTested: 'selection' } as const;

export interface ReadingEntry {
  pressKey: (key: Key) => void;
  setValue: (value: ReadingValue) => void;
  setValueAndAdvance: (value: ReadingValue) => void;
  /** Moves to the next untested reading, or closes the screen if there is none. */
  advanceReading: () => void;
}

function describeTest(reading: Reading): string {
  return joinParts(
    [t(`readings.kindInSentence.${reading.kind}`), formatTestSetting(reading)],
    ', ',
  );
}

/** The handlers read the store when called, so they stay the same objects while the user types. */
export function useReadingEntry(readingId: string, circuitId: string | undefined): ReadingEntry {
  const navigation = useEditorNavigation();
  const store = useEditorStore();
  const { haptics } = useServices();
  const showToast = useShowToast();

  const showUndoToast = useUndoToast(readingId);
  const editedReadingId = useRef<string>(null);

  return useMemo((): ReadingEntry => {
    const { editSheet } = store.getState().actions;

    function advanceReading(): void {
      const sequence = getSequence(store.getState().sheet, circuitId);
      const current = findRow(sequence, readingId);
      const next = findNextReading(sequence, readingId);
      if (current && isUnresolved(current) && assessReading(current).verdict === 'invalid') {
        haptics.playFeedback('error');
        showToast(t('readings.entry.correctFirst'));
        return;
      }
      if (current) haptics.playFeedback(FEEDBACK_BY_RESULT[getResult(current)]);
      if (!next) {
        if (navigation.isFocused()) navigation.goBack();
        return;
      }
      if (current && store.getState().sheet.status === 'draft') {
        editSheet((sheet) => carryTesterSetting(sheet, current, next));
      }
      navigation.setParams({ readingId: next.id });
      // The fitter has to turn the tester's dial before the next value.
      const nextTest = describeTest(findRow(store.getState().sheet.readings, next.id) ?? next);
      if (current && nextTest !== describeTest(current)) {
        showToast(t('readings.entry.nextKind', { kind: nextTest }));
      }
    }

    function setValue(value: ReadingValue, onApplied?: () => void): void {
      editSheet(
        (sheet) => setReadingValue(sheet, readingId, value),
        () => {
          editedReadingId.current = readingId;
          onApplied?.();
        },
      );
    }

    function pressKey(key: Key): void {
      haptics.playFeedback('selection');
      const reading = findRow(store.getState().sheet.readings, readingId);
      if (!reading) return;
      const { valueText, overrideResult } = reading;
      const isFirstKey = editedReadingId.current !== readingId;
      if (!isFirstKey || valueText === '' || key === 'backspace') {
        setValue({ valueText: applyKey(valueText, key) });
        return;
      }
      // Typing starts the value afresh. Appended to ">999", a failing 0.4 would pass.
      setValue({ valueText: applyKey('', key) }, () =>
        showUndoToast(t('readings.entry.replaced', { value: valueText }), () =>
          editSheet(
            (sheet) =>
              setOverride(
                setReadingValue(sheet, readingId, { valueText }),
                readingId,
                overrideResult,
              ),
            () => {
              editedReadingId.current = null;
            },
          ),
        ),
      );
    }

    return {
      advanceReading,
      pressKey,
      setValue,
      setValueAndAdvance: (value) => setValue(value, advanceReading),
    };
  }, [circuitId, haptics, navigation, readingId, showToast, showUndoToast, store]);
}
