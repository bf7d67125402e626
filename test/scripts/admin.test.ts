import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {Firestore} from 'firebase-admin/firestore';
import {EMULATOR_PROJECT_ID} from '../../dev/emulators/emulatorPorts';
import {runAdminCommand} from '../../scripts/admin/adminCommands';
import {
  admin,
  BRANCH_ID,
  closeConnections,
  createAccount,
  OTHER_BRANCH_ID,
} from '../functions/support/functionsProject';

let account;

function buildArguments(command, options) {
  const flags = Object.entries({project: EMULATOR_PROJECT_ID, ...options}).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return [command, ...flags];
}

function runCommand(command, options = {}, services = admin) {
  return runAdminCommand(buildArguments(command, options), () => services);
}

function buildGrantOptions(overrides = {}) {
  return {
    email: account.email,
    name: 'Zoë Díaz',
    role: 'technician',
    branches: BRANCH_ID,
    ...overrides,
  };
}

async function fetchClaims() {
  return (await admin.auth.getUser(account.uid)).customClaims;
}

async function fetchProfile() {
  return (await admin.firestore.doc(`users/${account.uid}`).get()).data();
}

beforeAll(async () => {
  await admin.firestore.doc(`branches/${BRANCH_ID}`).set({name: 'North'});
  await admin.firestore.doc(`branches/${OTHER_BRANCH_ID}`).set({name: 'South'});
});
beforeEach(async () => {
  account = await createAccount();
});
afterAll(closeConnections);

describe('admin grant', () => {
  it('sets the claims and mirrors them when run as a script', async () => {
    const expectedClaims = {
      role: 'technician',
      branchIds: [BRANCH_ID],
      defaultBranchId: BRANCH_ID,
    };
    const args = [
      '--import=tsx',
      'scripts/admin.ts',
      ...buildArguments('grant', buildGrantOptions()),
    ];

    // `env` carries the emulator addresses that connectAdmin set in this sandbox.
    await promisify(execFile)(process.execPath, args, {env: process.env});

    expect(await fetchClaims()).toEqual(expectedClaims);
    expect(await fetchProfile()).toEqual({
      ...expectedClaims,
      email: account.email,
      displayName: 'Zoë Díaz',
    });
  });

  it('ignores case and surrounding spaces', async () => {
    await runCommand(
      'grant',
      buildGrantOptions({
        email: ` ${account.email.toUpperCase()} `,
        role: 'Supervisor',
        branches: `${BRANCH_ID}, ${OTHER_BRANCH_ID}`,
        'default-branch': OTHER_BRANCH_ID,
      }),
    );

    expect(await fetchProfile()).toMatchObject({
      email: account.email,
      role: 'supervisor',
      branchIds: [BRANCH_ID, OTHER_BRANCH_ID],
      defaultBranchId: OTHER_BRANCH_ID,
    });
  });

  it('replaces an earlier grant', async () => {
    await runCommand('grant', buildGrantOptions({role: 'supervisor'}));

    await runCommand('grant', buildGrantOptions({branches: OTHER_BRANCH_ID}));

    expect(await fetchClaims()).toEqual({
      role: 'technician',
      branchIds: [OTHER_BRANCH_ID],
      defaultBranchId: OTHER_BRANCH_ID,
    });
  });

  it.each([
    [{role: 'admin'}, '"role" must be one of'],
    [{branches: 'missing'}, 'Branch missing does not exist'],
    [
      {'default-branch': 'missing'},
      'must be one of branchIds, received missing',
    ],
    [
      {email: 'missing@operator.example'},
      'account has email missing@operator.example',
    ],
    [{name: ''}, '--name is required'],
    [{project: ''}, '--project is required'],
  ])('rejects %j and sets no claims', async (overrides, expectedMessage) => {
    await expect(
      runCommand('grant', buildGrantOptions(overrides)),
    ).rejects.toThrow(expectedMessage);

    expect(await fetchClaims()).toBeUndefined();
  });
});

describe('admin revoke', () => {
  it("removes the operator claims and the mirror, and keeps another app's claims", async () => {
    await admin.auth.setCustomUserClaims(account.uid, {plan: 'commuter'});
    await runCommand('grant', buildGrantOptions());

    await runCommand('revoke', {email: account.email});

    expect(await fetchClaims()).toEqual({plan: 'commuter'});
    expect(await fetchProfile()).toBeUndefined();
  });
});

describe('admin load-states', () => {
  let firestore;

  // `stateDefs` is global to a project, so each test has its own project.
  beforeEach(() => {
    firestore = new Firestore({projectId: `demo-${randomUUID().slice(0, 8)}`});
  });
  afterEach(() => firestore.terminate());

  it('writes 24 states, of which 3 count as available', async () => {
    await runCommand('load-states', {}, {firestore});

    const {docs} = await firestore.collection('stateDefs').get();
    const availableStates = docs.filter(state =>
      state.get('countsAsAvailable'),
    );
    expect(docs).toHaveLength(24);
    expect(availableStates.map(({id}) => id)).toEqual([
      'available',
      'in_rental',
      'low_battery_ok',
    ]);
  });

  it("adds missing fields and keeps the operator's countsAsAvailable", async () => {
    const reference = firestore.doc('stateDefs/in_rental');
    await reference.set({countsAsAvailable: false});

    await runCommand('load-states', {}, {firestore});

    expect((await reference.get()).data()).toEqual({
      category: 'functional',
      label: 'In rental',
      countsAsAvailable: false,
    });
  });
});

describe('the admin command line', () => {
  it.each([
    [['promote'], 'Unknown command "promote"'],
    [['grant', '--name', 'Ana', 'Ruiz'], 'Unexpected argument "Ruiz"'],
  ])('rejects %j', async (args, expectedMessage) => {
    await expect(runAdminCommand(args, () => admin)).rejects.toThrow(
      expectedMessage,
    );
  });
});
