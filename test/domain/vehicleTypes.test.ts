import sharp from 'sharp';
import {DIAGRAM_DRAWINGS} from '../../src/assets/drawings/vehicleDrawings';
import {getVehicleTypeSpec, VEHICLE_TYPES} from '../../src/domain/vehicleTypes';
import {TOUCH_TARGET_SIZE} from '../../src/theme';

const MARKER_RADIUS = 11;
const RULES_MAX_CHECKLIST_LENGTH = 12;

async function findPaintedPoints(svg: string) {
  const {data, info} = await sharp(Buffer.from(svg))
    .extractChannel('alpha')
    .raw()
    .toBuffer({resolveWithObject: true});
  return [...data.keys()]
    .filter(index => data[index] > 0)
    .map(index => [index % info.width, Math.floor(index / info.width)]);
}

const getDistance = ([x1, y1], [x2, y2]) => Math.hypot(x1 - x2, y1 - y2);

describe.each(VEHICLE_TYPES)('the %s entry', type => {
  const {areas, checklist, hotspots} = getVehicleTypeSpec(type);
  const hotspotAreas = Object.keys(hotspots);

  it('marks and inspects only its own areas', () => {
    expect(areas).toEqual(
      expect.arrayContaining([
        ...hotspotAreas,
        ...checklist.map(({area}) => area),
        'other',
      ]),
    );
  });

  it('has a hotspot for every area that has one position', () => {
    const locatedAreas = areas.filter(
      area => !['brakes', 'other'].includes(area),
    );

    expect(hotspotAreas).toEqual(expect.arrayContaining(locatedAreas));
  });

  it('keeps its hotspots one touch target apart', () => {
    const overlappingAreas = hotspotAreas.filter(area =>
      hotspotAreas.some(
        otherArea =>
          otherArea !== area &&
          getDistance(hotspots[area], hotspots[otherArea]) < TOUCH_TARGET_SIZE,
      ),
    );

    expect(overlappingAreas).toEqual([]);
  });

  it('has every hotspot on a part of its drawing', async () => {
    const paintedPoints = await findPaintedPoints(DIAGRAM_DRAWINGS[type]);

    const detachedAreas = hotspotAreas.filter(area =>
      paintedPoints.every(
        point => getDistance(point, hotspots[area]) > MARKER_RADIUS,
      ),
    );

    expect(detachedAreas).toEqual([]);
  });

  it('has a checklist of distinct items that the rules accept', () => {
    expect(new Set(checklist.map(({id}) => id)).size).toBe(checklist.length);
    expect(checklist.length).toBeLessThanOrEqual(RULES_MAX_CHECKLIST_LENGTH);
  });
});

it('has the left side at the top of a car that faces right', () => {
  const {hotspots} = getVehicleTypeSpec('car');

  expect(hotspots.front[0]).toBeGreaterThan(hotspots.rear[0]);
  expect(hotspots.left_side[1]).toBeLessThan(hotspots.right_side[1]);
});
