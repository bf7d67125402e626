import sharp from 'sharp';
import {renderVehiclePhoto} from '../../../dev/seed/renderVehiclePhoto';
import {VEHICLE_TYPES} from '../../../src/domain/vehicleTypes';

describe('renderVehiclePhoto', () => {
  it.each(VEHICLE_TYPES)('renders a %s as a landscape JPEG', async type => {
    const photo = await renderVehiclePhoto(type, 0);

    expect(await sharp(photo).metadata()).toMatchObject({
      format: 'jpeg',
      width: 960,
      height: 720,
    });
  });

  it('renders a different picture for each consecutive variant', async () => {
    const photos = await Promise.all(
      [0, 1, 2, 3].map(index => renderVehiclePhoto('moped', index)),
    );

    expect(new Set(photos.map(photo => photo.toString('base64'))).size).toBe(4);
  });
});
