import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {BranchPickerScreen} from '../../features/auth/screens/BranchPickerScreen';
import {SignInScreen} from '../../features/auth/screens/SignInScreen';
import {BulkActionScreen} from '../../features/bulk/screens/BulkActionScreen';
import {DamageReportScreen} from '../../features/damage/screens/DamageReportScreen';
import {DamageReviewListScreen} from '../../features/damage/screens/DamageReviewListScreen';
import {DamageReviewScreen} from '../../features/damage/screens/DamageReviewScreen';
import {InspectionScreen} from '../../features/damage/screens/InspectionScreen';
import {ReportDamageScreen} from '../../features/damage/screens/ReportDamageScreen';
import {VehicleHistoryScreen} from '../../features/history/screens/VehicleHistoryScreen';
import {VehicleSubsetScreen} from '../../features/home/screens/VehicleSubsetScreen';
import {NoticeDispatcher} from '../../features/notifications/components/NoticeDispatcher';
import {AlertPresenter} from '../../features/outbox/components/AlertPresenter';
import {OutboxScreen} from '../../features/outbox/screens/OutboxScreen';
import {UnappliedChangesScreen} from '../../features/outbox/screens/UnappliedChangesScreen';
import {RadarScreen} from '../../features/radar/screens/RadarScreen';
import {BatterySwapScreen} from '../../features/swap/screens/BatterySwapScreen';
import {NewTaskScreen} from '../../features/tasks/screens/NewTaskScreen';
import {TaskDetailScreen} from '../../features/tasks/screens/TaskDetailScreen';
import {VehicleProfileScreen} from '../../features/vehicles/screens/VehicleProfileScreen';
import type {RootStackParamList} from '../../shared/navigation.types';
import {selectActiveDepotId} from '../../store/directory/directory.selectors';
import {useAppSelector} from '../../store/hooks';
import {selectUserId} from '../../store/session/session.slice';
import {MainTabs} from './MainTabs';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const hasDepot = useAppSelector(selectActiveDepotId) !== null;

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {isSignedIn && !hasDepot && (
          <Stack.Screen name="BranchPicker" component={BranchPickerScreen} />
        )}
        {hasDepot && (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen
              name="VehicleProfile"
              component={VehicleProfileScreen}
            />
            <Stack.Screen
              name="VehicleHistory"
              component={VehicleHistoryScreen}
            />
            <Stack.Screen
              name="VehicleSubset"
              component={VehicleSubsetScreen}
            />
            <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
            <Stack.Screen name="Inspection" component={InspectionScreen} />
            <Stack.Screen name="Radar" component={RadarScreen} />
            <Stack.Screen name="DamageReport" component={DamageReportScreen} />
            <Stack.Screen
              name="DamageReviewList"
              component={DamageReviewListScreen}
            />
            <Stack.Screen name="DamageReview" component={DamageReviewScreen} />
            <Stack.Screen name="Outbox" component={OutboxScreen} />
            <Stack.Screen
              name="UnappliedChanges"
              component={UnappliedChangesScreen}
            />
            {/* A native modal presentation would cover the toasts on iOS. */}
            <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
              <Stack.Screen name="NewTask" component={NewTaskScreen} />
              <Stack.Screen
                name="ReportDamage"
                component={ReportDamageScreen}
              />
              <Stack.Screen name="BatterySwap" component={BatterySwapScreen} />
              <Stack.Screen name="BulkAction" component={BulkActionScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
      {hasDepot && <AlertPresenter />}
      {hasDepot && <NoticeDispatcher />}
    </NavigationContainer>
  );
}
