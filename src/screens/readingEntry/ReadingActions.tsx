import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { hasValue, type Reading } from '../../domain/reading';
import { addRetest, canOverride } from '../../domain/readingEdits';
import { getResult } from '../../domain/readingResult';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';
import { useEditorActions } from '../../providers/EditorProvider';
import { useServices } from '../../providers/ServicesProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { useLogDefect } from './useLogDefect';
import type { ReadingEntry } from './useReadingEntry';

/** Three buttons fit one line at this scale. A second line would cover the value. */
const MAX_FONT_SCALE = 1.15;

interface ReadingActionsProps {
  reading: Reading;
  repeatableValue: string | undefined;
  entry: ReadingEntry;
}

/** The actions that fit the reading's state, in one line directly above the keys. */
export function ReadingActions({
  reading,
  repeatableValue,
  entry,
}: ReadingActionsProps): ReactNode {
  const navigation = useEditorNavigation();
  const { createId } = useServices().cryptography;
  const { editSheet } = useEditorActions();
  const { showDialog } = useDialogs();
  const logDefect = useLogDefect();
  const readingId = reading.id;
  const isEmpty = !hasValue(reading);
  const hasFailed = getResult(reading) === 'fail';
  const buttonProps = {
    variant: 'tonal',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: styles.button,
  } as const;

  async function skipReading(): Promise<void> {
    const valueText = await showDialog({
      title: t('readings.entry.whyNotTested'),
      actions: [
        { value: 'LIM', label: t('readings.entry.limitation'), variant: 'tonal' },
        { value: 'N/A', label: t('readings.entry.notApplicable'), variant: 'tonal' },
      ],
    });
    if (valueText !== null) entry.setValueAndAdvance({ valueText });
  }

  function startRetest(): void {
    const retestId = createId();
    editSheet(
      (sheet) => addRetest(sheet, readingId, retestId),
      () => navigation.setParams({ readingId: retestId }),
    );
  }

  return (
    <Row wraps style={styles.row}>
      {/* It stays mounted between two readings, so that its double-tap lock holds. */}
      {repeatableValue !== undefined && (
        <Button
          {...buttonProps}
          style={isEmpty ? styles.button : styles.hidden}
          label={t('readings.entry.repeat', { value: repeatableValue })}
          onPress={() => entry.setValueAndAdvance({ valueText: repeatableValue })}
        />
      )}
      {isEmpty && (
        <Button
          {...buttonProps}
          label={t('readings.entry.notTested')}
          onPress={() => void skipReading()}
        />
      )}
      {hasFailed && (
        <>
          <Button
            {...buttonProps}
            label={t('readings.entry.logDefect')}
            onPress={() => logDefect(reading)}
          />
          <Button {...buttonProps} label={t('terms.retest')} onPress={startRetest} />
        </>
      )}
      {!isEmpty && !hasFailed && (
        <Button
          {...buttonProps}
          label={t('readings.entry.note')}
          onPress={() => navigation.navigate('ReadingDetails', { readingId, focusedField: 'note' })}
        />
      )}
      {canOverride(reading) && (
        <Button
          {...buttonProps}
          label={t('readings.entry.override')}
          onPress={() => navigation.navigate('Override', { readingId })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
  hidden: { display: 'none' },
});
