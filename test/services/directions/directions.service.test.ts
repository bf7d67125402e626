import {Linking} from 'react-native';
import {createDirections} from '../../../src/services/directions/directions.service';
import {setPlatform} from '../setPlatform';

const GREENWICH = {lat: 51.4779, lng: 1e-7};

afterEach(() => jest.restoreAllMocks());

describe('openDirections', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?ll=51.477900,0.000000&q=A%26B%20%281%29'],
    ['android', 'geo:51.477900,0.000000?q=51.477900,0.000000(A%26B%20%281%29)'],
  ])('opens the %s maps app with an encoded label', async (os, expectedUrl) => {
    setPlatform(os);

    const result = await createDirections().openDirections(
      GREENWICH,
      'A&B (1)',
    );

    expect(result).toBe('opened');
    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('reports a device without a maps app', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    const result = await createDirections().openDirections(GREENWICH, 'SC-1');

    expect(result).toBe('unavailable');
  });
});
