import {parseGeofence} from '../geofence';
import {
  ROLES,
  type Branch,
  type Depot,
  type Operator,
  type OperatorClaims,
} from '../organization';
import {readEnum, readList, readString, type DocumentFields} from './fields';

/** Returns null for an account without a role or without a branch. */
export function parseOperatorClaims(
  claims: DocumentFields,
): OperatorClaims | null {
  const role = readEnum(claims.role, ROLES);
  const branchIds = readList(claims.branchIds, readString);
  const defaultBranchId =
    readEnum(claims.defaultBranchId, branchIds) ?? branchIds[0];
  return role && defaultBranchId ? {role, branchIds, defaultBranchId} : null;
}

export function parseOperator(
  id: string,
  fields: DocumentFields,
): Operator | null {
  const claims = parseOperatorClaims(fields);
  const email = readString(fields.email) ?? '';
  const displayName = readString(fields.displayName) ?? email;
  return claims && {...claims, id, email, displayName};
}

export function parseBranch(id: string, fields: DocumentFields): Branch | null {
  const name = readString(fields.name);
  return name ? {id, name} : null;
}

export function parseDepot(id: string, fields: DocumentFields): Depot | null {
  const branchId = readString(fields.branchId);
  const name = readString(fields.name);
  if (!branchId || !name) {
    return null;
  }
  return {
    id,
    branchId,
    name,
    geofence: parseGeofence(readString(fields.geofence) ?? ''),
  };
}
