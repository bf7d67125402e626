import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from 'playwright-core';

const TRANSITION_TIMEOUT_MS = 1500;

/**
 * Saves the first frame that equals its predecessor, so transitions have
 * ended. A screen with an endless animation is saved after `TRANSITION_TIMEOUT_MS`.
 */
export async function takeScreenshot(
  page: Page,
  outputPath: string,
): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)') &&
      [...document.images].every(image => image.complete),
  );
  let frame = await page.screenshot();
  const deadline = Date.now() + TRANSITION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  await mkdir(path.dirname(outputPath), {recursive: true});
  await writeFile(outputPath, frame);
}
