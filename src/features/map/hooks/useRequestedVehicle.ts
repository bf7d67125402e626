import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import type {MainTabParamList} from '../../../shared/navigation.types';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';

type MapScreenProps = BottomTabScreenProps<MainTabParamList, 'Map'>;

/** Calls `onRequest` once for each navigation to the map with a `vehicleId`. */
export function useRequestedVehicle(onRequest: (vehicleId: string) => void) {
  const navigation = useNavigation<MapScreenProps['navigation']>();
  const vehicleId = useRoute<MapScreenProps['route']>().params?.vehicleId;
  const isFleetLoaded = useAppSelector(selectIsFleetLoaded);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (vehicleId && isFleetLoaded && isFocused) {
      onRequest(vehicleId);
      navigation.setParams({vehicleId: undefined});
    }
  }, [isFleetLoaded, isFocused, navigation, onRequest, vehicleId]);
}
