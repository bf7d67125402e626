import {screen} from '@testing-library/react-native';
import {readServerDocument, readVehicleDocuments} from '../../support/admin';
import {pickGalleryPhotos} from '../../support/damageScreens';
import {
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {openVehiclePreview} from '../../support/vehicleScreens';

const ITEMS_AFTER_BRAKES = [
  'Throttle',
  'Steering',
  'Tyres',
  'Lights',
  'Deck',
  'Battery',
];

let depot, vehicle, task, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle({code: 'SC-1042'});
  task = await depot.addTask(vehicle, {category: 'inspection'});
  phone = await renderSignedInApp(await depot.addUser());
  await openVehiclePreview('SC-1042');
});

const passItem = name => pressControl('checkbox', `${name}: OK`);

describe('an inspection', () => {
  it('is completed offline, with a failed item linked to its report', async () => {
    phone.disconnect();
    await pressButton('Start inspection');

    await pressButton('Brakes: report damage');
    await pickGalleryPhotos(phone, 1);
    await pressButton('Submit report');
    for (const name of ITEMS_AFTER_BRAKES) {
      await passItem(name);
    }
    await pressButton('Complete inspection');
    phone.reconnect();
    await phone.waitUntilSent();

    const [report] = await readVehicleDocuments('damageReports', vehicle.id);
    expect(report.area).toBe('brakes');
    expect(await readServerDocument(`tasks/${task.id}`)).toMatchObject({
      status: 'completed',
      inspection: [
        {itemId: 'brakes', result: 'failed', damageReportId: report.id},
        ...ITEMS_AFTER_BRAKES.map(() => ({result: 'passed'})),
      ],
    });
  });

  it('cannot be completed while an item is unanswered', async () => {
    await pressButton('Start inspection');

    await passItem('Brakes');

    expect(screen.getByText('6 items left')).toBeOnTheScreen();
    expect(screen.queryByText('Complete inspection')).not.toBeOnTheScreen();
  });

  it('keeps its progress across a restart', async () => {
    await pressButton('Start inspection');
    await passItem('Tyres');
    await phone.flushStorage();

    await phone.restart();
    await openVehiclePreview('SC-1042');
    await pressButton('Continue inspection');

    expect(
      await screen.findByRole('checkbox', {name: 'Tyres: OK'}),
    ).toBeChecked();
  });

  it('fails an item with damage that is already reported', async () => {
    await depot.addDamageReport(vehicle, {area: 'deck', notes: 'Cracked'});
    await pressButton('Start inspection');

    await pressButton('Deck: report damage');
    await pressButton('It is the same damage');
    await pressButton('Deck: view report');

    expect(await screen.findByText('Cracked')).toBeOnTheScreen();
  });

  it('passes a failed item only after a confirmation', async () => {
    await depot.addDamageReport(vehicle, {area: 'deck'});
    await pressButton('Start inspection');
    await pressButton('Deck: report damage');
    await pressButton('It is the same damage');

    await passItem('Deck');
    await pressButton('Mark as OK');

    expect(screen.getByRole('checkbox', {name: 'Deck: OK'})).toBeChecked();
  });

  it('says that its task was cancelled meanwhile', async () => {
    await pressButton('Start inspection');
    await phone.waitUntilSent();

    await writeServerDocument(`tasks/${task.id}`, {status: 'cancelled'});

    expect(
      await screen.findByText('Inspection not available'),
    ).toBeOnTheScreen();
  });
});
