type Point = {x: number; y: number};
type Size = {width: number; height: number};

/** `x` and `y` offset the photo's centre from the viewport's centre. */
type ZoomTransform = Point & {scale: number};

export const MAX_SCALE = 6;
export const IDENTITY_TRANSFORM: ZoomTransform = {x: 0, y: 0, scale: 1};

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves by `change`, stopping where the scaled frame would uncover `viewport`. */
export function panBy(
  {x, y, scale}: ZoomTransform,
  change: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  return {
    x: clampOffset(x + change.x, viewport.width, scale),
    y: clampOffset(y + change.y, viewport.height, scale),
    scale,
  };
}

/** Scales so that the pixel under `focalPoint` stays under it. */
export function zoomTo(
  transform: ZoomTransform,
  requestedScale: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, requestedScale));
  const factor = 1 - scale / transform.scale;
  const change = {
    x: (focalPoint.x - viewport.width / 2 - transform.x) * factor,
    y: (focalPoint.y - viewport.height / 2 - transform.y) * factor,
  };
  return panBy({x: transform.x, y: transform.y, scale}, change, viewport);
}
