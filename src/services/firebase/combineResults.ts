import type {ApiResult} from './api.types';

/** Returns every value, or the first failure. */
export function combineResults<Value>(
  results: ApiResult<Value>[],
): ApiResult<Value[]> {
  const values: Value[] = [];
  for (const result of results) {
    if (result.status === 'failed') {
      return result;
    }
    values.push(result.value);
  }
  return {status: 'ok', value: values};
}
