import path from 'node:path';
import {parseArgs} from 'node:util';
import {runScript} from '../../scripts/runScript';
import {printSummary} from '../browser/reportResults';
import {runScenarios} from '../browser/runScenarios';
import {loadScenarios} from '../browser/scenario';
import {DEFAULT_VARIANT} from '../browser/variants';

runScript(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {attach: {type: 'boolean', default: false}},
  });
  const journeys = loadScenarios(
    __dirname,
    '.journey.ts',
    positionals.join('|'),
  );
  const results = await runScenarios(journeys, {
    variants: [DEFAULT_VARIANT],
    shouldAttach: values.attach,
    outputDirectory: path.join('build', 'e2e'),
  });
  return printSummary(results);
});
