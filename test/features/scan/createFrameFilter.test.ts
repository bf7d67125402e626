import {
  createFrameFilter,
  RESCAN_DELAY_MS,
} from '../../../src/features/scan/createFrameFilter';

describe('createFrameFilter', () => {
  it('reports a code once however long it stays in view', () => {
    const isNewScan = createFrameFilter();

    const results = [0, 1000, 2000, 3000].map(timeMs => isNewScan('A', timeMs));

    expect(results).toEqual([true, false, false, false]);
  });

  it('reports each of two alternating codes once', () => {
    const isNewScan = createFrameFilter();

    const results = ['A', 'B', 'A', 'B'].map(text => isNewScan(text, 0));

    expect(results).toEqual([true, true, false, false]);
  });

  it('reports a code again after it was out of view', () => {
    const isNewScan = createFrameFilter();
    isNewScan('A', 0);

    expect(isNewScan('A', RESCAN_DELAY_MS)).toBe(true);
  });
});
