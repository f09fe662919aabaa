import type { ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/SwitchRow';
import type { ISOLATION_STEPS } from '../../domain/safety';
import { createTimestamp, getCalendarDate, getClockTime, type Timestamp } from '../../domain/time';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useUndoToast } from '../../hooks/useUndoToast';

interface TimestampSwitchProps {
  field: (typeof ISOLATION_STEPS)[number] | 'supplyRestoredAt';
  icon: IconName;
  tone: 'pass' | 'primary';
  title: string;
  offText: string;
}

function describeTimestamp(timestamp: Timestamp): string {
  const isToday = getCalendarDate(timestamp) === getCalendarDate(createTimestamp());
  return isToday
    ? t('common.today', { time: getClockTime(timestamp) })
    : formatTimestamp(timestamp);
}

/** Records the time when switched on. That time cannot be retyped, so switching off offers Undo. */
export function TimestampSwitch({ field, offText, ...props }: TimestampSwitchProps): ReactNode {
  const timestamp = useEditorState((state) => state.sheet[field]);
  const { editSheet, updateFields } = useEditorActions();
  const { haptics } = useServices();
  const showUndoToast = useUndoToast();

  function handleChange(isOn: boolean): void {
    haptics.playFeedback('selection');
    if (isOn) {
      updateFields({ [field]: createTimestamp() });
      return;
    }
    editSheet(
      (sheet) => ({ ...sheet, [field]: null }),
      () =>
        showUndoToast(t('editor.safety.timeCleared'), () => updateFields({ [field]: timestamp })),
    );
  }

  return (
    <SwitchRow
      {...props}
      subtitle={timestamp ? describeTimestamp(timestamp) : offText}
      value={timestamp !== null}
      onChange={handleChange}
    />
  );
}
