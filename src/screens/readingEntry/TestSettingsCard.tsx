import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ChoiceGroup, type Choice } from '../../components/ChoiceGroup';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import { TEST_VOLTAGES_V, UNIT_BY_KIND } from '../../domain/reading';
import type { MeasuredKind, Reading } from '../../domain/reading';
import { setTestVoltage } from '../../domain/readingEdits';
import { t } from '../../i18n';
import { formatLimitBasis, formatPassLimit, formatTestSetting } from '../../i18n/formatReading';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorActions } from '../../providers/EditorProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { RcdMultipleChoices } from './RcdMultipleChoices';

const VOLTAGE_CHOICES: Choice<number | 'other'>[] = TEST_VOLTAGES_V.map((value) => ({
  value,
  label: `${value} V`,
}));

interface TestSettingsCardProps {
  reading: Reading;
  kind: MeasuredKind;
}

/** The limit with its basis, and the tester's setting. */
export function TestSettingsCard({ reading, kind }: TestSettingsCardProps): ReactNode {
  const navigation = useEditorNavigation();
  const { editSheet } = useEditorActions();
  const isCompact = useIsCompact();
  const readingId = reading.id;
  const limit = formatPassLimit(reading.passLimit, UNIT_BY_KIND[kind]);
  const basis = formatLimitBasis(reading);
  const isLimitEditable = reading.passLimit?.limitType !== 'noTrip';
  const isUsualVoltage = VOLTAGE_CHOICES.some(({ value }) => value === reading.testVoltageV);
  const otherVoltageLabel = (!isUsualVoltage && formatTestSetting(reading)) || t('common.other');

  function chooseVoltage(voltage: number | 'other'): void {
    if (voltage === 'other') {
      navigation.navigate('ReadingDetails', { readingId, focusedField: 'testVoltage' });
    } else {
      editSheet((sheet) => setTestVoltage(sheet, readingId, voltage));
    }
  }

  // A retest repeats the test that failed, so its setting is fixed.
  const hasChoices =
    reading.retestOfId === null && (kind === 'insulationResistance' || kind === 'rcdTrip');
  return (
    <Card
      style={[styles.card, hasChoices && (isCompact ? styles.choicesFirst : styles.limitFirst)]}
    >
      <Touchable
        label={t('readings.entry.editLimit', { limit, basis })}
        disabled={!isLimitEditable}
        onPress={() => navigation.navigate('ReadingLimit', { readingId })}
        style={styles.limit}
      >
        <Text preset="secondary" color="neutral" fillsRow>
          {`${t('readings.entry.limit')} `}
          <Text preset="label" color={reading.passLimit ? 'primary' : 'warning'}>
            {limit}
          </Text>
          {` (${basis})`}
        </Text>
        {isLimitEditable && <Icon name="pencil-outline" size={20} color="primary" />}
      </Touchable>
      {hasChoices && kind === 'insulationResistance' && (
        <ChoiceGroup
          label={t('readings.entry.testVoltage')}
          choices={[...VOLTAGE_CHOICES, { value: 'other', label: otherVoltageLabel }]}
          minChoiceWidth={56}
          value={isUsualVoltage ? reading.testVoltageV : 'other'}
          onChange={chooseVoltage}
        />
      )}
      {hasChoices && kind === 'rcdTrip' && <RcdMultipleChoices reading={reading} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  limitFirst: { paddingBottom: SPACING.md },
  // A short screen shows one row above the keypad, and the value's card already states the limit.
  choicesFirst: { flexDirection: 'column-reverse', paddingTop: 10 },
  limit: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
