import fc from 'fast-check';
import {mergePages} from '../../../src/services/firebase/mergePages';

/** Links `itemLists` into consecutive pages. */
function buildPage([items = [], ...laterItemLists]) {
  return {
    items,
    fetchNextPage:
      laterItemLists.length > 0
        ? async () => ({status: 'ok', value: buildPage(laterItemLists)})
        : null,
  };
}

async function readAllItems({value: page}) {
  return page.fetchNextPage
    ? [...page.items, ...(await readAllItems(await page.fetchNextPage()))]
    : page.items;
}

/** Pages in descending order of `at`, with equal times and empty pages. */
const itemListsArbitrary = fc
  .array(fc.array(fc.nat(30), {maxLength: 4}), {maxLength: 5})
  .map(timeLists => {
    const times = timeLists.flat().sort((first, second) => second - first);
    return timeLists.map(({length}) =>
      times.splice(0, length).map(at => ({at})),
    );
  });

describe('mergePages', () => {
  it('returns every item of any sources exactly once, newest first', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(itemListsArbitrary, {maxLength: 6}),
        async sources => {
          const expectedItems = sources
            .flat(2)
            .sort((first, second) => second.at - first.at);

          const items = await readAllItems(
            await mergePages(sources.map(buildPage)),
          );

          expect(items).toEqual(expectedItems);
          expect(new Set(items).size).toBe(expectedItems.length);
        },
      ),
      {seed: 1},
    );
  });

  it('withholds an item while an unread page may hold a newer one', async () => {
    const sources = [buildPage([[{at: 9}], [{at: 7}]]), buildPage([[{at: 5}]])];

    const result = await mergePages(sources);

    expect(result.value.items).toEqual([{at: 9}]);
  });

  it('loses no item when a failed page is requested again', async () => {
    const failure = {status: 'failed', reason: 'unavailable'};
    const fetchNextPage = jest
      .fn()
      .mockResolvedValueOnce(failure)
      .mockResolvedValue({status: 'ok', value: buildPage([[{at: 7}]])});
    const {value: firstPage} = await mergePages([
      {items: [{at: 9}], fetchNextPage},
      buildPage([[{at: 5}]]),
    ]);

    const results = [
      await firstPage.fetchNextPage(),
      await firstPage.fetchNextPage(),
    ];

    expect(results).toMatchObject([
      failure,
      {value: {items: [{at: 7}, {at: 5}]}},
    ]);
  });
});
