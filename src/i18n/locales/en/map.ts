export const map = {
  search: {
    label: 'Search vehicle code',
    clear: 'Clear search',
    noMatchTitle: 'No vehicle with this code',
    noMatchMessage: 'Check the code, or use Scan to look in your other depots.',
  },
  vehicle: {
    battery: 'battery {{percent}}',
    batteryUnknown: 'battery unknown',
    noPosition: 'No position',
    removed: 'No longer in this depot',
  },
  inViewCount: '{{value, number}} in view',
  matchingCount_one: '{{count, number}} matching',
  matchingCount_other: '{{count, number}} matching',
  showVehicles: 'Go to vehicles',
  radar: 'Open radar',
  location: {
    center: 'Go to my location',
    marker: 'Your location',
    searching: 'Looking for your location…',
    openSettings: 'Open Settings',
    denied: {
      title: 'Allow location',
      message:
        'To see where you are on the map, open Settings and let Fleetwright use your location.',
    },
    servicesOff: {
      title: 'Location is off',
      message:
        'Turn on location on this phone to see where you are on the map.',
    },
  },
  filter: {
    title: 'Filters',
    active_one: 'Filters, {{count, number}} active',
    active_other: 'Filters, {{count, number}} active',
    lowBattery: 'Under {{percent}}',
    stateCategory: 'State',
    battery: 'Battery',
    batteryRange: '{{min}} to {{max}}',
    anyBattery: 'Any level',
    taskCategory: 'Open task',
    noTaskFilter: 'With or without a task',
    anyTask: 'Any open task',
    vehicleType: 'Vehicle type',
    reset: 'Reset',
    show_one: 'Show {{count, number}} vehicle',
    show_other: 'Show {{count, number}} vehicles',
  },
  list: {
    title: 'Vehicles',
    filteredTitle: 'Matching vehicles',
    stackTitle: '{{value, number}} vehicles here',
    scope: {
      inView: 'In view · {{value, number}}',
      depot: 'Whole depot · {{value, number}}',
    },
    emptyTitle: 'No vehicles here',
    emptyMessage: 'Move the map, or list the whole depot.',
    select: 'Select',
    selectAll: 'Select all',
    selectFirst: 'Select first {{value, number}}',
    clearSelection: 'Clear selection',
    selectedCount_one: '{{count, number}} selected',
    selectedCount_other: '{{count, number}} selected',
    selectionLimit:
      'You can act on up to {{value, number}} vehicles at a time.',
    actOnAll: 'Act on all {{value, number}}',
    actOnSelected_one: 'Act on {{count, number}} vehicle',
    actOnSelected_other: 'Act on {{count, number}} vehicles',
  },
  status: {
    loading: 'Loading vehicles…',
    notLoaded: {
      title: 'This depot is not on your phone yet',
      message: 'Its vehicles load as soon as you are back online.',
    },
    empty: {
      title: 'No vehicles in this depot',
      message: 'Vehicles appear here as soon as your operator adds them.',
    },
    noMatch: {
      title: 'No vehicles match',
      message: 'Your filters hide every vehicle.',
    },
    noPositions: {
      title: 'No positions yet',
      message:
        'None of these vehicles has reported where it is. Find them in the list or by code.',
    },
    resetFilters: 'Reset filters',
  },
};
