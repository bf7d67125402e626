import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../shared/components';
import {
  selectActiveCriterionCount,
  selectMatchCount,
} from '../../../store/map/map.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {RADIUS, SPACING} from '../../../theme';

interface ListButtonProps {
  inViewCount: number;
  onPress(): void;
}

/** Counts the vehicles in view or, while a filter is active, its matches in the whole depot. */
export function ListButton({inViewCount, onPress}: ListButtonProps) {
  const {t} = useTranslation();
  const isFiltered = useFocusedSelector(selectActiveCriterionCount) > 0;
  const matchCount = useFocusedSelector(selectMatchCount);
  return (
    <Button
      icon="list"
      variant="secondary"
      size="compact"
      label={
        isFiltered
          ? t('map.matchingCount', {count: matchCount})
          : t('map.inViewCount', {value: inViewCount})
      }
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: SPACING.lg, borderRadius: RADIUS.round},
});
