import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../shared/components';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {ScreenToastHost} from '../../../shared/toast/ScreenToastHost';
import {selectActiveDepotId} from '../../../store/directory/directory.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {ActiveSheet} from '../components/ActiveSheet';
import {FleetMarkers} from '../components/FleetMarkers';
import {ListButton} from '../components/ListButton';
import {LocationControls} from '../components/LocationControls';
import {MapStatusCard} from '../components/MapStatusCard';
import {MapToolbar} from '../components/MapToolbar';
import {SearchResults} from '../components/SearchResults';
import {UserLocationMarker} from '../components/UserLocationMarker';
import {useFleetMap} from '../hooks/useFleetMap';

function DepotMap() {
  const {t} = useTranslation();
  const {MapView} = useDependencies().views;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {status, sheet, hasVehicles, isSearching, ...map} = useFleetMap();
  const isMapCovered =
    isSearching || sheet?.kind === 'list' || sheet?.kind === 'stack';

  return (
    <View style={styles.screen}>
      {map.initialRegion && (
        <View
          aria-hidden={isMapCovered}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <MapView
            ref={map.mapRef}
            initialRegion={map.initialRegion}
            geofence={map.geofence}
            onRegionChange={map.setVisibleRegion}
          >
            <UserLocationMarker />
            <FleetMarkers
              clusters={map.clusters}
              highlightedId={map.highlightedId}
              onVehiclePress={map.openVehicle}
              onClusterPress={map.openCluster}
            />
          </MapView>
        </View>
      )}
      {isSearching && (
        <View style={[StyleSheet.absoluteFill, styles.background]} />
      )}
      <View style={[styles.background, {height: insets.top}]} />
      <MapToolbar
        searchText={map.searchText}
        hasFilterControls={hasVehicles && !isSearching}
        onSearchTextChange={map.setSearchText}
        onFilterPress={map.openFilter}
      />
      {isSearching ? (
        <SearchResults
          searchText={map.searchText}
          onVehiclePress={map.openSearchResult}
        />
      ) : (
        <>
          {map.areMatchesOutOfView && (
            <Button
              icon={{mdi: 'map-marker-multiple-outline'}}
              size="compact"
              label={t('map.showVehicles')}
              onPress={map.centerOnMatches}
              style={styles.showVehiclesButton}
            />
          )}
          <View style={styles.statusArea}>
            {status !== 'ready' && <MapStatusCard status={status} />}
          </View>
          <ScreenToastHost />
          <View style={styles.bottomControls}>
            {(status === 'ready' || status === 'noPositions') && (
              <ListButton
                inViewCount={map.inViewCount}
                onPress={map.openList}
              />
            )}
            {status === 'ready' && (
              <LocationControls onLocated={map.centerOnUser} />
            )}
          </View>
        </>
      )}
      {sheet && <ActiveSheet sheet={sheet} onClose={map.closeSheet} />}
    </View>
  );
}

/** Each depot gets a new map, which opens on that depot. */
export function FleetMapScreen() {
  return <DepotMap key={useFocusedSelector(selectActiveDepotId)} />;
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.mapLand},
  background: {backgroundColor: colors.background},
  showVehiclesButton: {
    alignSelf: 'center',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.round,
  },
  statusArea: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    pointerEvents: 'box-none',
  },
  bottomControls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    // Keeps the map provider's logo and legal link visible.
    paddingBottom: SPACING.xxxl,
    pointerEvents: 'box-none',
  },
}));
