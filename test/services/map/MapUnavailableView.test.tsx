import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../../src/i18n/createI18n';
import {MapUnavailableView} from '../../../src/services/map/MapUnavailableView';

const REGION = {lat: 41, lng: -87, latDelta: 2, lngDelta: 4};

function renderView() {
  const props = {ref: createRef(), onRegionChange: jest.fn()};
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <MapUnavailableView {...props} initialRegion={REGION} geofence={[]} />
    </I18nextProvider>,
  );
  return props;
}

describe('MapUnavailableView', () => {
  it('reports the initial region after layout', () => {
    const {onRegionChange} = renderView();

    fireEvent(screen.getByText('Map not available'), 'layout');

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  it('reports the region that it is moved to', () => {
    const {ref, onRegionChange} = renderView();

    ref.current.animateToRegion({...REGION, lat: 42});

    expect(onRegionChange).toHaveBeenCalledWith({...REGION, lat: 42});
  });
});
