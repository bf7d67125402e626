import {randomUUID} from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore/lite';
import {
  prepareDamageReport,
  prepareLockEvent,
  prepareStateChange,
  prepareTaskCreate,
  prepareTaskUpdate,
} from './support/clientWrites';
import {
  BRANCH_ID,
  CALLERS,
  isRequestAllowed,
  isWriteAllowed,
  MEMBERS,
  setUpRulesProject,
  storeDocument,
} from './support/rulesProject';

const OPERATORS = ['otherBranch', ...MEMBERS];
const NOBODY = [];

/** Collection ID, then the callers who may get, list, create and update. */
const ACCESS_TABLE = [
  ['branches', MEMBERS, NOBODY, NOBODY, NOBODY],
  ['damageReports', MEMBERS, MEMBERS, MEMBERS, NOBODY],
  ['depots', MEMBERS, MEMBERS, NOBODY, NOBODY],
  ['lockEvents', MEMBERS, MEMBERS, MEMBERS, NOBODY],
  ['photoManifests', NOBODY, NOBODY, NOBODY, NOBODY],
  ['photos', MEMBERS, MEMBERS, NOBODY, NOBODY],
  ['rentals', MEMBERS, MEMBERS, NOBODY, NOBODY],
  ['stateChanges', MEMBERS, MEMBERS, MEMBERS, NOBODY],
  ['stateDefs', OPERATORS, OPERATORS, NOBODY, NOBODY],
  ['tasks', MEMBERS, MEMBERS, MEMBERS, ['owner']],
  ['users', MEMBERS, MEMBERS, NOBODY, NOBODY],
  ['vehicleRemovals', MEMBERS, MEMBERS, NOBODY, NOBODY],
  ['vehicles', MEMBERS, MEMBERS, NOBODY, MEMBERS],
  ['undeclared', NOBODY, NOBODY, NOBODY, NOBODY],
];

const BRANCH_FIELDS = {branchId: BRANCH_ID, branchIds: [BRANCH_ID]};

/** Returns a batch by `userId` whose first write creates a document. */
async function prepareCreate(collectionId, userId) {
  switch (collectionId) {
    case 'damageReports':
      return [await prepareDamageReport(userId)];
    case 'lockEvents':
      return [await prepareLockEvent(userId)];
    case 'stateChanges':
      return Object.values(await prepareStateChange(userId));
    case 'tasks':
      return [await prepareTaskCreate(userId)];
    default:
      return [{path: `${collectionId}/${randomUUID()}`, fields: BRANCH_FIELDS}];
  }
}

async function storeOwnedDocument(collectionId) {
  const [write] = await prepareCreate(collectionId, 'owner');
  const path =
    collectionId === 'branches' ? `branches/${BRANCH_ID}` : write.path;
  await storeDocument(path, write.fields);
  return path;
}

async function prepareUpdate(collectionId, userId) {
  switch (collectionId) {
    case 'tasks':
      return [await prepareTaskUpdate(userId, {type: 'start'})];
    case 'vehicles':
      return Object.values(await prepareStateChange(userId));
    default:
      return [
        {
          path: await storeOwnedDocument(collectionId),
          fields: {depotId: 'depot-2'},
          isUpdate: true,
        },
      ];
  }
}

async function findAllowedCallers(isAllowed) {
  const results = await Promise.all(CALLERS.map(isAllowed));
  return CALLERS.filter((_caller, index) => results[index]);
}

function findAllowedSenders(sendRequest) {
  return findAllowedCallers(caller => isRequestAllowed(caller, sendRequest));
}

setUpRulesProject();

describe.each(ACCESS_TABLE)(
  '%s',
  (collectionId, getters, listers, creators, updaters) => {
    it(`allows get to [${getters}]`, async () => {
      const path = await storeOwnedDocument(collectionId);

      const callers = await findAllowedSenders(firestore =>
        getDoc(doc(firestore, path)),
      );

      expect(callers).toEqual(getters);
    });

    it(`allows a branch query to [${listers}]`, async () => {
      const branchFilter =
        collectionId === 'users'
          ? where('branchIds', 'array-contains', BRANCH_ID)
          : where('branchId', '==', BRANCH_ID);

      const callers = await findAllowedSenders(firestore =>
        getDocs(query(collection(firestore, collectionId), branchFilter)),
      );

      expect(callers).toEqual(listers);
    });

    it.each([
      ['create', creators, prepareCreate],
      ['update', updaters, prepareUpdate],
    ])(
      'allows %s to %j',
      async (_operation, expectedCallers, prepareWrites) => {
        const callers = await findAllowedCallers(async caller =>
          isWriteAllowed(
            caller,
            ...(await prepareWrites(collectionId, caller)),
          ),
        );

        expect(callers).toEqual(expectedCallers);
      },
    );

    it('denies delete to every caller', async () => {
      const path = await storeOwnedDocument(collectionId);

      const callers = await findAllowedSenders(firestore =>
        deleteDoc(doc(firestore, path)),
      );

      expect(callers).toEqual(NOBODY);
    });
  },
);

describe('a query without a branch filter', () => {
  it.each(
    ACCESS_TABLE.map(([collectionId]) => collectionId).filter(
      id => id !== 'stateDefs',
    ),
  )('is denied on %s', async collectionId => {
    const callers = await findAllowedSenders(firestore =>
      getDocs(collection(firestore, collectionId)),
    );

    expect(callers).toEqual(NOBODY);
  });
});

describe('a missing document', () => {
  it.each(['damageReports', 'lockEvents', 'stateChanges', 'tasks', 'vehicles'])(
    'of %s is readable by operators only',
    async collectionId => {
      const callers = await findAllowedSenders(firestore =>
        getDoc(doc(firestore, collectionId, 'missing')),
      );

      expect(callers).toEqual(OPERATORS);
    },
  );
});

describe("a user's own document", () => {
  it('stays readable after the claims and the document are removed', async () => {
    const callers = await findAllowedSenders(firestore =>
      getDoc(doc(firestore, 'users/consumer')),
    );

    expect(callers).toEqual(['consumer']);
  });

  it('cannot be given a role by that user', async () => {
    await storeDocument('users/technician', {
      role: 'technician',
      branchIds: [BRANCH_ID],
    });

    const callers = await findAllowedCallers(caller =>
      isWriteAllowed(caller, {
        path: `users/${caller}`,
        fields: {role: 'supervisor', branchIds: [BRANCH_ID]},
      }),
    );

    expect(callers).toEqual(NOBODY);
  });
});
