import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {HomeScreen} from '../../features/home/screens/HomeScreen';
import {FleetMapScreen} from '../../features/map/screens/FleetMapScreen';
import {ScanScreen} from '../../features/scan/screens/ScanScreen';
import {SettingsScreen} from '../../features/settings/screens/SettingsScreen';
import {OpenTasksScreen} from '../../features/tasks/screens/OpenTasksScreen';
import {TabBar, type TabItem} from '../../shared/components';
import type {MainTabParamList} from '../../shared/navigation.types';
import {useAppSelector} from '../../store/hooks';
import {selectActionRequiredCount} from '../../store/outbox/outbox.selectors';
import {selectMyOpenTasks} from '../../store/tasks/tasks.selectors';

const Tabs = createBottomTabNavigator<MainTabParamList>();

function MainTabBar(props: BottomTabBarProps) {
  const {t} = useTranslation();
  const myTaskCount = useAppSelector(state => selectMyOpenTasks(state).length);
  const actionRequiredCount = useAppSelector(selectActionRequiredCount);

  const items: Record<keyof MainTabParamList, TabItem> = {
    Home: {
      label: t('common.tabs.home'),
      icon: 'home-outline',
      activeIcon: 'home',
    },
    Map: {label: t('common.tabs.map'), icon: 'map-outline', activeIcon: 'map'},
    Scan: {
      label: t('common.tabs.scan'),
      icon: 'scan',
      activeIcon: 'scan',
      isProminent: true,
    },
    Tasks: {
      label: t('common.tabs.tasks'),
      icon: 'checkbox-outline',
      activeIcon: 'checkbox',
      badge: {
        count: myTaskCount,
        tone: 'primary',
        description: t('common.tabs.myTasks', {count: myTaskCount}),
      },
    },
    Settings: {
      label: t('common.tabs.settings'),
      icon: 'settings-outline',
      activeIcon: 'settings',
      badge: {
        count: actionRequiredCount,
        tone: 'problem',
        description: t('outbox.status.actionRequired', {
          count: actionRequiredCount,
        }),
      },
    },
  };
  return <TabBar {...props} items={items} />;
}

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Map" component={FleetMapScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Tasks" component={OpenTasksScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
