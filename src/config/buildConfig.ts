import Config from 'react-native-config';

function readRequiredSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} was not set in .env when the app was built`);
  }
  return value;
}

export function readFirebaseOptions() {
  return {
    apiKey: readRequiredSetting('FIREBASE_API_KEY'),
    projectId: readRequiredSetting('FIREBASE_PROJECT_ID'),
    appId: readRequiredSetting('FIREBASE_APP_ID'),
  };
}

export function hasGoogleMapsApiKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY);
}
