import {
  completeTask,
  editCompletionDraft,
} from '../../../src/store/tasks/taskCompletion.thunks';
import {
  COMPLETION_DRAFT_RETENTION_MS,
  selectCompletionDraft,
  selectTaskDraftPhotos,
} from '../../../src/store/tasks/taskDrafts.slice';
import {openTasksReceived} from '../../../src/store/tasks/tasks.slice';
import {buildTask} from '../../support/builders';
import {getOpenTaskIds} from '../../support/taskFixtures';
import {createOfflineStore} from './createOfflineStore';

const task = buildTask();
const photo = {id: 'photo-1', takenAt: 1};
let store, services;

beforeEach(() => {
  ({store, services} = createOfflineStore({tasks: [task]}));
  store.dispatch(editCompletionDraft(task.id, {note: ' Done ', photo}));
});

const getDraft = () => selectCompletionDraft(store.getState(), task.id);

describe('a completion draft', () => {
  it('protects its photo from clean-up', () => {
    expect(selectTaskDraftPhotos(store.getState())).toEqual([photo]);
  });

  it('moves into the outbox when the task is completed', async () => {
    await store.dispatch(completeTask(task.id));

    expect(store.getState().outbox[0].command.payload.action).toMatchObject({
      note: 'Done',
      photo,
    });
    expect(getDraft()).toMatchObject({note: '', photo: null});
  });

  it('remains when the completion cannot be saved', async () => {
    jest
      .spyOn(services.storage, 'setMany')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    const result = await store.dispatch(completeTask(task.id));

    expect(result).toBe('notSaved');
    expect(getDraft()).toMatchObject({note: ' Done ', photo});
  });

  it('keeps the task open while its note is over the limit', async () => {
    store.dispatch(editCompletionDraft(task.id, {note: 'x'.repeat(1001)}));

    const result = await store.dispatch(completeTask(task.id));

    expect(result).toBe('noteTooLong');
    expect(getOpenTaskIds(store)).toEqual([task.id]);
  });

  it.each([
    ['an old draft of an open task', [task], 2, photo],
    ['a recent draft of an absent task', [], 0.5, photo],
    ['an old draft of an absent task', [], 2, null],
  ])(
    'applies retention to %s',
    (_description, tasks, ageFactor, expectedPhoto) => {
      const subscribedAt =
        Date.now() + ageFactor * COMPLETION_DRAFT_RETENTION_MS;

      store.dispatch(openTasksReceived({tasks, subscribedAt}));

      expect(getDraft().photo).toEqual(expectedPhoto);
    },
  );
});
