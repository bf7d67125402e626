import path from 'node:path';
import webpack, {type Configuration} from 'webpack';

/** Packages that are published with JSX or with uncompiled worklets. */
const UNCOMPILED_PACKAGES =
  /node_modules[\\/]react-native-(animatable|gesture-handler|raw-bottom-sheet|reanimated|reanimated-carousel|worklets)[\\/]/;

const BABEL_LOADER = {
  loader: 'babel-loader',
  options: {
    babelrc: false,
    configFile: false,
    retainLines: true,
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          dev: false,
          disableImportExportTransform: true,
          enableBabelRuntime: false,
          unstable_transformProfile: 'hermes-stable',
        },
      ],
    ],
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  },
};

export function createWebpackConfig(): Configuration {
  return {
    mode: 'development',
    entry: './dev/preview/index.ts',
    output: {publicPath: '/', pathinfo: false},
    // With `retainLines`, stack traces name the source file and line.
    devtool: 'eval',
    cache: {
      type: 'filesystem',
      cacheDirectory: path.resolve('build', 'webpack-cache'),
      buildDependencies: {config: [__filename]},
      idleTimeoutForInitialStore: 0,
    },
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // `.web.js` selects the web builds of libraries. The app has none.
      extensions: ['.web.js', '.js', '.ts', '.tsx', '.json'],
    },
    module: {
      rules: [
        {
          test: /\.js$/,
          type: 'javascript/auto',
          resolve: {fullySpecified: false},
        },
        {test: /\.(jpg|png)$/, type: 'asset/inline'},
        {test: /\.tsx?$/, exclude: /node_modules/, use: BABEL_LOADER},
        {test: /\.[jt]sx?$/, include: UNCOMPILED_PACKAGES, use: BABEL_LOADER},
        {
          // The preview runs the same Firebase builds as the phone.
          include: /node_modules[\\/]@?firebase[\\/]/,
          resolve: {conditionNames: ['react-native', '...']},
        },
      ],
    },
    plugins: [new webpack.DefinePlugin({__DEV__: true, 'process.env': '({})'})],
    // These libraries import optional and native-only modules that they do not use here.
    ignoreWarnings: [{module: /vector-icons|element-dropdown/}],
    watchOptions: {ignored: /node_modules/, aggregateTimeout: 300},
    infrastructureLogging: {level: 'warn'},
    stats: 'errors-warnings',
  };
}
