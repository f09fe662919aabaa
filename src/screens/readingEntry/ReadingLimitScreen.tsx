import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { NumberTextField } from '../../components/NumberField';
import { Text } from '../../components/Text';
import { parseNumberField } from '../../domain/decimal';
import { UNIT_BY_KIND, type Reading } from '../../domain/reading';
import { setReadingLimit } from '../../domain/readingEdits';
import { deriveLimit } from '../../domain/readingLimit';
import { findRow } from '../../domain/rows';
import { t } from '../../i18n';
import { formatLimitBasis, formatPassLimit, formatReadingName } from '../../i18n/formatReading';
import type { EditorScreenProps } from '../../navigation/routes';
import { useEditorActions, useSheet } from '../../providers/EditorProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';

/** The limit applies on Save, because a half-typed one would change the result on every key. */
export function ReadingLimitScreen({
  route,
  navigation,
}: EditorScreenProps<'ReadingLimit'>): ReactNode {
  const { readingId } = route.params;
  const sheet = useSheet();
  const { editSheet } = useEditorActions();
  const [text, setText] = useState('');

  const reading = findRow(sheet.readings, readingId);
  if (!reading?.defaultLimit || reading.kind === 'polarity') return null;
  const { limitType } = reading.defaultLimit;
  const unit = UNIT_BY_KIND[reading.kind];
  const rules = { isPositive: true, unit };
  const parsed = parseNumberField(text, rules);
  const typedLimit = parsed.isValid ? parsed.value : null;
  const derived = deriveLimit(reading, sheet);

  function describeLimit(
    fields: Pick<Reading, 'passLimit' | 'limitBasis'>,
  ): Record<'limit' | 'basis', string> {
    return { limit: formatPassLimit(fields.passLimit, unit), basis: formatLimitBasis(fields) };
  }

  function saveLimit(limit: number | null): void {
    const threshold = limit === null ? null : { limit, limitType };
    editSheet((current) => setReadingLimit(current, readingId, threshold), navigation.goBack);
  }

  return (
    <EditorSubScreen
      title={t('readings.limit.title')}
      subtitle={formatReadingName(reading, sheet.circuits)}
      backKind="close"
      footer={null}
    >
      <Card>
        <Text>{t('readings.limit.current', describeLimit(reading))}</Text>
        <NumberTextField
          label={t(`readings.limit.${limitType}`)}
          suffix={unit}
          rules={rules}
          autoFocus
          text={text}
          onChange={setText}
        />
        <Button
          label={t('readings.limit.save')}
          isDisabled={typedLimit === null}
          onPress={() => saveLimit(typedLimit)}
        />
        {reading.limitBasis.source === 'entered' && derived.passLimit && (
          <Button
            label={t('readings.limit.reset', describeLimit(derived))}
            variant="tonal"
            onPress={() => saveLimit(null)}
          />
        )}
      </Card>
      <Notice tone="neutral" message={t('readings.limit.hint')} />
    </EditorSubScreen>
  );
}
