import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { Blocker } from '../../domain/readiness';
import { SECTION_BY_BLOCKER } from '../../domain/sections';
import type { Sheet } from '../../domain/sheet';
import { t } from '../../i18n';
import { formatBlocker } from '../../i18n/formatSheet';
import { SIZE } from '../../theme/tokens';

interface BlockerListProps {
  sheet: Sheet;
  blockers: Blocker[];
  onPress: (blocker: Blocker) => void;
}

export function BlockerList({ sheet, blockers, onPress }: BlockerListProps): ReactNode {
  return (
    <ListCard>
      <Row style={styles.heading}>
        <Icon name="alert-circle-outline" color="warning" />
        <Text preset="strong" color="warning" role="heading" fillsRow>
          {t('qa.blockers', { count: blockers.length })}
        </Text>
      </Row>
      {blockers.map((blocker, index) => (
        <ListRow
          key={index}
          title={formatBlocker(blocker, sheet)}
          subtitle={t(`terms.section.${SECTION_BY_BLOCKER[blocker.type]}`)}
          onPress={() => onPress(blocker)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: SIZE.button } });
