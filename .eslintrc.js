const DEV_CODE = ['**/dev/**', '**/test/**', '**/bench/**'];

const SERVICE_LIBRARIES = [
  'firebase',
  'firebase/*',
  '!**/services/firebase',
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-ble-plx',
  'react-native-encrypted-storage',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-vision-camera*',
];

/** Forbids `files` from importing the named `layers` of src/ and the `packages`. */
function restrictImports(files, layers, packages) {
  const layerPatterns = layers.map(layer => `../**/${layer}/**`);
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [...packages, ...layerPatterns, ...DEV_CODE]},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/', 'vendor/'],
  rules: {
    'react-native/no-color-literals': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['test/**'], env: {jest: true, node: true}},
    restrictImports(['index.js', 'App.tsx', 'src/**'], [], SERVICE_LIBRARIES),
    restrictImports(['src/features/**'], ['app'], SERVICE_LIBRARIES),
    restrictImports(['src/store/**'], ['app', 'features'], SERVICE_LIBRARIES),
    restrictImports(['src/services/**'], ['app', 'features', 'store'], []),
    restrictImports(
      ['src/shared/**', 'src/theme/**', 'src/i18n/**'],
      ['app', 'features', 'store'],
      SERVICE_LIBRARIES,
    ),
    restrictImports(
      ['src/domain/**', 'functions/src/**'],
      ['app', 'features', 'store', 'services', 'shared', 'theme', 'i18n'],
      [...SERVICE_LIBRARIES, 'react', 'react-native'],
    ),
  ],
};
