import { memo, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Text } from '../../components/Text';
import { QA_ANSWERS, type QaAnswer, type QaItem } from '../../domain/qa';
import { applyChanges, updateRow } from '../../domain/rows';
import { t } from '../../i18n';
import { useEditorActions } from '../../providers/EditorProvider';

const ANSWER_STYLES = {
  yes: { tone: 'pass', icon: 'check-bold' },
  no: { tone: 'fail', icon: 'close-thick' },
  na: { tone: 'primary', icon: 'minus' },
} as const;

const ANSWER_CHOICES = QA_ANSWERS.map((value) => ({
  value,
  label: t(`terms.qaAnswer.${value}`),
  ...ANSWER_STYLES[value],
}));

export const QaItemCard = memo(function QaItemCard({ item }: { item: QaItem }): ReactNode {
  const { editSheet } = useEditorActions();

  function setAnswer(answer: QaAnswer): void {
    editSheet((sheet) =>
      applyChanges(sheet, { qaItems: updateRow(sheet.qaItems, item.id, { answer }) }),
    );
  }

  return (
    <Card>
      <Text preset="strong">{item.text}</Text>
      <ChoiceGroup
        label={item.text}
        choices={ANSWER_CHOICES}
        minChoiceWidth={52}
        value={item.answer}
        onChange={setAnswer}
      />
    </Card>
  );
});
