import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme';
import {ToastCard} from './ToastCard';
import type {Toast} from './toastContext';

const TAB_BAR_HEIGHT = 60;

/** `inline` takes space in its parent. The others float over it. */
export type ToastPlacement = 'inline' | 'top' | 'aboveTabBar';

interface ToastStackProps {
  toasts: Toast[];
  placement: ToastPlacement;
}

export function ToastStack({toasts, placement}: ToastStackProps) {
  const insets = useSafeAreaInsets();
  if (toasts.length === 0) {
    return null;
  }
  const placementStyle = {
    inline: null,
    top: [styles.floating, {top: insets.top}],
    aboveTabBar: [
      styles.floating,
      {bottom: Math.max(insets.bottom, SPACING.xs) + TAB_BAR_HEIGHT},
    ],
  }[placement];

  return (
    <View style={[styles.stack, placementStyle]}>
      {toasts.map(toast => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  floating: {position: 'absolute', left: 0, right: 0},
});
