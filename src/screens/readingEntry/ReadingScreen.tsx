import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsCompact } from '../../components/useIsCompact';
import { hasLowTestVoltage, type Reading } from '../../domain/reading';
import { findRetest } from '../../domain/readingEdits';
import { getCurrentReadings, getResult } from '../../domain/readingResult';
import { findNextReading, findRepeatableValue, getSequence } from '../../domain/readingSequence';
import { findRow } from '../../domain/rows';
import { isBlank, joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatReadingValue } from '../../i18n/formatReading';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { useEditorNavigation, type EditorScreenProps } from '../../navigation/routes';
import { useSheet } from '../../providers/EditorProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';
import { ConductorChips } from './ConductorChips';
import { Keypad } from './Keypad';
import { PolarityButtons } from './PolarityButtons';
import { ReadingActions } from './ReadingActions';
import { ReadingMenu } from './ReadingMenu';
import { TestSettingsCard } from './TestSettingsCard';
import { useReadingEntry } from './useReadingEntry';
import { ValueCard } from './ValueCard';

export function ReadingScreen({ route }: EditorScreenProps<'Reading'>): ReactNode {
  const { readingId, circuitId } = route.params;
  const sheet = useSheet();
  const entry = useReadingEntry(readingId, circuitId);
  const isCompact = useIsCompact();
  const [keyboardReadingId, setKeyboardReadingId] = useState<string | null>(null);

  const reading = findRow(sheet.readings, readingId);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // The value returns to view when it is edited, and when the next reading opens.
  useEffect(() => {
    if (isCompact) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isCompact, readingId, reading?.valueText]);

  if (!reading) return null;
  const retest = findRetest(sheet, readingId);
  if (retest) return <RetestedReading reading={reading} retest={retest} />;

  const sequence = getSequence(sheet, circuitId);
  const goesDownBoard = reading.circuitId !== null && circuitId === undefined;
  const counted = getCurrentReadings(sequence).filter(
    ({ kind, rcdMultiple }) =>
      !goesDownBoard || (kind === reading.kind && rcdMultiple === reading.rcdMultiple),
  );
  const position = { position: counted.indexOf(reading) + 1, total: counted.length };
  const nextLabel = t(findNextReading(sequence, readingId) ? 'readings.entry.next' : 'common.done');
  const failedReading = findRow(sheet.readings, reading.retestOfId);

  // On a short screen these move below the value, which must stay in view above the keypad.
  const conductorChips = !failedReading && (
    <ConductorChips reading={reading} equipmentType={sheet.equipmentType} />
  );
  const footer = (
    <>
      <ReadingActions
        reading={reading}
        repeatableValue={findRepeatableValue(sheet, reading)}
        entry={entry}
      />
      {reading.kind === 'polarity' ? (
        <PolarityButtons value={reading.passFail} nextLabel={nextLabel} entry={entry} />
      ) : (
        <Keypad isRcd={reading.kind === 'rcdTrip'} nextLabel={nextLabel} entry={entry} />
      )}
    </>
  );
  return (
    <EditorSubScreen
      title={t(`terms.readingKind.${reading.kind}`)}
      subtitle={joinParts([t('readings.entry.position', position), formatSheetTitle(sheet)])}
      backKind="close"
      actions={
        <ReadingMenu reading={reading} onUseKeyboard={() => setKeyboardReadingId(readingId)} />
      }
      footer={footer}
      isFooterSticky={false}
      scrollRef={scrollRef}
    >
      {!isCompact && conductorChips}
      <ValueCard reading={reading} entry={entry} usesKeyboard={keyboardReadingId === readingId} />
      {reading.kind !== 'polarity' && <TestSettingsCard reading={reading} kind={reading.kind} />}
      {isCompact && conductorChips}
      {hasLowTestVoltage(reading) && (
        <Notice tone="warning" message={t('readings.entry.lowTestVoltage')} />
      )}
      {failedReading && (
        <Notice
          tone="primary"
          message={t('readings.entry.retestOf', { value: formatReadingValue(failedReading) })}
        />
      )}
      {!isBlank(reading.note) && <Notice tone="neutral" message={reading.note} />}
    </EditorSubScreen>
  );
}

/** A failed reading that has a retest can be looked at, but not changed. */
function RetestedReading({ reading, retest }: { reading: Reading; retest: Reading }): ReactNode {
  const navigation = useEditorNavigation();
  const isSuperseded = getResult(retest) !== 'notTested';
  return (
    <EditorSubScreen
      title={t(`terms.readingKind.${reading.kind}`)}
      backKind="close"
      footer={
        <Button
          label={t('readings.entry.openRetest')}
          onPress={() => navigation.setParams({ readingId: retest.id })}
        />
      }
    >
      <ValueCard reading={reading} />
      <Notice
        tone={isSuperseded ? 'primary' : 'warning'}
        title={t(isSuperseded ? 'readings.entry.superseded' : 'readings.entry.awaitingRetest')}
        message={t('readings.entry.keptOnRecord')}
      />
    </EditorSubScreen>
  );
}
