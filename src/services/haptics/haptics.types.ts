export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}
