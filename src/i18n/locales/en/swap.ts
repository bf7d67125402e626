export const swap = {
  steps: {
    open: '1. Open bay',
    replace: '2. Swap',
    lock: '3. Lock',
  },
  running: {
    open: 'Opening the battery bay',
    lock: 'Locking the vehicle',
  },
  assigned: {
    title: 'Assigned to {{name}}',
    startedTitle: '{{name}} has started this swap',
    message:
      'Only they can complete this swap. Ask them to release it, or a supervisor to reassign it.',
    viewTask: 'View task',
  },
  rented: {
    title: 'This vehicle is rented',
    message:
      'A swap opens the battery bay, then locks the vehicle. Go on only if you can see that it is parked.',
    confirm: 'Swap anyway',
  },
  notStarted: {
    title: 'Swap not started',
    message: 'Starting makes the task yours and opens the battery bay.',
  },
  revoked: {
    title: 'This swap is no longer yours',
    message:
      'Someone else closed or took over the task. Close the bay and lock the vehicle before you leave.',
  },
  bay: {
    open: 'Battery bay open',
    manual: 'Bay not confirmed open',
    openAgain: 'Open the bay again',
  },
  replace: {
    title: 'Swap the battery',
    message:
      'Fit a charged one, close the bay, then tap Done to lock the vehicle.',
  },
  openManually: 'Open by hand instead',
  finishManually: 'Finish by hand',
  manualHint: {
    open: 'Or open the bay yourself, swap the battery and finish by hand.',
    lock: 'Check the lock and the battery bay yourself before you finish by hand.',
  },
  summary: {
    title: 'Swap completed',
    locked: 'Locked',
    lockUnconfirmed: 'Lock not confirmed',
    checkLock: 'Check the lock before you leave.',
    lockNow: 'Lock over Bluetooth',
    currentState: 'Current state',
    stateNotSaved: 'The new state could not be saved. Set it in the profile.',
    scanNext: 'Scan next vehicle',
  },
  next: {
    title: 'Next nearest swap',
    none: 'No other swaps are waiting for you in this depot.',
  },
};
