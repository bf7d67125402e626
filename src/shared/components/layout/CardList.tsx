import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../theme';
import {useBottomInset} from '../../hooks/useBottomInset';

/** FlashList would otherwise scroll away from the top when a row is inserted there. */
const CONTENT_POSITION = {disabled: true};

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A FlashList with the screen's padding and the gap between cards. */
export function CardList<Item>(listProps: FlashListProps<Item>) {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <FlashList
      ItemSeparatorComponent={RowSeparator}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={[styles.content, {paddingBottom}]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.lg},
  separator: {height: SPACING.sm},
});
