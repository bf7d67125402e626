import {MAX_NOTE_LENGTH} from '../../src/domain/limits';
import {BASE_TIME_MS} from '../support/builders';
import {
  closeConnections,
  createSignedInClient,
  expectErrorCode,
  OTHER_BRANCH_ID,
} from './support/functionsProject';
import {APPROVAL, buildReviewCommand} from './support/requests';
import {
  fetchReport,
  fetchTask,
  storeReport,
  storeVehicle,
} from './support/storedDocuments';

const REJECTION = {type: 'reject', reason: 'Dirt, not damage'};
const APPROVAL_WITHOUT_REPAIR = {...APPROVAL, createsRepairTask: false};
let supervisor;

async function reviewReport(report, decision, reviewer = supervisor) {
  const command = buildReviewCommand(reviewer, report, decision);
  return {
    command,
    outcome: await reviewer.callFunction('reviewDamageReport', command),
  };
}

beforeAll(async () => {
  supervisor = await createSignedInClient('supervisor');
});
afterAll(closeConnections);

describe('reviewDamageReport', () => {
  it("records an approval with the reviewer and the server's time", async () => {
    const report = await storeReport();
    const requestedAt = Date.now();

    const {command} = await reviewReport(report, APPROVAL);

    const reviewedReport = await fetchReport(report.id);
    expect(reviewedReport).toMatchObject({
      status: 'approved',
      severity: 'moderate',
      reviewerId: supervisor.id,
      repairTaskId: command.id,
      isResolved: false,
    });
    expect(reviewedReport.reviewedAt).toBeGreaterThanOrEqual(requestedAt);
  });

  it.each([
    ['minor', 'normal'],
    ['moderate', 'normal'],
    ['severe', 'high'],
    ['critical', 'high'],
  ])(
    "creates for %s damage a %s-priority repair task in the vehicle's current depot",
    async (severity, priority) => {
      const vehicleId = await storeVehicle({depotId: 'depot-2'});
      const report = await storeReport({vehicleId, depotId: 'depot-1'});

      const {command} = await reviewReport(report, {...APPROVAL, severity});

      expect(await fetchTask(command.id)).toMatchObject({
        category: 'repair',
        status: 'open',
        priority,
        vehicleId,
        depotId: 'depot-2',
        damageReportId: report.id,
        createdBy: supervisor.id,
      });
    },
  );

  it('creates no task when createsRepairTask is false', async () => {
    const {command, outcome} = await reviewReport(
      await storeReport(),
      APPROVAL_WITHOUT_REPAIR,
    );

    expect(outcome).toEqual({status: 'applied'});
    expect(await fetchTask(command.id)).toBeNull();
  });

  it('resolves a rejected report and stores the reason', async () => {
    const report = await storeReport();

    await reviewReport(report, REJECTION);

    expect(await fetchReport(report.id)).toMatchObject({
      status: 'rejected',
      rejectReason: REJECTION.reason,
      isResolved: true,
    });
  });

  it.each([
    ['an approval without a severity', {...APPROVAL, severity: null}],
    ['a rejection without a reason', {type: 'reject'}],
    ['a blank reason', {...REJECTION, reason: ' \n'}],
    [
      'an oversized reason',
      {...REJECTION, reason: 'x'.repeat(MAX_NOTE_LENGTH + 1)},
    ],
  ])('rejects %s', async (_description, decision) => {
    await expectErrorCode(
      reviewReport(await storeReport(), decision),
      'invalid-argument',
    );
  });

  it('acknowledges a repeated command without writing again', async () => {
    const report = await storeReport();
    const {command} = await reviewReport(report, APPROVAL);
    const expectedReport = await fetchReport(report.id);

    const outcome = await supervisor.callFunction(
      'reviewDamageReport',
      command,
    );

    expect(outcome).toEqual({status: 'applied'});
    expect(await fetchReport(report.id)).toEqual(expectedReport);
  });

  it('applies one of two simultaneous reviews and refuses the other', async () => {
    const colleague = await createSignedInClient('supervisor');
    const report = await storeReport();

    const reviews = await Promise.all([
      reviewReport(report, APPROVAL),
      reviewReport(report, REJECTION, colleague),
    ]);

    const {reviewId} = await fetchReport(report.id);
    expect(
      reviews.find(({command}) => command.id === reviewId).outcome,
    ).toEqual({status: 'applied'});
    expect(
      reviews.find(({command}) => command.id !== reviewId).outcome,
    ).toEqual({status: 'refused', reason: 'alreadyReviewed'});
  });

  it('refuses a missing report', async () => {
    const {outcome} = await reviewReport(
      {...(await storeReport()), id: 'missing'},
      APPROVAL,
    );

    expect(outcome).toEqual({status: 'refused', reason: 'notFound'});
  });

  it.each([
    [APPROVAL, {status: 'refused', reason: 'notFound'}],
    [APPROVAL_WITHOUT_REPAIR, {status: 'applied'}],
  ])(
    'answers %j for a vehicle that left the branch with %j',
    async (decision, expectedOutcome) => {
      const vehicleId = await storeVehicle({branchId: OTHER_BRANCH_ID});

      const {outcome} = await reviewReport(
        await storeReport({vehicleId}),
        decision,
      );

      expect(outcome).toEqual(expectedOutcome);
    },
  );

  it.each([
    [
      false,
      {repairTaskId: 'task-1', repairedAt: BASE_TIME_MS, isResolved: true},
    ],
    [true, {repairedAt: null, isResolved: false}],
  ])(
    'with createsRepairTask %p, gives an already repaired report %j',
    async (createsRepairTask, expectedFields) => {
      const report = await storeReport({
        repairTaskId: 'task-1',
        repairedAt: BASE_TIME_MS,
      });

      await reviewReport(report, {...APPROVAL, createsRepairTask});

      expect(await fetchReport(report.id)).toMatchObject(expectedFields);
    },
  );
});
