import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/tokens';

interface CardHeadingProps extends Pick<ComponentProps<typeof IconDisc>, 'icon' | 'tone'> {
  title: string;
  subtitle: string;
}

export function CardHeading({ title, subtitle, ...iconProps }: CardHeadingProps): ReactNode {
  useAnnouncement(title);
  return (
    <Row style={styles.row}>
      <IconDisc {...iconProps} size={48} />
      <View style={styles.text}>
        <Text preset="cardTitle" role="heading">
          {title}
        </Text>
        <Text preset="secondary" color="neutral">
          {subtitle}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.md }, text: { flex: 1 } });
