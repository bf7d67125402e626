import {fireEvent, screen} from '@testing-library/react-native';
import {isInRegion} from '../../../src/domain/mapRegion';
import {FleetMapScreen} from '../../../src/features/map/screens/FleetMapScreen';
import {switchDepot} from '../../../src/store/directory/directory.thunks';
import {DEPOT_CENTER} from '../../support/builders';
import {enterText, pressButton, pressControl} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {
  addSpacedVehicles,
  expectMarkers,
  getMapView,
  offsetFromCenter,
  openMap,
} from './mapScreen';

let depot;

beforeEach(async () => {
  depot = await createTestDepot({name: 'A depot'});
});

const createSecondDepot = () =>
  createTestDepot({name: 'B depot', branchId: depot.branchId});

describe('fleet map', () => {
  it('announces the type, state, battery and rental of a marker', async () => {
    await depot.addVehicle({
      code: 'EB-0422',
      type: 'ebike',
      stateId: 'in_rental',
      batteryPct: 88,
      rentalStatus: 'rented',
    });

    await openMap(depot);

    expect(
      await screen.findByRole('button', {
        name: 'EB-0422, E-bike, In rental, battery 88%, Rented',
      }),
    ).toBeVisible();
  });

  it('field case 1: finds a vehicle at (0, 0) by search, without a marker', async () => {
    await depot.addVehicle({code: 'SC-1001'});
    await depot.addVehicle({code: 'SC-1099', position: {lat: 0, lng: 0}});
    await openMap(depot);
    await expectMarkers(['SC-1001']);

    await enterText('Search vehicle code', ' sc 1099');
    await pressButton(/^SC-1099.*No position/);

    expect(await screen.findByRole('heading', {name: 'SC-1099'})).toBeVisible();
  });

  it('field case 2: opens on the depot despite a vehicle 1,200 km away', async () => {
    await addSpacedVehicles(depot, [
      {code: 'SC-1001'},
      {code: 'SC-1002'},
      {code: 'MP-0230', position: offsetFromCenter(0, 1_200_000)},
    ]);

    await openMap(depot);

    await expectMarkers(['SC-1001', 'SC-1002']);
    expect(getMapView().props.region.lngDelta).toBeLessThan(0.1);
  });

  it('field case 3: lists 45 vehicles within 20 m and opens one of them', async () => {
    await addSpacedVehicles(
      depot,
      Array.from({length: 45}, (_value, index) => ({
        code: `SC-${1501 + index}`,
        position: offsetFromCenter(index < 10 ? 0 : index * 0.4),
      })),
    );
    await openMap(depot);

    await pressButton(/^45 vehicles/);
    await screen.findByRole('button', {name: 'Act on all 45'});
    await pressButton(/^SC-1503/);

    expect(await screen.findByRole('heading', {name: 'SC-1503'})).toBeVisible();
  });

  it('field case 5: shows an unrecognised state as Unknown and reports an unusable vehicle', async () => {
    const [, unusableVehicle] = await addSpacedVehicles(depot, [
      {code: 'SC-1001', stateId: 'quarantined'},
      {code: 'SC-1002', type: null},
      {code: 'SC-1003'},
    ]);

    const phone = await openMap(depot);

    await expectMarkers(['SC-1001', 'SC-1003']);
    expect(screen.getByLabelText(/^SC-1001, Scooter, Unknown/)).toBeVisible();
    expect(phone.device.recordedErrors.join()).toContain(unusableVehicle.id);
  });

  it('field case 7: draws a MultiPolygon geofence with a hole', async () => {
    const buildRing = (eastMeters, sideMeters) => [
      offsetFromCenter(eastMeters, eastMeters),
      offsetFromCenter(eastMeters, eastMeters + sideMeters),
      offsetFromCenter(eastMeters + sideMeters, eastMeters),
      offsetFromCenter(eastMeters, eastMeters),
    ];
    const expectedPolygons = [
      {outline: buildRing(0, 900), holes: [buildRing(100, 200)]},
      {outline: buildRing(2000, 500), holes: []},
    ];
    const coordinates = expectedPolygons.map(({outline, holes}) =>
      [outline, ...holes].map(ring => ring.map(({lat, lng}) => [lng, lat])),
    );

    await openMap(
      await createTestDepot({
        geofence: JSON.stringify({type: 'MultiPolygon', coordinates}),
      }),
    );

    expect(getMapView().props.geofence).toEqual(expectedPolygons);
  });

  it('zooms in on a cluster that zooming can split', async () => {
    await addSpacedVehicles(depot, [{code: 'SC-1001'}, {code: 'SC-1002'}]);
    await openMap(depot);
    fireEvent(getMapView(), 'move', {
      ...DEPOT_CENTER,
      latDelta: 1,
      lngDelta: 1,
    });

    await pressButton('2 vehicles, Functional 2');

    await expectMarkers(['SC-1001', 'SC-1002']);
  });

  it('counts only the vehicles in view after a pan', async () => {
    await addSpacedVehicles(depot, [{code: 'SC-1001'}, {code: 'SC-1002'}]);
    await openMap(depot);
    await screen.findByRole('button', {name: '2 in view'});

    fireEvent(getMapView(), 'move', {
      ...DEPOT_CENTER,
      latDelta: 0.001,
      lngDelta: 0.001,
    });

    expect(
      await screen.findByRole('button', {name: '1 in view'}),
    ).toBeVisible();
  });

  it('offers to return to the vehicles when none is in view', async () => {
    await addSpacedVehicles(depot, [{code: 'SC-1001'}, {code: 'SC-1002'}]);
    await openMap(depot);
    fireEvent(getMapView(), 'move', {
      ...offsetFromCenter(40_000),
      latDelta: 0.01,
      lngDelta: 0.01,
    });

    await pressButton('Go to vehicles');

    await expectMarkers(['SC-1001', 'SC-1002']);
    expect(screen.queryByText('Go to vehicles')).toBeNull();
  });

  it('opens on the new depot after a depot switch', async () => {
    const secondDepot = await createSecondDepot();
    const position = offsetFromCenter(40_000);
    await depot.addVehicle({code: 'SC-1001'});
    await secondDepot.addVehicle({code: 'SC-2001', position});
    const phone = await openMap(depot);

    await phone.dispatch(switchDepot(secondDepot.depotId));

    await expectMarkers(['SC-2001']);
    expect(isInRegion(position, getMapView().props.region)).toBe(true);
  });

  it('centres on the vehicle in its route, even one that the filter hides', async () => {
    const [, {id: vehicleId}] = await addSpacedVehicles(depot, [
      {code: 'SC-1001', batteryPct: 5},
      {code: 'SC-1002', batteryPct: 80},
    ]);
    await openMap(depot);
    await pressControl('checkbox', 'Under 20%');
    const {navigation} = screen.UNSAFE_getByType(FleetMapScreen).props;

    navigation.navigate('Map', {vehicleId});

    await expectMarkers(['SC-1002']);
  });

  it('says that a search matches nothing', async () => {
    await depot.addVehicle();
    await openMap(depot);

    await enterText('Search vehicle code', 'ZZ-9');

    expect(await screen.findByText('No vehicle with this code')).toBeVisible();
  });

  it('says that the depot has no vehicles', async () => {
    await openMap(depot);

    expect(await screen.findByText('No vehicles in this depot')).toBeVisible();
  });

  it('keeps its markers under the offline banner', async () => {
    await depot.addVehicle({code: 'SC-1001'});
    const phone = await openMap(depot);

    phone.disconnect();

    expect(await screen.findByText(/^Offline – as of/)).toBeVisible();
    await expectMarkers(['SC-1001']);
  });

  it('does not call a depot empty when it was never loaded', async () => {
    const secondDepot = await createSecondDepot();
    const phone = await openMap(depot);
    phone.disconnect();

    await phone.dispatch(switchDepot(secondDepot.depotId));

    expect(
      await screen.findByText('This depot is not on your phone yet'),
    ).toBeVisible();
  });
});
