import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Section, SectionState } from '../../domain/sections';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { useEditorState } from '../../providers/EditorProvider';
import { createThemedStyles } from '../../theme/themedStyles';
import { CHROME_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';

const ICONS: Record<Section, IconName> = {
  Identity: 'card-text-outline',
  Safety: 'lock-outline',
  Readings: 'omega',
  Defects: 'alert-outline',
  Labels: 'tag-outline',
  Photos: 'camera-outline',
  Estimate: 'calculator-variant-outline',
  QA: 'clipboard-check-outline',
};

interface EditorTabProps extends SectionState {
  section: Section;
  width: number;
  isActive: boolean;
  onPress: (section: Section) => void;
}

export const EditorTab = memo(function EditorTab({
  section,
  width,
  isActive,
  onPress,
  ...sectionState
}: EditorTabProps): ReactNode {
  const styles = useStyles();
  const name = t(`terms.section.${section}`);
  const invalidInputCount = useEditorState(
    (state) => state.invalidInputs.filter((input) => input.section === section).length,
  );
  const problemCount = sectionState.problemCount + invalidInputCount;
  const isComplete = sectionState.isComplete && problemCount === 0;
  const color = isActive ? 'primary' : 'neutral';
  const stateParts = [
    isComplete && t('editor.tabState.complete'),
    problemCount > 0 && t('editor.tabState.problems', { total: problemCount }),
  ];

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={joinParts([name, ...stateParts], ', ')}
      onPress={() => onPress(section)}
      style={[styles.tab, { width }]}
    >
      <View collapsable={false} style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon name={ICONS[section]} size={24} color={color} />
        {isComplete && (
          <View style={styles.badge}>
            <Icon name="check-bold" size={12} color="card" />
          </View>
        )}
        {problemCount > 0 && (
          <View style={[styles.badge, styles.problemBadge]}>
            <Text preset="chip" color="onHeader" allowFontScaling={false} style={styles.text}>
              {problemCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        preset="chip"
        color={color}
        maxFontSizeMultiplier={CHROME_FONT_SCALE}
        style={styles.text}
      >
        {name}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tab: { alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  activeIndicator: { backgroundColor: colors.tint.primary },
  badge: {
    position: 'absolute',
    top: -3,
    left: 37,
    minWidth: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.pass,
  },
  problemBadge: { paddingHorizontal: SPACING.xs, backgroundColor: colors.alert },
  text: { fontSize: 12, lineHeight: 16 },
}));
