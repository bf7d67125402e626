import {TEST_USERS, type TestUser, type TestUserKey} from '../testUsers';

export const MAIN_BRANCH_ID = 'branch-north';
export const SECOND_BRANCH_ID = 'branch-south';

/** The Authentication UID of a test user is its key. */
export type OperatorId = TestUserKey | 'priya' | 'tomasz' | 'andre' | 'grace';

export interface SeedAccount extends Pick<
  TestUser,
  'email' | 'displayName' | 'role'
> {
  uid: OperatorId;
  /** An account without a password appears in lists but cannot sign in. */
  password?: string;
  branchIds: string[];
}

function buildTechnician(
  uid: OperatorId,
  displayName: string,
  branchId: string,
): SeedAccount {
  const email = `${uid}@example.com`;
  return {uid, email, displayName, role: 'technician', branchIds: [branchId]};
}

export const SEED_ACCOUNTS: SeedAccount[] = [
  ...TEST_USERS.map(({key, ...user}) => ({
    ...user,
    uid: key,
    branchIds:
      user.role === 'supervisor'
        ? [MAIN_BRANCH_ID, SECOND_BRANCH_ID]
        : [MAIN_BRANCH_ID],
  })),
  buildTechnician('priya', 'Priya Raman', MAIN_BRANCH_ID),
  buildTechnician('tomasz', 'Tomasz Zieliński', MAIN_BRANCH_ID),
  buildTechnician('andre', 'André Baptiste', SECOND_BRANCH_ID),
  buildTechnician('grace', 'Grace Lindqvist', SECOND_BRANCH_ID),
];

export function getTechnicianIds(branchId: string): OperatorId[] {
  return SEED_ACCOUNTS.filter(
    ({role, branchIds}) =>
      role === 'technician' && branchIds.includes(branchId),
  ).map(({uid}) => uid);
}
