import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Sheet } from '../../domain/sheet';
import { buildSummary } from '../../export/summary';
import { useCopyText, useShareText } from '../../hooks/useShareExports';
import { t } from '../../i18n';
import { useSetting } from '../../providers/SettingsProvider';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

export function SummarySection({ sheet }: { sheet: Sheet }): ReactNode {
  const styles = useStyles();
  const currency = useSetting('currency');
  const includesCostEstimate = useSetting('includesCostEstimate');
  const copyText = useCopyText(t('handover.export.summaryCopied'));
  const shareText = useShareText();
  const summary = useMemo(
    () => buildSummary(sheet, { currency, includesCostEstimate }),
    [sheet, currency, includesCostEstimate],
  );

  return (
    <Section title={t('handover.export.summary')}>
      <Card>
        <View style={styles.preview}>
          <Text preset="secondary" selectable>
            {summary}
          </Text>
        </View>
        <Columns>
          <Button
            label={t('handover.copy')}
            icon="content-copy"
            variant="tonal"
            onPress={() => copyText(summary)}
          />
          <Button
            label={t('handover.share')}
            icon="share-variant-outline"
            variant="tonal"
            onPress={() => shareText(summary)}
          />
        </Columns>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.page },
}));
