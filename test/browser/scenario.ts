import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {AdminConnection} from '../../dev/emulators/connectAdmin';
import type {Phone, PhoneOptions} from './openPhone';

export interface ScenarioContext extends Phone {
  /** Bypasses the rules. Firestore writes are reverted after the scenario. */
  admin: AdminConnection;
  /** Saves the first phone's screen as `<name>.png`. */
  capture(name: string): Promise<void>;
  /** Opens another phone. */
  openPhone(options: PhoneOptions): Promise<Phone>;
}

/** A screenshot scene or an end-to-end journey. */
export interface Scenario {
  name: string;
  options: PhoneOptions;
  run(context: ScenarioContext): Promise<void>;
}

const registeredScenarios: Scenario[] = [];

function registerScenario(
  name: string,
  options: PhoneOptions,
  run: Scenario['run'],
): void {
  registeredScenarios.push({name, options, run});
}

export {registerScenario as journey, registerScenario as scene};

/** A file that cannot be loaded becomes a failing scenario, so the others still run. */
function loadFile(filePath: string): Scenario[] {
  try {
    require(filePath);
  } catch (error) {
    registerScenario('loads', {user: null}, () => Promise.reject(error));
  }
  return registeredScenarios.splice(0);
}

/** Returns the scenarios whose `<file>: <name>` matches the regular expression `pattern`. */
export function loadScenarios(
  directory: string,
  fileSuffix: string,
  pattern = '',
): Scenario[] {
  const scenarios = readdirSync(directory)
    .filter(fileName => fileName.endsWith(fileSuffix))
    .flatMap(fileName =>
      loadFile(path.join(directory, fileName)).map(scenario => ({
        ...scenario,
        name: `${path.basename(fileName, fileSuffix)}: ${scenario.name}`,
      })),
    )
    .filter(({name}) => new RegExp(pattern, 'i').test(name));
  if (scenarios.length === 0) {
    throw new Error(
      `Nothing in ${path.relative('', directory)}/*${fileSuffix} matches "${pattern}"`,
    );
  }
  return scenarios;
}
