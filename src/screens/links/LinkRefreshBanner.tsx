import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import type { Appearance } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isFinal } from '../../domain/link';
import { useLinkRefresh, useLinks } from '../../hooks/useLinks';
import { t } from '../../i18n';
import { ALL_LINKS } from '../../storage/linkRepository';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, CONTENT_COLUMN, SIZE, SPACING } from '../../theme/tokens';
import { describeFailure } from './linkDialogs';

function describeRefresh(refresh: ReturnType<typeof useLinkRefresh>): Appearance {
  if (refresh.isFetching) {
    return { label: t('links.refresh.checking'), tone: 'neutral', icon: 'cloud-sync-outline' };
  }
  const failure = refresh.data?.[0]?.failure;
  if (failure || refresh.isError) {
    const label = failure
      ? t('links.refresh.failed', { reason: describeFailure(failure).title })
      : t('common.actionFailed');
    return { label, tone: 'warning', icon: 'cloud-off-outline' };
  }
  const time = dayjs(refresh.dataUpdatedAt).format('HH:mm');
  return { label: t('links.refresh.done', { time }), tone: 'neutral', icon: 'cloud-check-outline' };
}

/** Refreshes every link on mount and on request. It shows only while a link can still change. */
export function LinkRefreshBanner(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const links = useLinks();
  const refresh = useLinkRefresh(ALL_LINKS);
  const { label, tone, icon } = describeRefresh(refresh);
  const isVisible = !links.every(isFinal);
  useAnnouncement(isVisible ? label : '');
  if (!isVisible) return null;
  return (
    <View style={[styles.banner, tone === 'warning' && styles.warning]}>
      <Row style={styles.content}>
        <Icon name={icon} color={tone} />
        <Text
          preset="secondary"
          color={tone}
          fillsRow

          maxFontSizeMultiplier={CHROME_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {refresh.isFetching ? (
          <ActivityIndicator color={colors.primary} aria-hidden style={styles.indicator} />
        ) : (
          <IconButton
            icon="refresh"
            label={t('links.refresh.action')}
            color="primary"
            onPress={() => void refresh.refetch()}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  warning: { backgroundColor: colors.tint.warning },
  content: { ...CONTENT_COLUMN, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  label: { paddingVertical: SPACING.sm },
  indicator: { width: SIZE.touchTarget, height: SIZE.touchTarget },
}));
