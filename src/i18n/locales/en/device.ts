export const device = {
  next: 'Next',
  mapUnavailable: {
    title: 'Map not available',
    message:
      'Maps are not set up in this version of the app. Use search or the list to find a vehicle.',
  },
};
