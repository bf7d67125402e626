import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LOW_BATTERY_PCT} from '../../../domain/vehicle';
import {countActiveCriteria} from '../../../domain/vehicleFilter';
import {Chip, ChipRow, IconButton, TextField} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {RADIUS, SPACING} from '../../../theme';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {useMapFilter} from '../hooks/useMapFilter';
import {CategoryChips} from './CategoryChips';

interface MapToolbarProps {
  searchText: string;
  hasFilterControls: boolean;
  onSearchTextChange(text: string): void;
  onFilterPress(): void;
}

export const MapToolbar = memo(function MapToolbarContent({
  searchText,
  hasFilterControls,
  onSearchTextChange,
  onFilterPress,
}: MapToolbarProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const {filter, isLowBatteryOnly, toggleLowBattery} = useMapFilter();
  const criterionCount = countActiveCriteria(filter);

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <TextField
            isLabelHidden
            icon="search"
            label={t('map.search.label')}
            placeholder={t('map.search.label')}
            value={searchText}
            onChangeText={onSearchTextChange}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              searchText !== '' && (
                <IconButton
                  icon="close"
                  variant="plain"
                  accessibilityLabel={t('map.search.clear')}
                  onPress={() => onSearchTextChange('')}
                />
              )
            }
          />
        </View>
        {hasFilterControls && (
          <IconButton
            icon="options-outline"
            accessibilityLabel={
              criterionCount > 0
                ? t('map.filter.active', {count: criterionCount})
                : t('map.filter.title')
            }
            badgeCount={criterionCount}
            onPress={onFilterPress}
            style={styles.filterButton}
          />
        )}
      </View>
      {hasFilterControls && (
        <ChipRow isScrollable>
          <Chip
            icon="battery-dead-outline"
            label={t('map.filter.lowBattery', {
              percent: formatPercent(LOW_BATTERY_PCT),
            })}
            isSelected={isLowBatteryOnly}
            onPress={toggleLowBattery}
          />
          <CategoryChips />
        </ChipRow>
      )}
      <OfflineBanner style={styles.offlineBanner} />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  searchRow: {flexDirection: 'row', gap: SPACING.sm},
  searchField: {flex: 1},
  filterButton: {width: 50, height: 50},
  offlineBanner: {paddingHorizontal: SPACING.md, borderRadius: RADIUS.button},
});
