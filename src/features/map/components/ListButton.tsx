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

/** Counts the vehicles that `FleetListSheet` opens on. */
export function ListButton({inViewCount, onPress}: ListButtonProps) {
  const {t} = useTranslation();
  const isFiltered = useFocusedSelector(selectActiveCriterionCount) > 0;
  const matchCount = useFocusedSelector(selectMatchCount);

  function getLabel(): string {
    if (isFiltered) {
      return t('map.matchingCount', {count: matchCount});
    }
    return inViewCount > 0
      ? t('map.inViewCount', {value: inViewCount})
      : t('map.list.scope.depot', {value: matchCount});
  }

  return (
    <Button
      icon="list"
      variant="secondary"
      size="compact"
      label={getLabel()}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: SPACING.lg, borderRadius: RADIUS.round},
});
