export const recovery = {
  renderError: {
    title: 'This screen stopped working',
    message: 'Your work is safe on this phone and keeps syncing.',
    retry: 'Back to Home',
  },
  storageError: {
    title: 'Cannot open your saved work',
    message:
      'Nothing was deleted. Free up some space or restart the phone, then try again.',
    retry: 'Try again',
  },
};
