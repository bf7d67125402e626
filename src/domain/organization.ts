import type {GeofencePolygon} from './geo';

export const ROLES = ['technician', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

/** The custom claims of an operator account. Only the server writes them. */
export interface OperatorClaims {
  role: Role;
  branchIds: string[];
  defaultBranchId: string;
}

export interface Operator extends OperatorClaims {
  id: string;
  email: string;
  displayName: string;
}

export interface Branch {
  id: string;
  name: string;
}

export interface Depot {
  id: string;
  branchId: string;
  name: string;
  geofence: GeofencePolygon[];
}

/** Rules can only authorize a depot query that also filters on `branchId`. */
export interface DepotScope {
  branchId: string;
  depotId: string;
}

export function haveEqualClaims(
  first: OperatorClaims,
  second: OperatorClaims,
): boolean {
  return (
    first.role === second.role &&
    first.defaultBranchId === second.defaultBranchId &&
    first.branchIds.join() === second.branchIds.join()
  );
}
