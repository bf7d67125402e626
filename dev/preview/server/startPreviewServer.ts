import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';
import {promisify} from 'node:util';
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import {EMULATOR_HOST, getEmulatorPorts} from '../../emulators/emulatorPorts';
import {renderVehiclePhoto} from '../../seed/renderVehiclePhoto';
import {
  CAMERA_PHOTO_PATH,
  MAP_TILES_PATH,
  PREVIEW_CONFIG_PATH,
  type PreviewConfig,
} from '../previewConfig';
import {createWebpackConfig} from './createWebpackConfig';

const DIRECTORY_BY_URL_PATH = {
  '/': 'dev/preview/public',
  '/fonts/inter': 'node_modules/@expo-google-fonts/inter',
  '/fonts/ionicons': 'node_modules/@react-native-vector-icons/ionicons/fonts',
  '/fonts/material':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  '/leaflet': 'node_modules/leaflet/dist',
  [MAP_TILES_PATH]: 'node_modules/@mapbox/mvt-fixtures/real-world/chicago',
};

export interface PreviewServer {
  stop(): Promise<void>;
}

export function getPreviewUrl(basePort: number): string {
  return `http://${EMULATOR_HOST}:${getEmulatorPorts(basePort).preview}`;
}

async function sendCameraPhoto(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const variantIndex = Number(request.url?.match(/index=(\d{1,6})/)?.[1] ?? 0);
  const photo = await renderVehiclePhoto('scooter', variantIndex);
  response.setHeader('Content-Type', 'image/jpeg').end(photo);
}

/** Resolves after the first build. A page that opens earlier waits for `config`. */
export async function startPreviewServer(
  basePort: number,
  config: Promise<PreviewConfig>,
): Promise<PreviewServer> {
  async function sendConfig(_: IncomingMessage, response: ServerResponse) {
    const body = JSON.stringify(await config);
    response.setHeader('Content-Type', 'application/json').end(body);
  }

  const compiler = webpack(createWebpackConfig());
  const firstBuild = new Promise(resolve =>
    compiler.hooks.done.tap('startPreviewServer', resolve),
  );
  const server = new WebpackDevServer(
    {
      host: EMULATOR_HOST,
      port: getEmulatorPorts(basePort).preview,
      hot: false,
      compress: false,
      client: {
        logging: 'warn',
        overlay: {errors: true, warnings: false, runtimeErrors: false},
      },
      static: Object.entries(DIRECTORY_BY_URL_PATH).map(
        ([publicPath, directory]) => ({
          publicPath,
          directory: path.resolve(directory),
          serveIndex: false,
          watch: false,
        }),
      ),
      setupMiddlewares: middlewares => [
        ...middlewares,
        {path: PREVIEW_CONFIG_PATH, middleware: sendConfig},
        {path: CAMERA_PHOTO_PATH, middleware: sendCameraPhoto},
      ],
    },
    compiler,
  );
  await server.start();
  await firstBuild;

  return {
    async stop() {
      await server.stop();
      // Closing the compiler writes the filesystem cache.
      await promisify(compiler.close).call(compiler);
    },
  };
}
