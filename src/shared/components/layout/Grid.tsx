import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const HALF_GAP = 3;

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Equal columns. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({columnCount, children}: GridProps) {
  // Rounding down keeps a row from wrapping at fractional pixel widths.
  const widthPct = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.cell, {width: `${widthPct}%`}]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP},
  cell: {padding: HALF_GAP},
});
