import {HttpsError, type CallableRequest} from 'firebase-functions/https';
import type {Command} from '../../../src/domain/command';
import {parseOperatorClaims} from '../../../src/domain/documents/organizationDocuments';
import type {OperatorClaims} from '../../../src/domain/organization';
import {SECOND_MS} from '../../../src/domain/time';

export interface Caller extends OperatorClaims {
  id: string;
  signedInAt: number;
}

export function authenticateOperator(auth: CallableRequest['auth']): Caller {
  if (!auth) {
    throw new HttpsError(
      'unauthenticated',
      'The request has no valid ID token',
    );
  }
  const claims = parseOperatorClaims(auth.token);
  if (!claims) {
    throw new HttpsError(
      'permission-denied',
      `User ${auth.uid} has no operator claims`,
    );
  }
  return {
    ...claims,
    id: auth.uid,
    signedInAt: auth.token.auth_time * SECOND_MS,
  };
}

export function assertBranchMember(caller: Caller, branchId: string): void {
  if (!caller.branchIds.includes(branchId)) {
    throw new HttpsError(
      'permission-denied',
      `User ${caller.id} is not a member of branch ${branchId}`,
    );
  }
}

/** Throws unless `caller` supervises the command's branch and is its author. */
export function assertSupervisorCommand(
  caller: Caller,
  command: Command,
): void {
  assertBranchMember(caller, command.target.branchId);
  if (caller.role !== 'supervisor') {
    throw new HttpsError(
      'permission-denied',
      `role must be supervisor, received ${caller.role}`,
    );
  }
  if (command.userId !== caller.id) {
    throw new HttpsError(
      'permission-denied',
      `userId must be ${caller.id}, received ${command.userId}`,
    );
  }
}
