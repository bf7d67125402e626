import {useCallback, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {LatLng} from '../../../domain/geo';
import {
  getExpansionRegion,
  getFleetRegion,
  getStreetRegion,
  getWalkingRegion,
  isInRegion,
  listPositions,
} from '../../../domain/mapRegion';
import type {Vehicle} from '../../../domain/vehicle';
import {concatVehicles} from '../../../domain/vehicleGroup';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useAppStore} from '../../../store/hooks';
import {
  selectGeofence,
  selectMapStatus,
  selectMatches,
} from '../../../store/map/map.selectors';
import {revealVehicle} from '../../../store/map/map.thunks';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {useClusters} from './useClusters';
import {useMapCamera} from './useMapCamera';
import {useRequestedVehicle} from './useRequestedVehicle';

export type MapSheet =
  | {kind: 'filter'}
  | {kind: 'preview'; vehicleId: string}
  | {kind: 'list' | 'stack'; vehicles: Vehicle[]};

export function useFleetMap() {
  const store = useAppStore();
  const status = useFocusedSelector(selectMapStatus);
  const geofence = useFocusedSelector(selectGeofence);
  const {visibleRegion, moveCamera, ...camera} = useMapCamera();
  const clusters = useClusters(visibleRegion);
  const [sheet, setSheet] = useState<MapSheet | null>(null);
  const [searchText, setSearchText] = useState('');
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const hasVehicles = !['loading', 'notLoaded', 'empty'].includes(status);
  const vehiclesInView = concatVehicles(
    clusters
      .filter(
        ({position}) => visibleRegion && isInRegion(position, visibleRegion),
      )
      .map(({vehicles}) => vehicles),
  );

  // The markers are memoized, so their handlers must keep their identity.
  const latestView = useRef({clusters, visibleRegion});
  latestView.current = {clusters, visibleRegion};

  const openFilter = useCallback(() => setSheet({kind: 'filter'}), []);
  const closeSheet = useCallback(() => setSheet(null), []);

  const openVehicle = useCallback((vehicleId: string) => {
    setHighlightedId(vehicleId);
    setSheet({kind: 'preview', vehicleId});
  }, []);

  const openCluster = useCallback(
    (clusterId: number) => {
      const view = latestView.current;
      const vehicles = view.clusters.find(({id}) => id === clusterId)?.vehicles;
      if (!vehicles || !view.visibleRegion) {
        return;
      }
      const region = getExpansionRegion(
        listPositions(vehicles),
        view.visibleRegion,
      );
      if (region) {
        moveCamera(region);
      } else {
        setSheet({kind: 'stack', vehicles});
      }
    },
    [moveCamera],
  );

  const centerOnUser = useCallback(
    (position: LatLng) => moveCamera(getWalkingRegion(position)),
    [moveCamera],
  );

  function centerOnMatches() {
    const {vehicles} = selectMatches(store.getState());
    const region = getFleetRegion(listPositions(vehicles));
    if (region) {
      moveCamera(region);
    }
  }

  const centerOnVehicle = useCallback(
    (vehicleId: string) => {
      const position = selectVehicle(store.getState(), vehicleId)?.position;
      setSearchText('');
      setHighlightedId(vehicleId);
      setSheet(position ? null : {kind: 'preview', vehicleId});
      if (position) {
        store.dispatch(revealVehicle(vehicleId));
        moveCamera(getStreetRegion(position));
      }
    },
    [moveCamera, store],
  );
  useRequestedVehicle(centerOnVehicle);

  const openSearchResult = useCallback(
    (vehicleId: string) => {
      Keyboard.dismiss();
      centerOnVehicle(vehicleId);
      openVehicle(vehicleId);
    },
    [centerOnVehicle, openVehicle],
  );

  return {
    ...camera,
    status,
    geofence,
    clusters,
    highlightedId,
    inViewCount: vehiclesInView.length,
    areMatchesOutOfView:
      status === 'ready' &&
      visibleRegion !== null &&
      vehiclesInView.length === 0,
    sheet,
    searchText,
    hasVehicles,
    isSearching: hasVehicles && searchText.trim() !== '',
    setSearchText,
    openSearchResult,
    openVehicle,
    openCluster,
    centerOnUser,
    centerOnMatches,
    openFilter,
    openList: () => setSheet({kind: 'list', vehicles: vehiclesInView}),
    closeSheet,
  };
}
