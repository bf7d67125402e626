import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../../theme';

interface ChipRowProps {
  /** Scrolls through the parent's `SPACING.lg` padding instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({isScrollable, children}: ChipRowProps) {
  if (!isScrollable) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  scrollContent: {alignItems: 'center', gap: 6, paddingHorizontal: SPACING.lg},
});
