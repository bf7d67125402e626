import type {Cluster} from '../../../domain/clustering/clusterVehicles';
import {ClusterMarker} from './ClusterMarker';
import {VehicleMarker} from './VehicleMarker';

interface FleetMarkersProps {
  clusters: Cluster[];
  highlightedId: string | null;
  onVehiclePress(vehicleId: string): void;
  onClusterPress(clusterId: number): void;
}

export function FleetMarkers({
  clusters,
  highlightedId,
  onVehiclePress,
  onClusterPress,
}: FleetMarkersProps) {
  return clusters.map(cluster => {
    const vehicle = cluster.vehicles.length === 1 && cluster.vehicles[0];
    return vehicle ? (
      <VehicleMarker
        key={`vehicle:${vehicle.id}`}
        vehicle={vehicle}
        isHighlighted={vehicle.id === highlightedId}
        onPress={onVehiclePress}
      />
    ) : (
      <ClusterMarker
        key={`cluster:${cluster.id}`}
        cluster={cluster}
        onPress={onClusterPress}
      />
    );
  });
}
