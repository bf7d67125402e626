import {setInterval} from 'node:timers/promises';
import {base, Faker} from '@faker-js/faker';
import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {parseVehicle} from '../../src/domain/documents/vehicleDocument';
import type {LatLng} from '../../src/domain/geo';
import {SECOND_MS} from '../../src/domain/time';
import type {Vehicle} from '../../src/domain/vehicle';
import {connectAdmin} from '../emulators/connectAdmin';
import {advanceTelemetry} from './advanceTelemetry';
import {readStreetPositions} from './chicago/readStreetPositions';
import {SHOWCASE_CODES} from './showcaseVehicles';

const REPORT_INTERVAL_MS = 10 * SECOND_MS;
const REPORTS_PER_QUEUE = 6;

interface Tracker {
  vehicle: Vehicle;
  /** Null before the first report and after an arrival. */
  destination: LatLng | null;
}

async function fetchTrackers(firestore: Firestore): Promise<Tracker[]> {
  const fixedCodes: string[] = Object.values(SHOWCASE_CODES);
  const {docs} = await firestore.collection('vehicles').get();
  return docs.flatMap(document => {
    const vehicle = parseVehicle(document.id, document.data());
    return vehicle?.position &&
      vehicle.stateId !== 'lost' &&
      !fixedCodes.includes(vehicle.code)
      ? {vehicle, destination: null}
      : [];
  });
}

function isActive({vehicle}: Tracker): boolean {
  return (
    vehicle.rentalStatus === 'rented' || vehicle.chargeStatus === 'charging'
  );
}

function getDepotPositions(trackers: Tracker[], depotId: string): LatLng[] {
  return trackers
    .filter(({vehicle}) => vehicle.depotId === depotId)
    .flatMap(({vehicle}) => vehicle.position ?? []);
}

/** Moves the first trackers of `queue` to its end, and returns them. */
function rotateQueue(queue: Tracker[]): Tracker[] {
  const trackers = queue.splice(0, REPORTS_PER_QUEUE);
  queue.push(...trackers);
  return trackers;
}

async function runSimulation(
  firestore: Firestore,
  signal: AbortSignal,
): Promise<void> {
  const faker = new Faker({locale: base, seed: 1});
  const streetPositions = readStreetPositions();
  const trackers = await fetchTrackers(firestore);
  // The queue of active vehicles is shorter, so they report more often.
  const queues = [
    trackers.filter(isActive),
    trackers.filter(tracker => !isActive(tracker)),
  ];

  for await (const serverTime of setInterval(
    REPORT_INTERVAL_MS,
    FieldValue.serverTimestamp(),
    {signal},
  )) {
    const batch = firestore.batch();
    for (const tracker of queues.flatMap(rotateQueue)) {
      const {vehicle} = tracker;
      const destination =
        tracker.destination ??
        faker.helpers.arrayElement(
          getDepotPositions(trackers, vehicle.depotId),
        );
      const {batteryPct, position} = advanceTelemetry(
        vehicle,
        destination,
        streetPositions,
      );
      tracker.destination = position === vehicle.position ? null : destination;
      tracker.vehicle = {...vehicle, batteryPct, position};
      batch.update(firestore.doc(`vehicles/${vehicle.id}`), {
        ...position,
        batteryPct,
        lastSeenAt: serverTime,
        updatedAt: serverTime,
      });
    }
    await batch.commit();
  }
}

/** Writes tracker readings to the seeded vehicles. Returns a stop function. */
export function startTelemetrySimulation(
  basePort: number,
): () => Promise<void> {
  const admin = connectAdmin(basePort);
  const controller = new AbortController();
  const finished = runSimulation(admin.firestore, controller.signal)
    .catch((error: Error) => {
      if (!controller.signal.aborted) {
        console.error(`The telemetry simulation stopped: ${error.message}`);
      }
    })
    .finally(admin.close);
  return () => {
    controller.abort();
    return finished;
  };
}
