import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Gives each child an equal share of one row. */
export function ButtonRow({children}: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1},
});
