import type {ApiResult, Page} from './api.types';
import {combineResults} from './combineResults';

async function refillPage<Item>(
  page: Page<Item>,
): Promise<ApiResult<Page<Item>>> {
  if (page.items.length > 0 || !page.fetchNextPage) {
    return {status: 'ok', value: page};
  }
  const result = await page.fetchNextPage();
  return result.status === 'ok' ? refillPage(result.value) : result;
}

/**
 * Merges paged `sources`, each in descending order of `at`. An item is withheld
 * until no unread page of another source can contain a newer one.
 */
export async function mergePages<Item extends {at: number}>(
  sources: Page<Item>[],
): Promise<ApiResult<Page<Item>>> {
  const result = combineResults(await Promise.all(sources.map(refillPage)));
  if (result.status === 'failed') {
    return result;
  }
  const pages = result.value;
  const incompletePages = pages.filter(page => page.fetchNextPage);
  const cutoffMs = Math.max(
    ...incompletePages.map(page => page.items.at(-1)?.at ?? 0),
  );
  const remainingPages = pages.map(page => ({
    ...page,
    items: page.items.filter(item => item.at < cutoffMs),
  }));
  return {
    status: 'ok',
    value: {
      items: pages
        .flatMap(page => page.items.filter(item => item.at >= cutoffMs))
        .sort((first, second) => second.at - first.at),
      fetchNextPage:
        incompletePages.length > 0 ? () => mergePages(remainingPages) : null,
    },
  };
}
