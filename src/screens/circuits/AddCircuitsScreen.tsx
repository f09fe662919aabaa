import { useState, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { PresetNumberField } from '../../components/PresetNumberField';
import { Text } from '../../components/Text';
import { DEFAULT_CIRCUIT_DESIGN, MAX_CIRCUITS_PER_ADD } from '../../domain/circuit';
import { addCircuits } from '../../domain/circuitEdits';
import { useReadingContext } from '../../hooks/useCreationContext';
import { t } from '../../i18n';
import type { EditorScreenProps } from '../../navigation/routes';
import { useEditorActions } from '../../providers/EditorProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';
import { CircuitDesignFields } from './CircuitDesignFields';

const COUNT_PRESETS = [1, 2, 3, 4, 6, 12, 18, 24, 36, 48];

export function AddCircuitsScreen({ navigation }: EditorScreenProps<'AddCircuits'>): ReactNode {
  const { editSheet } = useEditorActions();
  const context = useReadingContext();
  const [count, setCount] = useState(1);
  const [design, setDesign] = useState(DEFAULT_CIRCUIT_DESIGN);
  const isTooMany = count > MAX_CIRCUITS_PER_ADD;

  const submitAction = {
    label: t('circuits.addCount', { count }),
    isDisabled: isTooMany,
    onPress: (): void =>
      editSheet((sheet) => addCircuits(sheet, { count, design }, context), navigation.goBack),
  };
  return (
    <EditorSubScreen title={t('circuits.add')} backKind="close" submitAction={submitAction}>
      <Card>
        <PresetNumberField
          label={t('circuits.count')}
          presets={COUNT_PRESETS}
          rules={{ isRequired: true, isInteger: true }}
          error={isTooMany ? t('circuits.tooMany', { maxCount: MAX_CIRCUITS_PER_ADD }) : undefined}
          value={count}
          onChange={(value) => setCount(value ?? count)}
        />
        <Text preset="secondary" color="neutral">
          {t('circuits.addAlikeHint')}
        </Text>
      </Card>
      <CircuitDesignFields
        {...design}
        onChange={(changes) => setDesign((current) => ({ ...current, ...changes }))}
      />
    </EditorSubScreen>
  );
}
