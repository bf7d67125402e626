import {
  FirebaseAuthError,
  type Auth,
  type UserRecord,
} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import Joi from 'joi';
import {ROLES, type Operator, type Role} from '../../src/domain/organization';

export interface AdminServices {
  auth: Auth;
  firestore: Firestore;
}

export interface OperatorGrant {
  email: string;
  displayName: string;
  role: Role;
  branchIds: string[];
  /** Defaults to the first of `branchIds`. */
  defaultBranchId?: string;
}

const grantSchema = Joi.object<Required<OperatorGrant>>({
  email: Joi.string().trim().lowercase().required(),
  displayName: Joi.string().trim().required(),
  role: Joi.string()
    .trim()
    .lowercase()
    .valid(...ROLES)
    .required(),
  branchIds: Joi.array().items(Joi.string().trim()).min(1).unique().required(),
  defaultBranchId: Joi.string()
    .trim()
    .valid(Joi.in('branchIds'))
    .default(Joi.ref('branchIds.0'))
    .messages({
      'any.only': '{#label} must be one of branchIds, received {#value}',
    }),
});

/** Normalizes `input`, or throws an error that names its invalid field. */
export function parseOperatorGrant(input: unknown): Required<OperatorGrant> {
  const {error, value} = grantSchema.validate(input);
  if (error) {
    throw error;
  }
  return value;
}

async function fetchAccount(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email.trim().toLowerCase());
  } catch (error) {
    if (
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found'
    ) {
      throw new Error(`No Firebase Authentication account has email ${email}`);
    }
    throw error;
  }
}

/**
 * Replaces the role and branches of an existing account. The claims are set
 * first, because the app refreshes its token when its `users` document changes.
 */
export async function grantOperatorAccess(
  {auth, firestore}: AdminServices,
  grant: OperatorGrant,
): Promise<Operator> {
  const {email, displayName, ...claims} = parseOperatorGrant(grant);
  const {uid, customClaims} = await fetchAccount(auth, email);
  const profile = {email, displayName, ...claims};
  await auth.updateUser(uid, {displayName});
  await auth.setCustomUserClaims(uid, {...customClaims, ...claims});
  await firestore.collection('users').doc(uid).set(profile);
  return {id: uid, ...profile};
}

/**
 * Removes the role and branches. The refresh tokens are revoked too, so that a
 * later grant does not restore the session on a lost phone.
 */
export async function revokeOperatorAccess(
  {auth, firestore}: AdminServices,
  email: string,
): Promise<void> {
  const {uid, customClaims} = await fetchAccount(auth, email);
  const otherClaims = {...customClaims};
  delete otherClaims.role;
  delete otherClaims.branchIds;
  delete otherClaims.defaultBranchId;
  await auth.setCustomUserClaims(uid, otherClaims);
  await auth.revokeRefreshTokens(uid);
  await firestore.collection('users').doc(uid).delete();
}
