export const lock = {
  button: 'Lock / Unlock',
  subtitle: '{{type}} · over Bluetooth',
  openSettings: 'Open Settings',
  failureToast: '{{code}}: {{message}}',
  actions: {
    lock: {
      label: 'Lock',
      confirm: 'Lock anyway',
      title: 'Lock {{code}}',
      running: 'Locking {{code}}',
      confirmed: '{{code}} locked',
    },
    unlock: {
      label: 'Unlock',
      confirm: 'Unlock anyway',
      title: 'Unlock {{code}}',
      running: 'Unlocking {{code}}',
      confirmed: '{{code}} unlocked',
    },
    open_battery: {
      label: 'Open battery bay',
      confirm: 'Open anyway',
      title: 'Open {{code}} bay',
      running: 'Opening {{code}} bay',
      confirmed: '{{code}} battery bay open',
    },
    ring: {
      label: 'Ring',
      confirmed: '{{code}} is ringing',
    },
  },
  steps: {
    scanning: {
      pending: 'Find the vehicle',
      active: 'Looking for the vehicle',
      complete: 'Vehicle found',
    },
    connecting: {
      pending: 'Connect',
      active: 'Connecting',
      complete: 'Connected',
    },
    confirming: {
      pending: 'Get confirmation',
      active: 'Waiting for the vehicle to confirm',
      complete: 'Confirmed by the vehicle',
    },
  },
  rented: {
    message: 'This vehicle is rented.',
    hint: 'A customer may be using it. Go on only if you can see that it is parked.',
  },
  keys: {
    loading: 'Checking offline keys',
    missing: 'No offline keys on this phone',
    valid: 'Offline keys valid until {{expiry}}',
    expired: 'Offline keys expired {{expiry}}',
  },
  failures: {
    radioOff: {
      message: 'Bluetooth is off.',
      hint: 'Turn it on, then retry. It also works in airplane\u00A0mode.',
    },
    radioUnsupported: {
      message: 'This phone cannot use Bluetooth locks.',
      hint: 'Use a phone with Bluetooth Low Energy.',
    },
    permissionDenied: {
      message: 'Bluetooth access is not allowed.',
      hint: 'Allow Bluetooth or Nearby devices for Fleetwright, then retry.',
    },
    locationOff: {
      message: 'Location is off.',
      hint: 'This phone needs it to find Bluetooth devices. Turn it on, then retry.',
    },
    scanThrottled: {
      message: 'The phone could not start a search.',
      hint: 'This happens after many tries in a row. Wait 30 seconds, then retry.',
    },
    busy: {
      message: 'Bluetooth is still busy.',
      hint: 'The previous command is finishing. Retry in a few seconds.',
    },
    noLock: {
      message: 'This vehicle has no Bluetooth lock.',
      hint: 'If one is fitted, ask your supervisor to have it registered.',
    },
    noKey: {
      message: 'Go online once to refresh keys.',
      hint: 'This phone has no key for this vehicle yet. Keys download as soon as you have signal.',
    },
    keyExpired: {
      message: 'Go online once to refresh keys.',
      hint: 'The vehicle says that your key has expired. New keys download as soon as you have signal.',
    },
    keyRejected: {
      message: 'The vehicle did not accept your key.',
      hint: 'Go online once to refresh keys. If it happens again, tell your supervisor.',
    },
    noResponse: {
      message: 'Vehicle did not respond – try closer.',
      hint: 'Stand right next to it. A vehicle with a flat battery may not answer.',
    },
    unconfirmed: {
      message: 'Vehicle did not respond – try closer.',
      hint: 'The command may have arrived, but it was not confirmed. Check the vehicle before you leave.',
    },
    moving: {
      message: 'The vehicle is moving.',
      hint: 'It refused, to keep its rider safe. Retry once it stands still.',
    },
    jammed: {
      message: 'The mechanism is stuck.',
      hint: 'Clear anything that blocks it, then retry. If it stays stuck, report the damage.',
    },
    bayOpen: {
      message: 'The battery bay is still open.',
      hint: 'Close it firmly, then retry. If it does not latch, report the damage.',
    },
    unsupportedAction: {
      message: 'This vehicle cannot do that over Bluetooth.',
      hint: 'Its lock does not have this function.',
    },
  },
  settings: {
    title: 'Bluetooth lock',
    bluetooth: 'Bluetooth',
    ready: 'Ready',
    turnOn: 'Turn on',
    allowBluetooth: 'Allow Bluetooth',
    radio: {
      on: 'On and allowed',
      off: 'Allowed, but turned off',
      unauthorized: 'Not allowed',
      unsupported: 'Not available on this phone',
      unknown: 'Checking',
    },
    offlineKeys: 'Offline keys',
    keys: {
      loading: 'Checking',
      missing: 'None for this depot',
      valid: 'Valid until {{expiry}}',
      expired: 'Expired {{expiry}}',
    },
    refresh: 'Refresh',
    refreshKeys: 'Refresh keys',
    refreshed: 'Keys refreshed',
    refreshFailed: 'Keys could not be refreshed. Try again.',
  },
};
