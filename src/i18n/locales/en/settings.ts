export const settings = {
  title: 'Settings',
  work: 'Work',
  depotPicker: {
    title: 'Branch and depot',
    noDepots: 'No depot in this branch yet.',
    offline: 'Offline: a depot shows what this phone last stored for it.',
  },
  theme: {
    title: 'Theme',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    title: 'Language',
    system: 'Same as phone',
  },
  permissions: {
    title: 'Permissions',
    allowed: 'Allowed',
    allow: 'Allow',
    location: {
      name: 'Location',
      purpose: 'Radar and nearest tasks',
    },
    camera: {
      name: 'Camera',
      purpose: 'Scanning and photos',
    },
    notifications: {
      name: 'Notifications',
      purpose: 'New and due tasks',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'The offline keys and the stored fleet are removed from this phone. You need a connection to sign in again.',
    unsent_one:
      '{{count, number}} change has not been sent. It stays on this phone and sends the next time you sign in here.',
    unsent_other:
      '{{count, number}} changes have not been sent. They stay on this phone and send the next time you sign in here.',
    confirm: 'Yes, sign out',
    stay: 'Stay signed in',
  },
};
