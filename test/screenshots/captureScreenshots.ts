import {rm} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {runScript} from '../../scripts/runScript';
import {printSummary} from '../browser/reportResults';
import {runScenarios} from '../browser/runScenarios';
import {loadScenarios} from '../browser/scenario';
import {getVariant, VARIANTS} from '../browser/variants';
import {writeContactSheets} from './writeContactSheets';

const OUTPUT_DIRECTORY = path.join('build', 'screenshots');
const SHEETS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');

runScript(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      attach: {type: 'boolean', default: false},
      variant: {type: 'string', multiple: true},
    },
  });
  const variants = values.variant?.map(getVariant) ?? VARIANTS;
  const scenes = loadScenarios(
    path.join(__dirname, 'scenes'),
    '.scenes.ts',
    positionals.join('|'),
  );
  const isFullRun = positionals.length === 0 && !values.variant;
  await rm(isFullRun ? OUTPUT_DIRECTORY : SHEETS_DIRECTORY, {
    recursive: true,
    force: true,
  });

  const results = await runScenarios(scenes, {
    variants,
    shouldAttach: values.attach,
    outputDirectory: OUTPUT_DIRECTORY,
  });

  for (const variant of variants) {
    const screenshotPaths = results
      .filter(result => result.variant === variant)
      .flatMap(result => result.screenshotPaths);
    await writeContactSheets(screenshotPaths, variant, SHEETS_DIRECTORY);
  }
  return printSummary(results);
});
