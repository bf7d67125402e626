import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from 'playwright-core';

const MAX_FRAME_COUNT = 8;

/**
 * Saves the first frame that equals its predecessor, so transitions have
 * ended. A screen with an endless animation is saved after `MAX_FRAME_COUNT`.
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
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  await mkdir(path.dirname(outputPath), {recursive: true});
  await writeFile(outputPath, frame);
}
