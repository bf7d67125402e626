export const history = {
  title: 'History',
  stateChange: 'Set to {{state}}',
  previousState: 'was {{state}}',
  taskCreated: 'New task: {{category}}',
  taskCompleted: 'Completed: {{category}}',
  taskCancelled: 'Cancelled: {{category}}',
  damageReported: 'Damage reported',
  damageApproved: 'Damage report approved',
  damageRejected: 'Damage report rejected',
  lock: {
    ok: 'Locked',
    failed: 'Lock failed',
  },
  unlock: {
    ok: 'Unlocked',
    failed: 'Unlock failed',
  },
  open_battery: {
    ok: 'Battery bay opened',
    failed: 'Battery bay did not open',
  },
  channel: {
    bluetooth: 'over Bluetooth',
    network: 'over the network',
  },
  showOlder: 'Show older',
  end: 'Nothing older is recorded.',
  emptyTitle: 'No history yet',
  emptyMessage:
    'State changes, tasks, damage reports and lock events will appear here.',
  earlierHistory: 'Earlier history',
  offlineTitle: 'History needs a connection',
  failedTitle: 'History did not load',
  failedMessage: 'Check your signal and try again.',
};
