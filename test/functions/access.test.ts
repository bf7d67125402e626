import {
  closeConnections,
  createSignedInClient,
  createSignedOutClient,
  expectErrorCode,
  OTHER_BRANCH_ID,
} from './support/functionsProject';
import {
  APPROVAL,
  buildReviewCommand,
  buildTaskCommand,
  prepareUpload,
} from './support/requests';
import {storeDepot, storeReport, storeTask} from './support/storedDocuments';

const MEMBERS = ['technician', 'owner', 'supervisor'];
const OPERATORS = ['otherBranch', ...MEMBERS];
const CALLERS = ['signedOut', 'consumer', ...OPERATORS];
const clients = {};

async function prepareDepotRequest() {
  return {depotId: await storeDepot()};
}

async function prepareCancellation(user) {
  const task = await storeTask({assigneeId: clients.owner.id});
  return buildTaskCommand(user, task, {type: 'cancel'});
}

async function prepareApproval(user) {
  const report = await storeReport({reporterId: clients.owner.id});
  return buildReviewCommand(user, report, APPROVAL);
}

beforeAll(async () => {
  clients.signedOut = createSignedOutClient();
  clients.consumer = await createSignedInClient();
  clients.otherBranch = await createSignedInClient(
    'supervisor',
    OTHER_BRANCH_ID,
  );
  clients.technician = await createSignedInClient('technician');
  clients.owner = await createSignedInClient('technician');
  clients.supervisor = await createSignedInClient('supervisor');
});
afterAll(closeConnections);

describe.each([
  ['getServerTime', OPERATORS, () => null],
  ['getDepotKpis', MEMBERS, prepareDepotRequest],
  ['issueBleKeys', MEMBERS, prepareDepotRequest],
  ['superviseTask', ['supervisor'], prepareCancellation],
  ['reviewDamageReport', ['supervisor'], prepareApproval],
  ['uploadPhoto', MEMBERS, () => prepareUpload()],
  ['getPhotoUrls', OPERATORS, () => ({photoIds: []})],
])('%s', (name, allowedCallers, prepareRequest) => {
  async function callAs(caller) {
    return clients[caller].callFunction(
      name,
      await prepareRequest(clients[caller]),
    );
  }

  it.each(allowedCallers)('allows %s', async caller => {
    await expect(callAs(caller)).resolves.not.toMatchObject({
      status: 'refused',
    });
  });

  it.each(CALLERS.filter(caller => !allowedCallers.includes(caller)))(
    'denies %s',
    async caller => {
      await expectErrorCode(
        callAs(caller),
        caller === 'signedOut' ? 'unauthenticated' : 'permission-denied',
      );
    },
  );

  it.each([
    ['an extra field', request => ({...request, role: 'supervisor'})],
    ['the wrong type', () => 'text'],
  ])('rejects a request with %s', async (_description, modifyRequest) => {
    const request = modifyRequest(await prepareRequest(clients.supervisor));

    await expectErrorCode(
      clients.supervisor.callFunction(name, request),
      'invalid-argument',
    );
  });
});

describe.each([
  ['superviseTask', prepareCancellation],
  ['reviewDamageReport', prepareApproval],
])('%s', (name, prepareCommand) => {
  it('denies a command with a forged userId', async () => {
    const command = await prepareCommand(clients.technician);

    await expectErrorCode(
      clients.supervisor.callFunction(name, command),
      'permission-denied',
    );
  });

  it("denies a command whose target names the caller's branch instead of the document's", async () => {
    const command = await prepareCommand(clients.otherBranch);
    command.target.branchId = OTHER_BRANCH_ID;

    await expectErrorCode(
      clients.otherBranch.callFunction(name, command),
      'permission-denied',
    );
  });
});

describe.each(['getDepotKpis', 'issueBleKeys'])('%s', name => {
  it.each([
    ['missing', 'not-found'],
    ['depots/nested/path', 'invalid-argument'],
    ['__reserved__', 'invalid-argument'],
    [7, 'invalid-argument'],
  ])('rejects depotId %p with %s', async (depotId, expectedCode) => {
    await expectErrorCode(
      clients.technician.callFunction(name, {depotId}),
      expectedCode,
    );
  });
});
