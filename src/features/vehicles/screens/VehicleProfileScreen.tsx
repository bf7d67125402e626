import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useCallback} from 'react';
import type {
  RootScreenProps,
  VehicleProfileTab,
} from '../../../shared/navigation.types';
import {VehicleDamageTab} from '../../damage/components/VehicleDamageTab';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {VehicleTasksTab} from '../../tasks/components/VehicleTasksTab';
import {ProfileHeader} from '../components/ProfileHeader';
import {ProfileTabBar} from '../components/ProfileTabBar';
import {VehicleStateTab} from '../components/VehicleStateTab';
import {useRemoteStateToast} from '../hooks/useRemoteStateToast';
import {useVehicle} from '../hooks/useVehicle';
import {VehicleNotFoundScreen} from './VehicleNotFoundScreen';

const Tabs = createBottomTabNavigator<Record<VehicleProfileTab, undefined>>();

export function VehicleProfileScreen({
  route,
}: RootScreenProps<'VehicleProfile'>) {
  const {vehicleId, tab} = route.params;
  const vehicle = useVehicle(vehicleId);
  useRemoteStateToast(vehicle);

  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => (
      <ProfileTabBar {...props} vehicleId={vehicleId} />
    ),
    [vehicleId],
  );

  if (!vehicle) {
    return <VehicleNotFoundScreen />;
  }
  return (
    <>
      <ProfileHeader vehicle={vehicle} />
      <OfflineBanner />
      <Tabs.Navigator
        initialRouteName={tab}
        backBehavior="none"
        tabBar={renderTabBar}
        screenOptions={{headerShown: false}}
      >
        <Tabs.Screen name="VehicleState">
          {() => <VehicleStateTab vehicle={vehicle} />}
        </Tabs.Screen>
        <Tabs.Screen name="VehicleTasks">
          {() => <VehicleTasksTab vehicleId={vehicleId} />}
        </Tabs.Screen>
        <Tabs.Screen name="VehicleDamage">
          {() => <VehicleDamageTab vehicleId={vehicleId} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </>
  );
}
