import {fireEvent, screen} from '@testing-library/react-native';
import {selectDamageDrafts} from '../../../src/store/damage/damageDrafts.slice';
import {switchDepot} from '../../../src/store/directory/directory.thunks';
import {readServerDocument, readVehicleDocuments} from '../../support/admin';
import {countPhotoFiles, saveDamageDraft} from '../../support/damageDrafts';
import {
  openDamageTab,
  openReportForm,
  pickGalleryPhotos,
  pressText,
} from '../../support/damageScreens';
import {
  enterText,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {waitUntil} from '../../support/waitUntil';

let depot, vehicle;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle({code: 'SC-1042'});
});

async function openEmptyForm(role = 'technician') {
  const phone = await renderSignedInApp(await depot.addUser({role}));
  await openReportForm('SC-1042');
  return phone;
}

async function openValidDraft(role = 'technician') {
  const phone = await renderSignedInApp(await depot.addUser({role}));
  await saveDamageDraft(phone, vehicle, {photoCount: 1});
  await openReportForm('SC-1042');
  return phone;
}

async function readSentReports(phone) {
  await screen.findByRole('alert', {name: /^Report saved/});
  await phone.waitUntilSent();
  return readVehicleDocuments('damageReports', vehicle.id);
}

describe('the report form', () => {
  it('submits a technician’s report without a severity', async () => {
    const phone = await openEmptyForm();

    await pickGalleryPhotos(phone, 1);
    await pressControl('checkbox', 'Brakes');
    await enterText('Notes', '  Lever is bent \n');
    await pressButton('Submit report');

    expect(await readSentReports(phone)).toMatchObject([
      {area: 'brakes', severity: null, notes: 'Lever is bent'},
    ]);
    expect(selectDamageDrafts(phone.getState())).toEqual([]);
  });

  it('names the missing photo and area', async () => {
    await openEmptyForm();

    await pressButton('Submit report');

    expect(
      await screen.findByText('Add at least one photo.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Choose where the damage is.')).toBeOnTheScreen();
  });

  it('requires a severity from a supervisor', async () => {
    const phone = await openValidDraft('supervisor');

    await pressButton('Submit report');

    expect(await screen.findByText('Choose a severity.')).toBeOnTheScreen();
    expect(phone.getState().outbox).toEqual([]);
  });

  it('refuses notes over 1,000 characters', async () => {
    const phone = await openValidDraft();
    await enterText('Notes', 'x'.repeat(1001));

    await pressButton('Submit report');
    await screen.findByRole('button', {name: 'Submit report', disabled: false});

    expect(screen.getByText('Too long. Remove 1 character.')).toBeOnTheScreen();
    expect(phone.getState().outbox).toEqual([]);
  });

  it('creates one report on a double tap', async () => {
    const phone = await openValidDraft();
    const button = screen.getByRole('button', {name: 'Submit report'});

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await readSentReports(phone)).toHaveLength(1);
  });

  it.each([
    ['Severe', false, 'damaged'],
    ['Critical', true, 'available'],
    ['Moderate', false, 'available'],
  ])(
    'with severity %s and the switch turned off %s, leaves the vehicle %s',
    async (severity, isTurnedOff, expectedStateId) => {
      const phone = await openValidDraft();

      await pressControl('radio', severity);
      if (isTurnedOff) {
        await pressControl('switch', 'Set vehicle to Damaged');
      }
      await pressButton('Submit report');
      await readSentReports(phone);

      expect(await readServerDocument(`vehicles/${vehicle.id}`)).toMatchObject({
        stateId: expectedStateId,
      });
    },
  );

  it('opens the damage that is already reported on an area', async () => {
    await depot.addDamageReport(vehicle, {
      area: 'stem',
      severity: 'minor',
      notes: 'Paint chipped',
    });
    await openEmptyForm();

    await pressButton('Stem, damage reported');
    await pressText('Pending');

    expect(await screen.findByText('Paint chipped')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  it('survives leaving the form and a restart', async () => {
    const phone = await openEmptyForm();
    await pickGalleryPhotos(phone, 2);
    await pressButton('Deck');
    await enterText('Notes', 'Grip tape torn');
    await pressButton('Close');
    await phone.flushStorage();

    await phone.restart();
    await openDamageTab('SC-1042');
    await pressButton('Draft report, not submitted, Deck · 2 photos');

    expect(await screen.findByDisplayValue('Grip tape torn')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: 'Deck'})).toBeChecked();
    expect(countPhotoFiles(phone)).toBe(2);
  });

  it('is deleted with its photos when discarded', async () => {
    const phone = await openValidDraft();

    await pressButton('Discard draft');
    await pressButton('Discard');
    await waitUntil(() => countPhotoFiles(phone) === 0);

    expect(selectDamageDrafts(phone.getState())).toEqual([]);
  });

  it('is kept when another depot is opened under the form', async () => {
    const {depotId} = await createTestDepot({
      branchId: depot.branchId,
      name: 'West Loop',
    });
    const phone = await openValidDraft();

    await phone.dispatch(switchDepot(depotId));
    await waitUntil(() => !screen.queryByText('Where is it?'));

    expect(selectDamageDrafts(phone.getState())).toHaveLength(1);
    expect(phone.device.recordedErrors).toEqual([]);
  });
});
