import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Row, Stack } from '../../components/Layout';
import { ResultBar } from '../../components/ResultBar';
import {
  INCOMPLETE_APPEARANCE,
  RECOMMENDATION_APPEARANCE,
  STATUS_APPEARANCE,
  type Appearance,
} from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../components/useIsNarrow';
import { isAcceptance } from '../../domain/qa';
import type { SheetSummary } from '../../domain/sheetSummary';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatResultCounts, formatSheetTitle } from '../../i18n/formatSheet';
import { formatDate } from '../../i18n/formatValues';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { describeCopySource, RestoredCopyLabel } from '../backup/RestoredCopyLabel';

/** An Accept on an incomplete sheet has not been earned, so it shows in grey as provisional. */
function listOutcomeBadges({ isIncomplete, recommendation }: SheetSummary): Appearance[] {
  if (recommendation === null) return [INCOMPLETE_APPEARANCE];
  const appearance = RECOMMENDATION_APPEARANCE[recommendation];
  if (!isIncomplete) return [appearance];
  if (!isAcceptance(recommendation)) return [INCOMPLETE_APPEARANCE, appearance];
  const label = t('terms.provisional', { recommendation: appearance.label });
  return [INCOMPLETE_APPEARANCE, { label, tone: 'neutral', icon: 'clock-outline' }];
}

/** The card's content as one phrase, for screen readers. */
export function describeSheet(summary: SheetSummary): string {
  const parts = [
    formatSheetTitle(summary),
    ...(summary.copySource ? describeCopySource(summary.copySource) : []),
    summary.site,
    summary.assetTag,
    formatDate(summary.testDate),
    STATUS_APPEARANCE[summary.status].label,
    formatResultCounts(summary.resultCounts),
    ...listOutcomeBadges(summary).map((badge) => badge.label),
  ];
  return joinParts(parts, ', ');
}

interface SheetCardProps {
  summary: SheetSummary;
  /** Shows a checkbox. Without it, the card leaves room for the row's menu. */
  isSelected?: boolean;
}

export function SheetCard({ summary, isSelected }: SheetCardProps): ReactNode {
  const styles = useStyles();
  const site = summary.site.trim();
  const assetTag = summary.assetTag.trim();
  const isNarrow = useIsNarrow();
  const statusBadge = <Badge {...STATUS_APPEARANCE[summary.status]} />;
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Stack style={styles.identity}>
        <Row style={[styles.heading, isSelected === undefined && styles.besideMenu]}>
          <Text preset="cardTitle" numberOfLines={2} fillsRow>
            {formatSheetTitle(summary)}
          </Text>
          {!isNarrow && statusBadge}
          {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
        </Row>
        <Text numberOfLines={1} color={site ? 'text' : 'neutral'}>
          {site || t('records.noSite')}
        </Text>
        <Text preset="secondary" color="neutral" numberOfLines={1}>
          {joinParts([formatDate(summary.testDate), assetTag])}
        </Text>
      </Stack>
      {summary.copySource && (
        <RestoredCopyLabel source={summary.copySource} style={styles.copyLabel} />
      )}
      <ResultBar counts={summary.resultCounts} />
      <Row wraps>
        <Text preset="secondary" color="neutral" style={styles.counts}>
          {formatResultCounts(summary.resultCounts)}
        </Text>
        <Row wraps style={styles.badges}>
          {isNarrow && statusBadge}
          {listOutcomeBadges(summary).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10 },
  selected: { boxShadow: `0px 0px 0px 2px ${colors.primary}` },
  identity: { gap: 2 },
  heading: { alignItems: 'flex-start' },
  besideMenu: { paddingRight: SPACING.xl + SPACING.xs },
  copyLabel: { borderRadius: RADIUS.card },
  counts: { flexGrow: 1, flexShrink: 1 },
  badges: { flexShrink: 1 },
}));
