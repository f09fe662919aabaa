import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { listConductorChoices } from '../../domain/conductors';
import { hasValue, type Reading } from '../../domain/reading';
import { setReadingConductor } from '../../domain/readingEdits';
import { getCurrentReadings } from '../../domain/readingResult';
import type { EquipmentType } from '../../domain/sheet';
import { isBlank } from '../../domain/text';
import { useUndoToast } from '../../hooks/useUndoToast';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorActions, useEditorStore } from '../../providers/EditorProvider';

const CHIP_COUNT = 3;

/** Returns the group of choices, such as the three phases to earth, that holds `conductor`. */
function findChoiceGroup(choices: string[], conductor: string): string[] {
  if (choices.length < CHIP_COUNT * 2) return choices;
  const index = Math.max(0, choices.indexOf(conductor));
  const start = index - (index % CHIP_COUNT);
  return choices.slice(start, start + CHIP_COUNT);
}

interface ConductorChipsProps {
  reading: Reading;
  equipmentType: EquipmentType;
}

/**
 * The likeliest conductors. A chip opens that conductor's reading if there is one, and otherwise
 * relabels this reading. "Other…" leads to every conductor and to free text.
 */
export function ConductorChips({ reading, equipmentType }: ConductorChipsProps): ReactNode {
  const navigation = useEditorNavigation();
  const store = useEditorStore();
  const { editSheet } = useEditorActions();
  const showUndoToast = useUndoToast(reading.id);
  const choices = listConductorChoices(reading.kind, equipmentType);
  const group = findChoiceGroup(choices, reading.conductor);
  const isListed = group.includes(reading.conductor) || isBlank(reading.conductor);

  function setConductor(conductor: string, onApplied?: () => void): void {
    editSheet((sheet) => setReadingConductor(sheet, reading.id, conductor), onApplied);
  }

  function chooseConductor(conductor: string): void {
    if (conductor === reading.conductor) return;
    const existing = getCurrentReadings(store.getState().sheet.readings).find(
      (other) =>
        other.kind === reading.kind &&
        other.circuitId === reading.circuitId &&
        other.conductor === conductor,
    );
    if (existing) {
      navigation.setParams({ readingId: existing.id });
      return;
    }
    setConductor(conductor, () => {
      // A tap that was meant to open another reading would relabel this one's value.
      if (!hasValue(reading)) return;
      const message = t('readings.entry.conductorChanged', { conductor });
      showUndoToast(message, () => setConductor(reading.conductor));
    });
  }

  return (
    <ChipRow>
      {(isListed ? group : [reading.conductor, ...group]).map((conductor) => (
        <Chip
          key={conductor}
          label={conductor}
          isSelected={conductor === reading.conductor}
          onPress={() => chooseConductor(conductor)}
        />
      ))}
      <Chip
        label={t('readings.entry.otherConductor')}
        onPress={() =>
          navigation.navigate('ReadingDetails', {
            readingId: reading.id,
            focusedField: 'conductor',
          })
        }
      />
    </ChipRow>
  );
}
