import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Command} from '../domain/command';
import type {Task, TaskCategory} from '../domain/task';
import type {StateCategory} from '../domain/vehicleState';
import type {BodyArea, ChecklistItemId} from '../domain/vehicleTypes';

export type MainTabParamList = {
  Home: undefined;
  Map: {vehicleId: string} | undefined;
  Scan: undefined;
  Tasks: undefined;
  Settings: undefined;
};

export type VehicleProfileTab =
  'VehicleState' | 'VehicleTasks' | 'VehicleDamage';

/** The vehicles behind a figure on Home. */
export type VehicleSubset =
  StateCategory | 'availability' | 'battery' | 'openTasks';

export type RootStackParamList = {
  SignIn: undefined;
  BranchPicker: undefined;
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  VehicleProfile: {vehicleId: string; tab?: VehicleProfileTab};
  VehicleHistory: {vehicleId: string};
  VehicleSubset: {subset: VehicleSubset};
  NewTask: {
    vehicleId: string;
    category?: TaskCategory;
    damageReportId?: string;
  };
  /** A closed task is immutable, so a list that has it passes it and it opens offline. */
  TaskDetail: {taskId: string; closedTask?: Task};
  Inspection: {taskId: string};
  Radar: undefined;
  ReportDamage: {
    vehicleId: string;
    area?: BodyArea;
    inspectionItem?: {taskId: string; itemId: ChecklistItemId};
  };
  DamageReport: {reportId: string};
  DamageReviewList: undefined;
  DamageReview: {reportId: string};
  BatterySwap: {vehicleId: string};
  BulkAction: {vehicleIds: string[]};
  Outbox: undefined;
  UnappliedChanges: {causeMessage: string; commands: Command[]};
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
