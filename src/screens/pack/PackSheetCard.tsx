import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { SheetSummary } from '../../domain/sheetSummary';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { formatDate } from '../../i18n/formatValues';
import { SheetOutcomeRow } from '../handoverLog/Outcomes';

export function PackSheetCard({ sheet }: { sheet: SheetSummary }): ReactNode {
  return (
    <Card>
      <View>
        <Text preset="strong" numberOfLines={2}>
          {formatSheetTitle(sheet)}
        </Text>
        <Text preset="secondary" color="neutral" numberOfLines={1}>
          {sheet.site.trim() || t('records.noSite')}
        </Text>
        <Text preset="secondary" color="neutral">
          {joinParts([formatDate(sheet.testDate), sheet.number])}
        </Text>
      </View>
      <SheetOutcomeRow sheet={sheet} />
    </Card>
  );
}
