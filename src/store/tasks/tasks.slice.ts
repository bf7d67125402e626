import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isTaskOpen, type Task} from '../../domain/task';
import {itemsUpdated} from '../outbox/outbox.slice';

interface TasksState {
  /** The active depot's open tasks as the server last reported them. */
  tasksById: Record<string, Task>;
  /** Device time at which their listener subscribed; 0 before the first load. */
  subscribedAt: number;
}

const initialState: TasksState = {tasksById: {}, subscribedAt: 0};

export const tasksSlice = createSlice({
  name: 'tasks',
  initialState,
  reducers: {
    openTasksReceived: (
      _state,
      {payload}: PayloadAction<{tasks: Task[]; subscribedAt: number}>,
    ) => ({
      tasksById: Object.fromEntries(payload.tasks.map(task => [task.id, task])),
      subscribedAt: payload.subscribedAt,
    }),
  },
  extraReducers: builder =>
    // Discarding the conflict must not reopen the task while the listener is stalled.
    builder.addCase(itemsUpdated, (state, {payload}) => {
      const {delivery} = payload.changes;
      if (delivery?.status === 'conflict' && !isTaskOpen(delivery.serverTask)) {
        delete state.tasksById[delivery.serverTask.id];
      }
    }),
});

export const {openTasksReceived} = tasksSlice.actions;
