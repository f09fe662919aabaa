import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { Acknowledgement } from '../../domain/link';
import { joinParts } from '../../domain/text';
import { formatInstant } from '../../i18n/formatLink';
import { useColors } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import { LINK_APPEARANCE } from './linkAppearance';

export function AcknowledgementQuote({
  acknowledgement: { decision, name, company, comment, acknowledgedAt },
}: {
  acknowledgement: Acknowledgement;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.quote, { borderLeftColor: colors[LINK_APPEARANCE[decision].tone] }]}>
      <Text preset="strong">{joinParts([name, company])}</Text>
      <Text preset="secondary" color="neutral">
        {formatInstant(acknowledgedAt)}
      </Text>
      {comment !== '' && (
        <Text selectable style={styles.comment}>
          {comment}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 4, paddingLeft: SPACING.md },
  comment: { marginTop: SPACING.xs },
});
