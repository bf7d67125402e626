export const radar = {
  title: 'Radar',
  next: 'Next',
  go: 'Go',
  rank: '{{rank, number}} of {{total, number}}',
  accuracy: 'GPS\u00A0±{{distance}}',
  northUp: 'No compass: north is up',
  arrived: 'You’re here',
  lookFor: 'Look for {{code}}',
  allowLocation: 'Allow location',
  openSettings: 'Open Settings',
  openList: 'Show the task list',
  openMap: 'Open the map',
  filters: {
    label: 'Only',
    remove: 'Remove filter: {{filter}}',
    clear: 'Clear filters',
  },
  direction: {
    ahead: 'Straight ahead',
    aheadRight: 'Ahead, to your right',
    right: 'To your right',
    behindRight: 'Behind, to your right',
    behind: 'Behind you',
    behindLeft: 'Behind, to your left',
    left: 'To your left',
    aheadLeft: 'Ahead, to your left',
    north: 'To the north',
    northEast: 'To the north-east',
    east: 'To the east',
    southEast: 'To the south-east',
    south: 'To the south',
    southWest: 'To the south-west',
    west: 'To the west',
    northWest: 'To the north-west',
  },
  northInitial: 'N',
  summary: {
    distance: '{{distance}} away',
    denied: 'No location',
    servicesOff: 'Location off',
    searching: 'Locating…',
    noTasks: 'No tasks',
    noMatch: 'No match',
    noPosition: 'No target',
  },
  idle: {
    denied: {
      title: 'The radar needs your location',
      message:
        'It points you to the nearest open task. Your operator never sees your location.',
    },
    servicesOff: {
      title: 'Location is switched off',
      message: 'Switch on location services to find the nearest open task.',
    },
    searching: {
      title: 'Finding your position…',
      message:
        'Underground or indoors, move towards open sky. The task list works without GPS.',
    },
    loading: {
      title: 'Loading tasks…',
      message: 'The radar starts as soon as this depot has loaded.',
    },
    notLoaded: {
      title: 'Tasks not loaded yet',
      message:
        'Go online once to load this depot. After that the radar works offline.',
    },
    noTasks: {
      title: 'No open tasks.',
      message: 'The radar points to the next task as soon as there is one.',
    },
    noMatch: {
      title: 'No task matches your filters',
      message: 'The radar uses the same filters as Open Tasks.',
    },
    noPosition: {
      title: 'Nothing to point to',
      message:
        'The remaining tasks are on vehicles with no position. You can still open them from the list.',
    },
  },
};
