import {useMemo, useState} from 'react';
import type {Page} from '../services/firebase/api.types';
import {useRequest, type BackendRequest} from './useRequest';

interface PagingState<Item> {
  firstPageRequest: BackendRequest<Page<Item>>;
  lastPageRequest: BackendRequest<Page<Item>>;
  earlierItems: Item[];
}

/** Accumulates pages. `status` and `retry` refer to the last page requested. */
export function usePagedRequest<Item>(
  firstPageRequest: BackendRequest<Page<Item>>,
) {
  const [storedPaging, setPaging] = useState<PagingState<Item> | null>(null);
  const paging =
    storedPaging?.firstPageRequest === firstPageRequest ? storedPaging : null;
  const state = useRequest(paging?.lastPageRequest ?? firstPageRequest);
  const page = state.status === 'ok' ? state.value : null;
  const items = useMemo(
    () => [...(paging?.earlierItems ?? []), ...(page?.items ?? [])],
    [page, paging],
  );

  function loadNextPage() {
    if (page?.fetchNextPage) {
      setPaging({
        firstPageRequest,
        lastPageRequest: page.fetchNextPage,
        earlierItems: items,
      });
    }
  }

  return {
    items,
    status: state.status,
    hasNextPage: Boolean(page?.fetchNextPage),
    loadNextPage,
    retry: state.retry,
  };
}
