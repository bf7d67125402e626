import type {Role} from '../src/domain/organization';

export type TestUserKey =
  'technician' | 'colleague' | 'supervisor' | 'consumer';

export interface TestUser {
  key: TestUserKey;
  email: string;
  password: string;
  displayName: string;
  /** Null for an account without operator claims. */
  role: Role | null;
}

const password = 'fleetwright';

export const TEST_USERS: readonly TestUser[] = [
  {
    key: 'technician',
    email: 'maya@example.com',
    password,
    displayName: 'Maya Okafor',
    role: 'technician',
  },
  {
    key: 'colleague',
    email: 'luis@example.com',
    password,
    displayName: 'Luis Herrera',
    role: 'technician',
  },
  {
    key: 'supervisor',
    email: 'dana@example.com',
    password,
    displayName: 'Dana Kowalski',
    role: 'supervisor',
  },
  {
    key: 'consumer',
    email: 'sam@example.com',
    password,
    displayName: 'Sam Whitfield',
    role: null,
  },
];
