import {selectIsDirectoryLoaded} from '../../src/store/directory/directory.selectors';
import {switchBranch} from '../../src/store/directory/directory.thunks';
import {selectSessionStatus} from '../../src/store/session/session.slice';
import {signIn, signOut} from '../../src/store/session/session.thunks';
import type {AppStore, RootState} from '../../src/store/store.types';
import {TEST_USERS, type TestUserKey} from '../testUsers';

const STATE_TIMEOUT_MS = 60_000;

function waitForState(
  store: AppStore,
  description: string,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(checkState);
    const timerId = setTimeout(() => {
      unsubscribe();
      reject(
        new Error(
          `Timeout of ${STATE_TIMEOUT_MS} ms waiting for ${description}`,
        ),
      );
    }, STATE_TIMEOUT_MS);

    function checkState() {
      if (predicate(store.getState())) {
        clearTimeout(timerId);
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}

export async function signInTestUser(
  store: AppStore,
  userKey: TestUserKey,
  branchId?: string,
): Promise<void> {
  const user = TEST_USERS.find(({key}) => key === userKey);
  if (!user) {
    const userKeys = TEST_USERS.map(({key}) => key).join(', ');
    throw new Error(
      `userKey must be one of ${userKeys}, received "${userKey}"`,
    );
  }
  await waitForState(
    store,
    'the stored session',
    state => selectSessionStatus(state) !== 'restoring',
  );
  await store.dispatch(signOut());
  const result = await store.dispatch(signIn(user.email, user.password));
  if (result.status === 'failed') {
    throw new Error(`Sign-in as ${user.email} failed: ${result.reason}`);
  }
  await waitForState(store, 'the branches', selectIsDirectoryLoaded);
  await store.dispatch(
    switchBranch(branchId ?? result.operator.defaultBranchId),
  );
}
