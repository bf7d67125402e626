import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme';
import {ToastCard} from './ToastCard';
import type {Toast} from './toastContext';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 72;

interface ToastStackProps {
  toasts: Toast[];
  edge: 'top' | 'bottom';
}

export function ToastStack({toasts, edge}: ToastStackProps) {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  if (toasts.length === 0) {
    return null;
  }
  const frame = {
    height,
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: Math.max(insets.bottom, SPACING.md) + BOTTOM_OFFSET,
  };

  return (
    <View style={[styles.stack, edge === 'bottom' && styles.bottom, frame]}>
      {toasts.map(toast => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  bottom: {justifyContent: 'flex-end'},
});
