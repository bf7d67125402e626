import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {
  answerInspectionItem,
  discardDamageDraft,
  submitDamageDraft,
} from '../../../src/store/damage/damage.thunks';
import {
  selectDamageDrafts,
  selectInspectionResults,
} from '../../../src/store/damage/damageDrafts.slice';
import {loadPhotoUrls} from '../../../src/store/photos/photos.thunks';
import {selectPhotoUrlsById} from '../../../src/store/photos/photoUrls.slice';
import {selectTask} from '../../../src/store/tasks/tasks.selectors';
import {MINUTE_MS} from '../../../src/domain/time';
import {readVehicleDocuments} from '../../support/admin';
import {countPhotoFiles, saveDamageDraft} from '../../support/damageDrafts';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

let depot, vehicle, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle();
  phone = await startSignedInPhone(await depot.addUser());
});

const readReports = () => readVehicleDocuments('damageReports', vehicle.id);
const readPhotos = () => readVehicleDocuments('photos', vehicle.id);
const countRequests = name =>
  phone.network.requestUrls.filter(url => url.includes(name)).length;

async function submitNewDraft(overrides?) {
  const draft = await saveDamageDraft(phone, vehicle, overrides);
  await phone.dispatch(submitDamageDraft(draft));
  return draft;
}

/** Restarts from the disk contents between the outbox write and the draft's removal. */
async function crashAfterQueuing(draft) {
  const {entries} = phone.device.services.storage;
  await phone.flushStorage();
  const [key, json] = [...entries].find(([name]) =>
    name.endsWith('damageDrafts'),
  );
  await phone.dispatch(submitDamageDraft(draft));
  entries.set(key, json);
  await phone.restart();
}

describe('a submitted report', () => {
  it.each([':commit', 'uploadPhoto'])(
    'field case 12: is stored once, with each photo once, when a %s reply is lost',
    async requestName => {
      phone.network.setFaultRule(
        url =>
          url.includes(requestName) &&
          countRequests(requestName) === 1 &&
          'lostReply',
      );

      const draft = await submitNewDraft();
      await phone.waitUntilSent();

      expect(await readReports()).toMatchObject([
        {photoIds: draft.photos.map(({id}) => id)},
      ]);
      expect(await readPhotos()).toHaveLength(2);
      expect(selectAlerts(phone.getState())).toEqual([]);
    },
  );

  it('field case 13: uploads a gallery photo whose original was deleted before a restart', async () => {
    phone.disconnect();
    const draft = await submitNewDraft({photoCount: 1});

    phone.device.services.photoFiles.sourceFiles.clear();
    await phone.restart();
    phone.reconnect();
    await phone.waitUntilSent();

    expect(await readPhotos()).toMatchObject([
      {id: draft.photos[0].id, ownerId: draft.reportId},
    ]);
  });

  it('resumes at the first unsent photo, and is hidden until all are stored', async () => {
    phone.network.setFaultRule(
      url =>
        url.includes('uploadPhoto') &&
        countRequests('uploadPhoto') === 3 &&
        'drop',
    );
    await submitNewDraft({photoCount: 3});
    await waitUntil(() => countRequests('uploadPhoto') === 3);
    const earlyReports = await readReports();
    await phone.flushStorage();

    await phone.restart();
    await phone.waitUntilSent();

    expect(earlyReports).toEqual([]);
    expect(countRequests('uploadPhoto')).toBe(4);
    expect(await readPhotos()).toHaveLength(3);
  });
});

describe('a photo URL', () => {
  let photoId;

  beforeEach(async () => {
    photoId = (await submitNewDraft({photoCount: 1})).photos[0].id;
    await phone.waitUntilSent();
    await phone.dispatch(loadPhotoUrls([photoId]));
  });

  it.each([
    [1, 1],
    [14, 2],
  ])(
    'after %i min has been requested %i times',
    async (minuteCount, expectedCount) => {
      phone.device.services.clock.setSkew(minuteCount * MINUTE_MS);

      await phone.dispatch(loadPhotoUrls([photoId]));

      expect(countRequests('getPhotoUrls')).toBe(expectedCount);
      expect(selectPhotoUrlsById(phone.getState())).toHaveProperty([
        photoId,
        'thumbnailUrl',
      ]);
    },
  );
});

describe('a draft', () => {
  beforeEach(() => phone.disconnect());

  it('is removed, and its photos kept, after a crash that follows queuing', async () => {
    await crashAfterQueuing(await saveDamageDraft(phone, vehicle));

    expect(selectDamageDrafts(phone.getState())).toEqual([]);
    expect(phone.getState().outbox).toHaveLength(1);
    expect(countPhotoFiles(phone)).toBe(2);
  });

  it('fails its checklist item after a crash that follows queuing', async () => {
    const inspectionItem = {taskId: 'task-1', itemId: 'deck'};
    const draft = await saveDamageDraft(phone, vehicle, {inspectionItem});

    await crashAfterQueuing(draft);

    expect(selectInspectionResults(phone.getState(), 'task-1')).toEqual([
      {itemId: 'deck', result: 'failed', damageReportId: draft.reportId},
    ]);
  });

  it('does not delete queued photos when it is discarded', async () => {
    const draft = await submitNewDraft();

    await phone.dispatch(discardDamageDraft(draft));

    expect(countPhotoFiles(phone)).toBe(2);
  });

  it('remains when the disk is too full to queue it', async () => {
    const draft = await saveDamageDraft(phone, vehicle);
    phone.device.isDiskFull.set(true);

    const isSaved = await phone.dispatch(submitDamageDraft(draft));

    expect(isSaved).toBe(false);
    expect(selectDamageDrafts(phone.getState())).toEqual([draft]);
    expect(countPhotoFiles(phone)).toBe(2);
  });
});

it('removes the answers of a closed inspection on the next connection', async () => {
  const {id: taskId} = await depot.addTask(vehicle, {category: 'inspection'});
  await phone.waitForState(state => selectTask(state, taskId));
  phone.dispatch(
    answerInspectionItem(
      {taskId, itemId: 'deck'},
      {result: 'passed', damageReportId: null},
    ),
  );
  phone.disconnect();

  await writeServerDocument(`tasks/${taskId}`, {status: 'cancelled'});
  phone.reconnect();
  await phone.waitForState(state => !selectTask(state, taskId));

  expect(selectInspectionResults(phone.getState(), taskId)).toEqual([]);
});
