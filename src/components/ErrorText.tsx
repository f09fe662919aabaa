import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The message under a control whose input was refused. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text preset="secondary" color="fail" style={styles.text}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.xs } });
