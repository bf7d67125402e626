import {useCallback, useRef, useState} from 'react';
import type {MapRegion} from '../../../domain/geo';
import type {MapViewHandle} from '../../../services/map/map.types';
import {selectDepotRegion} from '../../../store/map/map.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';

/** The visible region, which starts as the depot's once that is known. */
export function useMapCamera() {
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion, setInitialRegion] = useState<MapRegion | null>(null);
  const [visibleRegion, setVisibleRegion] = useState<MapRegion | null>(null);
  const depotRegion = useFocusedSelector(
    state => initialRegion ?? selectDepotRegion(state),
  );
  if (depotRegion && !initialRegion) {
    setInitialRegion(depotRegion);
  }

  const moveCamera = useCallback(
    (region: MapRegion) => mapRef.current?.animateToRegion(region),
    [],
  );

  return {mapRef, initialRegion, visibleRegion, setVisibleRegion, moveCamera};
}
