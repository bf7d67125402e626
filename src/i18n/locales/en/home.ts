export const home = {
  updated: 'Updated {{time}}',
  switchDepot: 'Switch depot. {{depot}}, {{caption}}',
  kpis: {
    availability: 'Fleet availability',
    battery: 'Average state of charge',
    openTasks: 'Vehicles with open tasks',
    availableOfActive_one:
      '{{availableCount, number}} of {{count, number}} vehicle',
    availableOfActive_other:
      '{{availableCount, number}} of {{count, number}} vehicles',
    noVehicles: 'No vehicles yet',
    allRetired: 'Every vehicle is retired',
    notLoaded: 'Not loaded yet',
    errorTitle: 'Latest figures',
  },
  shortcuts: {
    map: 'Map',
    tasks: 'Open Tasks',
    mineCount_one: '{{count, number}} yours',
    mineCount_other: '{{count, number}} yours',
    openCount_one: '{{count, number}} open',
    openCount_other: '{{count, number}} open',
  },
  damageReview: {
    none: 'No reports waiting',
    oldest: 'oldest {{age}}',
  },
  breakdown: {
    title: 'Fleet by state',
  },
  subset: {
    unavailable: 'Unavailable',
    available: 'Available',
    battery: 'State of charge',
    lowestFirst: 'Lowest first',
    emptyMessage: 'No vehicle in {{depot}} is in this group right now.',
  },
};
