import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { Section } from '../../domain/sections';
import { t } from '../../i18n';
import { SIZE } from '../../theme/tokens';

export interface BlockerItem {
  title: string;
  section: Section;
  onPress: () => void;
}

export function BlockerList({ items }: { items: BlockerItem[] }): ReactNode {
  return (
    <ListCard>
      <Row style={styles.heading}>
        <Icon name="alert-circle-outline" color="warning" />
        <Text preset="strong" color="warning" role="heading" fillsRow>
          {t('qa.blockers', { count: items.length })}
        </Text>
      </Row>
      {items.map(({ section, ...item }, index) => (
        <ListRow key={index} {...item} subtitle={t(`terms.section.${section}`)} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: SIZE.button } });
