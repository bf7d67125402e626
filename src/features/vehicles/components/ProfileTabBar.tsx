import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {TabBar, type TabItem} from '../../../shared/components';
import type {VehicleProfileTab} from '../../../shared/navigation.types';
import {selectVehicleUnresolvedReports} from '../../../store/damage/damage.selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectVehicleOpenTasks} from '../../../store/tasks/tasks.selectors';

interface ProfileTabBarProps extends BottomTabBarProps {
  vehicleId: string;
}

export function ProfileTabBar({vehicleId, ...tabBarProps}: ProfileTabBarProps) {
  const {t} = useTranslation();
  const taskCount = useAppSelector(
    state => selectVehicleOpenTasks(state, vehicleId).length,
  );
  const reportCount = useAppSelector(
    state => selectVehicleUnresolvedReports(state, vehicleId).length,
  );

  const items: Record<VehicleProfileTab, TabItem> = {
    VehicleState: {
      label: t('vehicles.tabs.state'),
      icon: 'grid-outline',
      activeIcon: 'grid',
    },
    VehicleTasks: {
      label: t('vehicles.tabs.tasks'),
      icon: 'checkbox-outline',
      activeIcon: 'checkbox',
      badge: {
        count: taskCount,
        tone: 'primary',
        description: t('vehicles.openTasks', {count: taskCount}),
      },
    },
    VehicleDamage: {
      label: t('vehicles.tabs.damage'),
      icon: 'camera-outline',
      activeIcon: 'camera',
      badge: {
        count: reportCount,
        tone: 'problem',
        description: t('vehicles.unrepairedDamage', {count: reportCount}),
      },
    },
  };
  return <TabBar {...tabBarProps} items={items} />;
}
