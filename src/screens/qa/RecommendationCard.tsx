import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Notice } from '../../components/Notice';
import { RECOMMENDATION_APPEARANCE } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { countAnswers, findAcceptRefusal, isAcceptance, RECOMMENDATIONS } from '../../domain/qa';
import type { Recommendation } from '../../domain/qa';
import { countResults } from '../../domain/readingResult';
import type { Sheet } from '../../domain/sheet';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatAcceptRefusal, formatResultCounts } from '../../i18n/formatSheet';
import { useDialogs } from '../../providers/DialogProvider';
import { useEditorActions } from '../../providers/EditorProvider';
import { SheetTextField } from '../editor/SheetTextField';

export function RecommendationCard({ sheet }: { sheet: Sheet }): ReactNode {
  const { updateFields } = useEditorActions();
  const { showDialog } = useDialogs();
  const refusal = findAcceptRefusal(sheet);
  const reason = refusal ? formatAcceptRefusal(refusal) : undefined;
  const noAnswerCount = countAnswers(sheet.qaItems, 'no');
  const counts = countResults(sheet.readings);
  const hasCaveat = counts.fail + counts.notTested + counts.overridden + noAnswerCount > 0;
  const takesConditions = sheet.recommendation !== null && sheet.recommendation !== 'accept';

  async function chooseRecommendation(recommendation: Recommendation): Promise<void> {
    if (reason === undefined || !isAcceptance(recommendation)) {
      updateFields({ recommendation });
      return;
    }
    const alternative = await showDialog({
      icon: 'lock-outline',
      tone: 'fail',
      title: t('qa.refusal.title'),
      message: t('qa.refusal.message', { reason }),
      actions: [
        { value: 'hold', label: t('terms.recommendation.hold'), variant: 'tonal' },
        { value: 'reject', label: t('terms.recommendation.reject'), variant: 'dangerTonal' },
      ],
    });
    if (alternative !== null) updateFields({ recommendation: alternative });
  }

  return (
    <Card>
      <Text preset="cardTitle" role="heading">
        {t('qa.recommendation')}
      </Text>
      <Notice
        tone={hasCaveat ? 'warning' : 'neutral'}
        message={joinParts([
          formatResultCounts(counts),
          noAnswerCount > 0 && t('terms.noAnswerCount', { count: noAnswerCount }),
        ])}
      />
      <ChoiceGroup
        label={t('qa.recommendation')}
        minChoiceWidth={120}
        choices={RECOMMENDATIONS.map((value) => ({
          value,
          ...RECOMMENDATION_APPEARANCE[value],
          refusalReason: isAcceptance(value) ? reason : undefined,
        }))}
        value={sheet.recommendation}
        onChange={(recommendation) => void chooseRecommendation(recommendation)}
      />
      {reason !== undefined && (
        <Text preset="secondary" color="neutral">
          {t('qa.refusal.hint', { reason })}
        </Text>
      )}
      {(takesConditions || sheet.conditions !== '') && (
        <SheetTextField field="conditions" label={t('qa.conditions')} multiline />
      )}
      <SheetTextField field="reviewer" label={t('qa.reviewer')} autoCapitalize="words" />
    </Card>
  );
}
