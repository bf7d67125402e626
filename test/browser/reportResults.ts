import type {ScenarioResult} from './runScenario';

const MAX_ERROR_LINE_COUNT = 25;

export function printResult({
  scenario,
  variant,
  failure,
}: ScenarioResult): void {
  console.log(
    `${failure ? 'FAIL' : 'ok  '} ${scenario.name} (${variant.name})`,
  );
  if (failure) {
    const {error, screenshotPaths} = failure;
    const errorText =
      error instanceof Error ? error.stack || error.message : String(error);
    const lines = [
      ...errorText.split('\n').slice(0, MAX_ERROR_LINE_COUNT),
      ...screenshotPaths.map(filePath => `Screenshot: ${filePath}`),
    ];
    lines.forEach(line => console.log(`     ${line}`));
  }
}

/** Prints the totals and returns the process exit code. */
export function printSummary(results: ScenarioResult[]): number {
  const failedCount = results.filter(result => result.failure).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  return failedCount === 0 ? 0 : 1;
}
