import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  createClusterer,
  type Cluster,
} from '../../../domain/clustering/clusterVehicles';
import type {MapRegion} from '../../../domain/geo';
import {selectMatchingChunks} from '../../../store/map/map.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';

/** The markers of `region`, for the vehicles that pass the map filter. */
export function useClusters(region: MapRegion | null): Cluster[] {
  const {width} = useWindowDimensions();
  const chunks = useFocusedSelector(selectMatchingChunks);
  const [clusterVehicles] = useState(createClusterer);
  return useMemo(
    () => (region ? clusterVehicles(chunks, {region, width}) : []),
    [chunks, clusterVehicles, region, width],
  );
}
