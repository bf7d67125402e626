import {randomUUID} from 'node:crypto';
import {startEmulators} from '../../emulators/startEmulators';
import type {FleetFeed} from '../../seed/readFleetFeed';
import {seedEmulators} from '../../seed/seedEmulators';
import type {PreviewConfig} from '../previewConfig';
import {getPreviewUrl, startPreviewServer} from './startPreviewServer';
import {warmFunctions} from './warmFunctions';

export interface PreviewEnvironment {
  url: string;
  stop(): Promise<void>;
}

async function prepareEmulators(
  basePort: number,
  feed?: FleetFeed,
): Promise<PreviewConfig> {
  const [{userPosition}] = await Promise.all([
    seedEmulators(basePort, feed),
    warmFunctions(basePort),
  ]);
  return {basePort, environmentId: randomUUID(), userPosition};
}

/** Starts seeded emulators and the server of the browser preview. */
export async function startPreviewEnvironment(
  basePort: number,
  feed?: FleetFeed,
): Promise<PreviewEnvironment> {
  const emulators = await startEmulators(basePort);
  const config = prepareEmulators(basePort, feed);
  const [server] = await Promise.all([
    startPreviewServer(basePort, config),
    config,
  ]);
  return {
    url: getPreviewUrl(basePort),
    async stop() {
      await Promise.all([server.stop(), emulators.stop()]);
    },
  };
}
