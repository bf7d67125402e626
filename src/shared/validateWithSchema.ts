import type {ObjectSchema} from 'joi';

/**
 * Adapts `schema` to Formik's `validate`. Each invalid field maps to the type
 * of its first Joi error, such as `string.empty`, which the form translates.
 */
export function validateWithSchema<Values extends object>(
  schema: ObjectSchema,
  values: Values,
): Record<string, string> {
  const {error} = schema.validate(values, {
    abortEarly: false,
    allowUnknown: true,
  });
  const errorTypeByField: Record<string, string> = {};
  for (const {path, type} of error?.details ?? []) {
    errorTypeByField[String(path[0])] ??= type;
  }
  return errorTypeByField;
}
