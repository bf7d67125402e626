import {rm} from 'node:fs/promises';
import path from 'node:path';
import {connectAdmin} from '../../dev/emulators/connectAdmin';
import {
  findFreeBasePort,
  getConfiguredBasePort,
} from '../../dev/emulators/portAllocation';
import {PREVIEW_CONFIG_PATH} from '../../dev/preview/previewConfig';
import {
  startPreviewEnvironment,
  type PreviewEnvironment,
} from '../../dev/preview/server/startPreviewEnvironment';
import {getPreviewUrl} from '../../dev/preview/server/startPreviewServer';
import {launchChromium} from './launchChromium';
import {printResult} from './reportResults';
import {runScenario, type ScenarioResult} from './runScenario';
import type {Scenario} from './scenario';
import {snapshotFirestore} from './snapshotFirestore';
import type {Variant} from './variants';

interface RunOptions {
  variants: Variant[];
  /** Uses the running `npm run dev` instead of new emulators. */
  shouldAttach: boolean;
  outputDirectory: string;
}

async function attachToEnvironment(
  basePort: number,
): Promise<PreviewEnvironment> {
  const url = getPreviewUrl(basePort);
  await fetch(url + PREVIEW_CONFIG_PATH).catch(() => {
    throw new Error(
      `--attach found no preview at ${url}. Start \`npm run dev\` first.`,
    );
  });
  return {url, stop: async () => {}};
}

/** Runs each scenario in each variant, always from the same Firestore data. */
export async function runScenarios(
  scenarios: Scenario[],
  {variants, shouldAttach, outputDirectory}: RunOptions,
): Promise<ScenarioResult[]> {
  const browser = await launchChromium();
  const basePort = shouldAttach
    ? getConfiguredBasePort()
    : await findFreeBasePort();
  const preview = shouldAttach
    ? await attachToEnvironment(basePort)
    : await startPreviewEnvironment(basePort);
  const admin = connectAdmin(basePort);
  const environment = {
    admin,
    browser,
    previewUrl: preview.url,
    outputDirectory,
  };
  const restoreFirestore = await snapshotFirestore(admin.firestore);
  await rm(path.join(outputDirectory, 'failures'), {
    recursive: true,
    force: true,
  });

  const results: ScenarioResult[] = [];
  for (const variant of variants) {
    for (const scenario of scenarios) {
      const result = await runScenario(scenario, variant, environment);
      printResult(result);
      results.push(result);
      await restoreFirestore();
    }
  }

  await Promise.all([browser.close(), admin.close()]);
  await preview.stop();
  return results;
}
