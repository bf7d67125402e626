export const scan = {
  hint: {
    single: 'Point at the vehicle’s QR code',
    continuous: 'Scan one vehicle after another',
  },
  mode: {
    label: 'Scan mode',
    single: 'One vehicle',
    continuous: 'Several',
  },
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  scanAnother: 'Scan another',
  show: 'Show {{code}}',
  camera: {
    requestable: {
      title: 'Scan with the camera',
      message: 'Allow the camera to read QR codes, or type the code below.',
      action: 'Allow camera',
    },
    blocked: {
      title: 'Camera access is off',
      message:
        'Allow the camera for Fleetwright in Settings, or type the code below.',
      action: 'Open Settings',
    },
    unavailable: {
      title: 'Camera not available',
      message: 'This phone’s camera could not be started. Type the code below.',
      action: 'Try again',
    },
  },
  entry: {
    label: 'Vehicle code',
    placeholder: 'Type a vehicle code',
    clear: 'Clear code',
    submit: 'Find vehicle',
    matches_one: '{{count, number}} match',
    matches_other: '{{count, number}} matches',
    keepTyping: 'Keep typing',
  },
  loadingDepot: {
    title: 'Loading this depot',
    message: 'The vehicle shows as soon as the depot is on your phone.',
  },
  lookup: {
    loading: {
      title: 'Looking for {{code}}',
      message: 'Checking all your depots…',
    },
    offline: {
      title: '{{code}} is not in {{depot}}',
      message: 'You are offline, so only this depot could be checked.',
    },
    notLoaded: {
      title: '{{code}} could not be checked',
      message: '{{depot}} is not on your phone yet. Go online once to load it.',
    },
    failed: {
      title: '{{code}} is not in {{depot}}',
      message: 'Your other depots could not be checked.',
    },
    unknown: {
      title: 'Unknown code',
      message: 'No vehicle in your depots has the code {{code}}.',
    },
    unreadable: {
      title: 'Not a vehicle code',
      message: 'Scan or type the code printed on the vehicle.',
    },
    match: '{{code}} belongs to {{depot}}',
    switch: 'Switch to {{depot}}',
  },
  batch: {
    emptyTitle: 'No vehicles yet',
    emptyMessage:
      'Collect vehicles, then set a state or create a task for all of them.',
    title_one: '{{count, number}} vehicle scanned',
    title_other: '{{count, number}} vehicles scanned',
    keepScanning: 'Scan more to add them',
    added: '{{code}} added',
    duplicate: '{{code}} is already in the list',
    notAdded: '{{code}} was not added',
    full: 'The list is full at {{maxCount, number}} vehicles. Act on these, then scan the rest.',
    remove: 'Remove {{code}}',
    removed: '{{code}} removed',
    clear: 'Clear',
    cleared: 'List cleared.',
  },
};
