import {buildSeedData} from '../../../dev/seed/buildSeedData';
import {parseDamageReport} from '../../../src/domain/documents/damageReportDocument';
import {parseDepot} from '../../../src/domain/documents/organizationDocuments';
import {parseTask} from '../../../src/domain/documents/taskDocument';
import {parseVehicle} from '../../../src/domain/documents/vehicleDocument';

export const NOW = Date.UTC(2026, 5, 1, 15);

const STREET_GRID = Array.from({length: 150 * 60}, (_, index) => ({
  lat: 41.7801 + Math.floor(index / 60) * 0.001,
  lng: -87.6601 + (index % 60) * 0.0013,
}));

function convertDatesToTimestamps(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value instanceof Date ? {toMillis: () => value.getTime()} : value,
    ]),
  );
}

/** Builds the seed on a street grid and reads it with the app's parsers. */
export function buildParsedSeed(feed?) {
  const data = buildSeedData({now: NOW, streetPositions: STREET_GRID, feed});
  const parseCollection = (name, parse) =>
    [...data.documents]
      .filter(([path]) => path.startsWith(`${name}/`))
      .map(([path, fields]) =>
        parse(path.split('/')[1], convertDatesToTimestamps(fields)),
      );
  return {
    ...data,
    depots: parseCollection('depots', parseDepot),
    vehicles: parseCollection('vehicles', parseVehicle),
    tasks: parseCollection('tasks', parseTask),
    reports: parseCollection('damageReports', parseDamageReport),
    rentals: parseCollection('rentals', (_id, fields) => fields),
  };
}
