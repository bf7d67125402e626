import {
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  panBy,
  zoomTo,
} from '../../../src/features/photos/zoomTransform';

const VIEWPORT = {width: 400, height: 800};
const CENTER = {x: 200, y: 400};

describe('zoomTo', () => {
  it('keeps the focal point stationary', () => {
    expect(zoomTo(IDENTITY_TRANSFORM, 2, {x: 300, y: 200}, VIEWPORT)).toEqual({
      x: -100,
      y: 200,
      scale: 2,
    });
  });

  it('stops at the maximum scale', () => {
    expect(zoomTo(IDENTITY_TRANSFORM, 99, CENTER, VIEWPORT).scale).toBe(
      MAX_SCALE,
    );
  });

  it('centres the photo when zoomed out fully', () => {
    expect(zoomTo({x: 150, y: 90, scale: 3}, 0.4, CENTER, VIEWPORT)).toEqual(
      IDENTITY_TRANSFORM,
    );
  });
});

describe('panBy', () => {
  it('stops at the edge of the scaled frame', () => {
    expect(panBy({x: 0, y: 0, scale: 2}, {x: 999, y: -50}, VIEWPORT)).toEqual({
      x: 200,
      y: -50,
      scale: 2,
    });
  });
});
