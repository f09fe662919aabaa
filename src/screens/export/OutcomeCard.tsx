import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Layout';
import { STATUS_APPEARANCE } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { getOpenDefects } from '../../domain/defect';
import type { Sheet } from '../../domain/sheet';
import { summarizeSheet } from '../../domain/sheetSummary';
import { isBlank, joinParts } from '../../domain/text';
import { formatProvisional, listCaveats } from '../../export/reportText';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import { getOutcomeAppearance } from '../handoverLog/outcomeAppearance';

interface CountProps {
  label: string;
  count: number;
  /** Shows a count above zero in red. */
  isProblem?: boolean;
}

function Count({ label, count, isProblem = false }: CountProps): ReactNode {
  const isTextLarge = useWindowDimensions().fontScale > 1.15;
  return (
    <View accessible style={isTextLarge && { flexBasis: '48%' }}>
      <Text preset="figure" color={isProblem && count > 0 ? 'fail' : 'text'} isCentered>
        {count}
      </Text>
      <Text preset="secondary" color="neutral" isCentered>
        {label}
      </Text>
    </View>
  );
}

export function OutcomeCard({ sheet }: { sheet: Sheet }): ReactNode {
  const styles = useStyles();
  const summary = summarizeSheet(sheet);
  const { label, icon, tone } = getOutcomeAppearance(summary);
  const { pass, fail, notTested, overridden } = summary.resultCounts;
  const defectCount = getOpenDefects(sheet.defects).length;
  const photoCount = sheet.photos.length;
  const review =
    !isBlank(sheet.reviewer) && t('handover.export.reviewedBy', { name: sheet.reviewer });
  const subtitle = formatProvisional(summary) || review;
  const caveats = joinParts([
    notTested > 0 && t('terms.resultCount.notTested', { total: notTested }),
    overridden > 0 && t('terms.resultCount.overridden', { total: overridden }),
    ...listCaveats(sheet),
  ]);

  return (
    <Card>
      <Row>
        <IconDisc icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Row wraps style={styles.heading}>
            <Text preset="cardTitle" role="heading">
              {label}
            </Text>
            <Badge {...STATUS_APPEARANCE[sheet.status]} />
          </Row>
          {subtitle && (
            <Text preset="secondary" color="neutral" numberOfLines={4}>
              {subtitle}
            </Text>
          )}
        </View>
      </Row>
      <Row wraps style={styles.counts}>
        <Count label={t('terms.result.pass')} count={pass} />
        <Count label={t('terms.result.fail')} count={fail} isProblem />
        <Count
          label={t('report.openDefects', { count: defectCount })}
          count={defectCount}
          isProblem
        />
        <Count label={t('handover.export.photos', { count: photoCount })} count={photoCount} />
      </Row>
      {caveats !== '' && (
        <Text preset="label" color="warning" isCentered>
          {caveats}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  titles: { flex: 1, marginLeft: SPACING.xs },
  heading: { justifyContent: 'space-between', rowGap: 2 },
  counts: {
    alignItems: 'flex-start',
    justifyContent: 'space-around',
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
