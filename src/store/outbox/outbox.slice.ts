import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {OutboxItem} from '../../domain/outbox';
import {MINUTE_MS} from '../../domain/time';
import {probeSucceeded} from '../connection/connection.slice';

/** Rules refuse a time that is more than two minutes ahead of the server. */
const FUTURE_TOLERANCE_MS = MINUTE_MS;

const initialState: OutboxItem[] = [];

/** Corrects commands made after the device clock was set forward, keeping their order. */
function correctFutureCommands(items: OutboxItem[], serverTimeMs: number) {
  const futureCommands = items
    .map(item => item.command)
    .filter(({createdAt}) => createdAt > serverTimeMs);
  if (
    futureCommands.some(
      ({createdAt}) => createdAt > serverTimeMs + FUTURE_TOLERANCE_MS,
    )
  ) {
    futureCommands.forEach((command, index) => {
      command.createdAt = serverTimeMs + index + 1;
    });
  }
}

/** Corrects acknowledgements recorded before the device clock was set back. */
function correctFutureAcknowledgements(
  items: OutboxItem[],
  deviceTimeMs: number,
) {
  for (const {delivery} of items) {
    if (
      delivery.status === 'acknowledged' &&
      delivery.acknowledgedAt >= deviceTimeMs
    ) {
      delivery.acknowledgedAt = deviceTimeMs - 1;
    }
  }
}

/** The signed-in user's commands in the order in which they were made. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsAdded(items, action: PayloadAction<OutboxItem[]>) {
      items.push(...action.payload);
    },
    itemsUpdated(
      items,
      {
        payload,
      }: PayloadAction<{commandIds: string[]; changes: Partial<OutboxItem>}>,
    ) {
      const commandIds = new Set(payload.commandIds);
      // `original` avoids creating a draft proxy for each of the other items.
      return original(items)?.map(item =>
        commandIds.has(item.command.id) ? {...item, ...payload.changes} : item,
      );
    },
    itemsRemoved(items, action: PayloadAction<string[]>) {
      const commandIds = new Set(action.payload);
      return original(items)?.filter(item => !commandIds.has(item.command.id));
    },
  },
  extraReducers: builder =>
    builder.addCase(probeSucceeded, (items, {payload}) => {
      correctFutureCommands(items, payload.serverTimeMs);
      correctFutureAcknowledgements(items, payload.deviceTimeMs);
    }),
});

export const {itemsAdded, itemsUpdated, itemsRemoved} = outboxSlice.actions;
