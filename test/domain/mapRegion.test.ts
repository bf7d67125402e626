import {
  getExpansionRegion,
  getFleetRegion,
  isInRegion,
} from '../../src/domain/mapRegion';
import {DEPOT_CENTER} from '../support/builders';

const DISTANT_POSITION = {lat: 35, lng: -76};

const offsetNorth = degrees => ({
  ...DEPOT_CENTER,
  lat: DEPOT_CENTER.lat + degrees,
});

describe('getFleetRegion', () => {
  it('shows every vehicle of a depot except a distant one', () => {
    const positions = [0, 0.02, 0.05, 0.09, 0.15].map(offsetNorth);

    const region = getFleetRegion([DISTANT_POSITION, ...positions]);

    expect(
      [DISTANT_POSITION, ...positions].filter(position =>
        isInRegion(position, region),
      ),
    ).toEqual(positions);
  });

  it('opens on one of two vehicles that are far apart', () => {
    expect(getFleetRegion([DEPOT_CENTER, DISTANT_POSITION])).toMatchObject(
      DEPOT_CENTER,
    );
  });

  it('is null without positions', () => {
    expect(getFleetRegion([])).toBeNull();
  });
});

describe('getExpansionRegion', () => {
  const currentRegion = {...DEPOT_CENTER, latDelta: 0.02, lngDelta: 0.02};

  it('is null for vehicles within 20 m', () => {
    const positions = [0, 0.00018].map(offsetNorth);

    expect(getExpansionRegion(positions, currentRegion)).toBeNull();
  });

  it('zooms in even when the vehicles already fill the view', () => {
    const positions = [-0.009, 0.009].map(offsetNorth);

    expect(getExpansionRegion(positions, currentRegion).latDelta).toBe(0.01);
  });
});
