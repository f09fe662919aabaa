export type HapticIntent = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(intent: HapticIntent): void;
}
