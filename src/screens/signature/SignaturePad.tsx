import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { SIGNATURE_SIZE } from '../../domain/signature';
import { t } from '../../i18n';
import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

const { width: WIDTH, height: HEIGHT } = SIGNATURE_SIZE;
const BASELINE_Y = HEIGHT * 0.75;

export function SignatureDrawing({ pathData }: { pathData: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.paper}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
        <Line x1={30} x2={WIDTH - 30} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.outline} />
        {pathData !== '' && (
          <Path
            d={pathData}
            fill="none"
            stroke={colors.ink}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {pathData === '' && (
        <Text preset="secondary" color="ink" style={styles.prompt}>
          {t('qa.signatures.signHere')}
        </Text>
      )}
    </View>
  );
}

interface SignaturePadProps {
  pathData: string;
  /** Receives one SVG path command to append. */
  onDraw: (command: string) => void;
}

export function SignaturePad({ pathData, onDraw }: SignaturePadProps): ReactNode {
  const [padWidth, setPadWidth] = useState(WIDTH);

  function formatPoint({ x, y }: { x: number; y: number }): string {
    const scale = WIDTH / padWidth;
    return `${Math.round(x * scale)} ${Math.round(y * scale)}`;
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    // The zero-length line draws a dot where the finger does not move.
    .onBegin((event) => onDraw(`M${formatPoint(event)}h0`))
    .onUpdate((event) => onDraw(`L${formatPoint(event)}`));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('qa.signatures.pad')}
        onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
      >
        <SignatureDrawing pathData={pathData} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    aspectRatio: WIDTH / HEIGHT,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    backgroundColor: colors.paper,
    pointerEvents: 'none',
  },
  prompt: { position: 'absolute', left: SPACING.lg, bottom: SPACING.sm },
}));
