import {createSelector} from '@reduxjs/toolkit';
import type {TaskUpdateCommand} from '../../domain/command';
import {
  sortReportsByUrgency,
  type DamageReport,
  type ReportStatus,
} from '../../domain/damageReport';
import {
  buildReportFromCommand,
  getReviewChanges,
} from '../../domain/damageTransitions';
import {groupByVehicleId} from '../../domain/groupByVehicleId';
import {selectActiveBranchId} from '../directory/directory.selectors';
import {createOverlaySelector} from '../outbox/outbox.selectors';
import type {RootState} from '../store.types';

const NO_REPORTS: DamageReport[] = [];

function getRepairedReportId({payload: {action}}: TaskUpdateCommand) {
  return action.type === 'complete' ? action.damageReportId : null;
}

/** The mirror with the user's reports, reviews and completed repairs applied. */
export const selectReportsById = createSelector(
  [
    (state: RootState) => state.damage.reportsById,
    createOverlaySelector('damageReport', 'damageReview', 'taskUpdate'),
    selectActiveBranchId,
  ],
  (mirroredReportsById, commands, branchId) => {
    const reportsById = {...mirroredReportsById};

    function updateReport(
      reportId: string | null,
      requiredStatus: ReportStatus,
      changes: Partial<DamageReport>,
    ) {
      const report = reportId ? reportsById[reportId] : undefined;
      if (report?.status === requiredStatus) {
        reportsById[report.id] = {...report, ...changes};
      }
    }

    for (const command of commands.filter(
      ({target}) => target.branchId === branchId,
    )) {
      switch (command.kind) {
        case 'damageReport':
          reportsById[command.id] ??= buildReportFromCommand(command);
          break;
        case 'damageReview':
          updateReport(
            command.payload.reportId,
            'pending',
            getReviewChanges(command),
          );
          break;
        case 'taskUpdate':
          updateReport(getRepairedReportId(command), 'approved', {
            repairedAt: command.createdAt,
            isResolved: true,
          });
      }
    }
    return reportsById;
  },
);

export const selectUnresolvedReports = createSelector(
  [selectReportsById],
  reportsById =>
    Object.values(reportsById).filter(report => !report.isResolved),
);

const selectUnresolvedReportsByVehicleId = createSelector(
  [selectUnresolvedReports],
  groupByVehicleId<DamageReport>,
);

export function selectVehicleUnresolvedReports(
  state: RootState,
  vehicleId: string,
): DamageReport[] {
  return selectUnresolvedReportsByVehicleId(state).get(vehicleId) ?? NO_REPORTS;
}

/** The branch's reports that wait for a supervisor's review, most urgent first. */
export const selectPendingReports = createSelector(
  [selectUnresolvedReports],
  reports =>
    sortReportsByUrgency(reports.filter(report => report.status === 'pending')),
);

export function selectAreReportsLoaded(state: RootState): boolean {
  return state.damage.subscribedAt !== 0;
}

/** Changes when the server resolves one of the vehicle's reports. */
export const selectMirroredReportKey = createSelector(
  [
    (state: RootState) => state.damage.reportsById,
    (_state: RootState, vehicleId: string) => vehicleId,
  ],
  (reportsById, vehicleId) =>
    Object.values(reportsById)
      .filter(report => report.vehicleId === vehicleId)
      .map(report => report.id)
      .join(),
);

/** Reports that the user rejected or repaired, and that the server has not resolved yet. */
export const selectLocallyResolvedReports = createSelector(
  [selectReportsById, (_state: RootState, vehicleId: string) => vehicleId],
  (reportsById, vehicleId) =>
    Object.values(reportsById).filter(
      report => report.vehicleId === vehicleId && report.isResolved,
    ),
);
