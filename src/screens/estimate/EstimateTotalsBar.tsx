import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { computeEstimateTotals } from '../../domain/estimate';
import type { Sheet } from '../../domain/sheet';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/formatValues';
import { createThemedStyles } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, CONTENT_COLUMN, SPACING } from '../../theme/tokens';

interface EstimateTotalsBarProps {
  sheet: Sheet;
  currency: string;
}

/** Stays at the top of the tab, so the totals are in view while the keyboard is open. */
export function EstimateTotalsBar({ sheet, currency }: EstimateTotalsBarProps): ReactNode {
  const styles = useStyles();
  const { labourTotal, partsTotal, total } = computeEstimateTotals(sheet);
  const columns = [
    { label: t('editor.estimate.labour'), amount: labourTotal, isTotal: false },
    { label: t('editor.estimate.parts'), amount: partsTotal, isTotal: false },
    { label: t('editor.estimate.total'), amount: total, isTotal: true },
  ];
  return (
    <View style={styles.bar}>
      <Row wraps style={styles.columns}>
        {columns.map(({ label, amount, isTotal }) => {
          const money = formatMoney(amount, currency);
          return (
            <View key={label} accessible role="group" aria-label={`${label} ${money}`}>
              <Text preset="chip" color="neutral" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
                {label}
              </Text>
              <Text
                preset="figure"
                color={isTotal ? 'primary' : 'text'}
                maxFontSizeMultiplier={CHROME_FONT_SCALE}
              >
                {money}
              </Text>
            </View>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  columns: {
    ...CONTENT_COLUMN,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
