import path from 'node:path';
import type {Browser, Page} from 'playwright-core';
import type {AdminConnection} from '../../dev/emulators/connectAdmin';
import {openPhone, type PhoneOptions} from './openPhone';
import type {Scenario} from './scenario';
import {takeScreenshot} from './takeScreenshot';
import type {Variant} from './variants';

const ACTION_TIMEOUT_MS = 25_000;
const SCENARIO_TIMEOUT_MS = 240_000;

export interface RunEnvironment {
  admin: AdminConnection;
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
}

export interface ScenarioResult {
  scenario: Scenario;
  variant: Variant;
  screenshotPaths: string[];
  failure: {error: unknown; screenshotPaths: string[]} | null;
}

async function captureFailure(
  pages: Page[],
  pathPrefix: string,
): Promise<string[]> {
  const results = await Promise.allSettled(
    pages.map(async (page, index) => {
      const outputPath = `${pathPrefix}-${index + 1}.png`;
      await page.screenshot({path: outputPath, scale: 'css'});
      return outputPath;
    }),
  );
  return results.flatMap(result =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
}

/** Runs `scenario` on new phones. An uncaught error in a page fails it at once. */
export async function runScenario(
  scenario: Scenario,
  variant: Variant,
  {admin, browser, previewUrl, outputDirectory}: RunEnvironment,
): Promise<ScenarioResult> {
  const result: ScenarioResult = {
    scenario,
    variant,
    screenshotPaths: [],
    failure: null,
  };
  const pages: Page[] = [];
  let abortScenario: (error: Error) => void;
  const aborted = new Promise<never>((_, reject) => {
    abortScenario = reject;
  });
  const timerId = setTimeout(
    () =>
      abortScenario(new Error(`Timeout of ${SCENARIO_TIMEOUT_MS} ms exceeded`)),
    SCENARIO_TIMEOUT_MS,
  );

  async function openTrackedPhone(options: PhoneOptions) {
    const page = await browser.newPage({
      baseURL: previewUrl,
      viewport: variant.viewport,
      colorScheme: variant.colorScheme,
      locale: variant.language,
      timezoneId: 'America/Chicago',
      deviceScaleFactor: 2,
      // Chromium applies `text-size-adjust` only in its mobile mode.
      isMobile: true,
    });
    pages.push(page);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', abortScenario);
    // Disconnects live reload, so that saving a file does not restart the app.
    await page.routeWebSocket(/\/ws$/, () => {});
    return openPhone(page, variant, options);
  }

  async function runSteps() {
    const phone = await openTrackedPhone(scenario.options);
    await scenario.run({
      ...phone,
      admin,
      openPhone: openTrackedPhone,
      async capture(name) {
        const outputPath = path.join(
          outputDirectory,
          variant.name,
          `${name}.png`,
        );
        await takeScreenshot(phone.page, outputPath);
        result.screenshotPaths.push(outputPath);
      },
    });
  }

  try {
    await Promise.race([runSteps(), aborted]);
  } catch (error) {
    const fileName = `${scenario.name} ${variant.name}`.replace(/\W+/g, '-');
    const pathPrefix = path.join(outputDirectory, 'failures', fileName);
    result.failure = {
      error,
      screenshotPaths: await captureFailure(pages, pathPrefix),
    };
  } finally {
    clearTimeout(timerId);
    await Promise.all(pages.map(page => page.close()));
  }
  return result;
}
