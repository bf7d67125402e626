import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {searchVehiclesByCode} from '../../../domain/vehicleCode';
import {CardList, EmptyState} from '../../../shared/components';
import {selectVehicles} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {SPACING} from '../../../theme';
import {VehicleRow} from './VehicleRow';

interface SearchResultsProps {
  searchText: string;
  onVehiclePress(vehicleId: string): void;
}

/** Each row follows its own vehicle, so telemetry need not repeat the search. */
function haveEqualCodes(first: Vehicle[], second: Vehicle[]): boolean {
  return (
    first.length === second.length &&
    first.every(({code}, index) => code === second[index]?.code)
  );
}

export function SearchResults({
  searchText,
  onVehiclePress,
}: SearchResultsProps) {
  const {t} = useTranslation();
  const vehicles = useAppSelector(selectVehicles, haveEqualCodes);
  const deferredText = useDeferredValue(searchText);
  const matches = useMemo(
    () => searchVehiclesByCode(vehicles, deferredText),
    [deferredText, vehicles],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.results}>
      <CardList
        // A new list starts at its top, where the best match is.
        key={deferredText}
        data={matches}
        keyboardDismissMode="on-drag"
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <VehicleRow vehicleId={item.id} onPress={onVehiclePress} />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={{icon: 'search'}}
            title={t('map.search.noMatchTitle')}
            message={t('map.search.noMatchMessage')}
          />
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  results: {flex: 1, marginTop: SPACING.xs},
});
