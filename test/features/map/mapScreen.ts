import {screen, waitFor} from '@testing-library/react-native';
import {DEPOT_CENTER} from '../../support/builders';
import {pressTab, renderSignedInApp} from '../../support/renderApp';

const METERS_PER_DEGREE = 111_195;

/** Returns the position at the given offsets from `DEPOT_CENTER`. */
export function offsetFromCenter(northMeters: number, eastMeters = 0) {
  const {lat, lng} = DEPOT_CENTER;
  const lngScale = Math.cos((lat * Math.PI) / 180);
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lng: lng + eastMeters / (METERS_PER_DEGREE * lngScale),
  };
}

/** Adds vehicles that are far enough apart to have one marker each. */
export function addSpacedVehicles(depot, overridesList: object[]) {
  return Promise.all(
    overridesList.map((overrides, index) =>
      depot.addVehicle({
        position: offsetFromCenter(0, index * 300),
        ...overrides,
      }),
    ),
  );
}

export async function openMap(depot, options?) {
  const phone = await renderSignedInApp(await depot.addUser(), options);
  await pressTab('Map');
  await screen.findByLabelText('Search vehicle code');
  return phone;
}

export function getMapView() {
  return screen.getByTestId('map-view', {includeHiddenElements: true});
}

/** Returns the first part of each marker's label: a code or a vehicle count. */
function listMarkerNames(): string[] {
  return screen
    .queryAllByTestId('map-marker', {includeHiddenElements: true})
    .map(marker => marker.props.accessibilityLabel.split(', ')[0])
    .sort();
}

export function expectMarkers(expectedNames: string[]) {
  return waitFor(() => expect(listMarkerNames()).toEqual(expectedNames));
}
