import {setTimeout as sleep} from 'node:timers/promises';
import {SimpleFaker} from '@faker-js/faker';
import {runScript} from '../../scripts/runScript';
import {VEHICLE_TYPES} from '../../src/domain/vehicleTypes';
import {installPhoneGlobals} from '../support/installPhoneGlobals';
import {createTestDepot} from '../support/testDepot';
import {startFaultyPhone} from './faultyPhone';
import {findViolations} from './findViolations';
import {createJournal, formatCounts} from './journal';
import {performRandomAction} from './userActions';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const ACTION_COUNT = Number(process.env.FAULT_ACTION_COUNT ?? 1000);
const VEHICLE_COUNT = 16;
const MAX_ACTION_INTERVAL_MS = 160;
const FAULT_PROBABILITY = 0.2;

function createRandom(streamIndex: number) {
  const random = new SimpleFaker();
  random.seed([SEED, streamIndex]);
  return random;
}

runScript(async () => {
  if (!Number.isInteger(SEED) || !Number.isInteger(ACTION_COUNT)) {
    throw new Error('FAULT_SEED and FAULT_ACTION_COUNT must be integers');
  }
  installPhoneGlobals();
  const random = createRandom(0);
  const journal = createJournal();
  const depot = await createTestDepot();
  for (let index = 0; index < VEHICLE_COUNT; index++) {
    await depot.addVehicle({
      code: `FW-${index}`,
      type: VEHICLE_TYPES[index % VEHICLE_TYPES.length],
    });
  }
  const phones = [];
  for (const role of ['supervisor', 'supervisor', 'technician']) {
    phones.push(
      await startFaultyPhone(
        await depot.addUser({role}),
        journal,
        createRandom(phones.length + 1),
      ),
    );
  }

  while (journal.commandsById.size < ACTION_COUNT) {
    const phone = random.helpers.arrayElement(phones);
    await performRandomAction(phone, random);
    if (random.datatype.boolean(FAULT_PROBABILITY)) {
      await phone.injectFault(random);
    }
    await sleep(random.number.int(MAX_ACTION_INTERVAL_MS));
  }
  await Promise.all(phones.map(phone => phone.drainOutbox()));

  const {violations, outcomeCounts} = await findViolations(
    depot,
    phones,
    journal,
  );
  violations.forEach(violation => console.error(violation));
  console.log(`faults: ${formatCounts(journal.faultCounts)}`);
  console.log(
    `seed ${SEED}: ${journal.commandsById.size} actions, ${formatCounts(outcomeCounts)}, ${violations.length} violations`,
  );
  return violations.length === 0 ? 0 : 1;
});
