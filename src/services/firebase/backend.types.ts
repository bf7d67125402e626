import type {Callables} from '../../domain/callables';
import type {Command, SendOutcome} from '../../domain/command';
import type {DamageReport} from '../../domain/damageReport';
import type {HistoryEntry} from '../../domain/history';
import type {
  Branch,
  Depot,
  DepotScope,
  Operator,
} from '../../domain/organization';
import type {Task} from '../../domain/task';
import type {Actor} from '../../domain/taskTransitions';
import type {Rental} from '../../domain/vehicle';
import type {Unsubscribe} from '../service.types';
import type {ApiResult, Observer, Page} from './api.types';
import type {VehiclesApi} from './vehicles.types';

export type SignInFailureReason =
  | 'invalidCredentials'
  | 'notOperator'
  | 'disabled'
  | 'rateLimited'
  | 'unavailable';

export type SignInResult =
  | {status: 'signedIn'; operator: Operator}
  | {status: 'failed'; reason: SignInFailureReason};

export type RefreshRefusalReason = 'disabled' | 'expired' | 'notOperator';

export type RefreshResult =
  | {status: 'refreshed'; operator: Operator}
  | {status: 'refused'; reason: RefreshRefusalReason}
  | {status: 'unavailable'};

export interface AuthApi {
  signIn(email: string, password: string): Promise<SignInResult>;
  /** Forces a token refresh. Only `refused` may end the session. */
  refreshSession(): Promise<RefreshResult>;
  /** Resolves to `sent` for an unknown address too. */
  sendPasswordReset(
    email: string,
  ): Promise<'sent' | 'rateLimited' | 'unavailable'>;
  /** Works offline. */
  signOut(): Promise<void>;
}

export interface Directory {
  branches: Branch[];
  depots: Depot[];
  operators: Operator[];
}

export interface DirectoryApi {
  fetchDirectory(branchIds: string[]): Promise<ApiResult<Directory>>;
  /** Watches `users/{userId}`. The value is null once access is revoked. */
  watchOperator(
    userId: string,
    observer: Observer<Operator | null>,
  ): Unsubscribe;
}

export interface VehicleScope {
  branchId: string;
  vehicleId: string;
}

export interface TasksApi {
  watchOpenTasks(scope: DepotScope, observer: Observer<Task[]>): Unsubscribe;
  fetchTask(taskId: string): Promise<ApiResult<Task>>;
  /** Completed and cancelled tasks, most recently closed first. */
  fetchClosedTasks(scope: VehicleScope): Promise<ApiResult<Page<Task>>>;
}

export interface DamageApi {
  /** Watches the branch, so damage follows a vehicle that changes depot. */
  watchUnresolvedReports(
    branchId: string,
    observer: Observer<DamageReport[]>,
  ): Unsubscribe;
  fetchReport(reportId: string): Promise<ApiResult<DamageReport>>;
  /** Rejected and repaired reports, newest first. */
  fetchResolvedReports(
    scope: VehicleScope,
  ): Promise<ApiResult<Page<DamageReport>>>;
}

export interface HistoryApi {
  fetchLastRental(scope: VehicleScope): Promise<ApiResult<Rental | null>>;
  /** Entries of every kind in one sequence, newest first. */
  fetchHistory(scope: VehicleScope): Promise<ApiResult<Page<HistoryEntry>>>;
}

export type CallFunction = <Name extends keyof Callables>(
  name: Name,
  request: Callables[Name]['request'],
) => Promise<ApiResult<Callables[Name]['response']>>;

export interface Backend {
  auth: AuthApi;
  damage: DamageApi;
  directory: DirectoryApi;
  history: HistoryApi;
  tasks: TasksApi;
  vehicles: VehiclesApi;
  callFunction: CallFunction;
  /** Idempotent. The photos of `command` must have been uploaded. */
  sendCommand(command: Command, actor: Actor): Promise<SendOutcome>;
  /** Discards the listeners' connection, which can stall without an error. */
  restartListenerConnection(): Promise<void>;
  /** Releases the SDK's connections and timers. Stored credentials remain. */
  dispose(): Promise<void>;
}
