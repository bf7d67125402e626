import Joi, {type SchemaMap} from 'joi';
import type {Command} from '../../../src/domain/command';

const MAX_ID_LENGTH = 128;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

/** Excludes path separators and the IDs that Firestore reserves. */
export const idSchema = Joi.string()
  .max(MAX_ID_LENGTH)
  .pattern(/^(?!\.\.?$|__.*__$)[^/\\]+$/, 'document ID');

export const timeSchema = Joi.number().min(0).max(MAX_TIMESTAMP_MS);

export const depotRequestSchema = Joi.object({depotId: idSchema});

export function buildCommandSchema(kind: Command['kind'], payload: SchemaMap) {
  return Joi.object({
    id: idSchema,
    kind: Joi.valid(kind),
    userId: idSchema,
    target: {
      branchId: idSchema,
      depotId: idSchema,
      vehicleId: idSchema,
      vehicleCode: Joi.string().allow(''),
    },
    payload,
    createdAt: timeSchema,
  });
}
