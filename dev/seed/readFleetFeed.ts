import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {parseFeedVehicles, type FeedVehicle} from './feed/parseFeedVehicles';

export interface FleetFeed {
  name: string;
  vehicles: FeedVehicle[];
}

/** A vehicle feed has no system name, so `new_york.json` becomes "New York". */
function getFleetName(feedPath: string): string {
  return path
    .parse(feedPath)
    .name.split(/[\s_-]+/)
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

function describeFailure(error: NodeJS.ErrnoException): string {
  if (error.code === 'ENOENT') {
    return 'the file does not exist';
  }
  // A JSON error quotes the input, which can hold line breaks and binary data.
  const message = error.message.replace(/[\s\p{Cc}]+/gu, ' ');
  return error instanceof SyntaxError
    ? `the file is not valid UTF-8 JSON (${message})`
    : message;
}

/**
 * Reads a GBFS `free_bike_status` (1.x, 2.x) or `vehicle_status` (3.0) file.
 * Rejects with a one-line message that names the cause.
 */
export async function readFleetFeed(feedPath: string): Promise<FleetFeed> {
  try {
    const text = new TextDecoder().decode(await readFile(feedPath));
    return {
      name: getFleetName(feedPath),
      vehicles: parseFeedVehicles(JSON.parse(text)),
    };
  } catch (error) {
    throw new Error(
      `Cannot read the fleet feed ${feedPath}: ${describeFailure(error as Error)}`,
    );
  }
}
