export type ApiFailureReason =
  /** Network error, timeout or server error. A write may have been applied. */
  'unavailable' | 'unauthenticated' | 'denied' | 'notFound' | 'invalid';

/** Backend calls run under a timeout and resolve; they never reject. */
export type ApiResult<Value> =
  {status: 'ok'; value: Value} | {status: 'failed'; reason: ApiFailureReason};

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. May be called again after a failure. */
  fetchNextPage: (() => Promise<ApiResult<Page<Item>>>) | null;
}

export interface Observer<Value> {
  /**
   * Receives only results that the server confirmed, never cached ones. In a
   * list, an unchanged document keeps its object identity.
   */
  onData(value: Value): void;
  /** The listener lost its connection (`unavailable`) or was terminated. */
  onFailure(reason: ApiFailureReason): void;
}
