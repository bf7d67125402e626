import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type OverlayOptions} from 'sharp';
import type {Variant} from '../browser/variants';

const SCREENS_PER_SHEET = 4;
const GAP_PX = 20;
const LABEL_HEIGHT_PX = 44;
const SHEET_BACKGROUND = '#C9D2D6';
const LABEL_FONT = {
  font: 'Inter Semi-Bold 16',
  rgba: true,
  fontfile:
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

const getScreenName = (filePath: string) => path.basename(filePath, '.png');

const escapeMarkup = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

async function writeContactSheet(
  screenshotPaths: string[],
  {width, height}: Variant['viewport'],
  outputPath: string,
): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let left = GAP_PX;
  for (const screenshotPath of screenshotPaths) {
    const text = escapeMarkup(getScreenName(screenshotPath));
    const image = await sharp(screenshotPath).resize(width, height).toBuffer();
    overlays.push(
      {input: {text: {...LABEL_FONT, text, width}}, left, top: 16},
      {input: image, left, top: LABEL_HEIGHT_PX},
    );
    left += width + GAP_PX;
  }
  await sharp({
    create: {
      width: left,
      height: LABEL_HEIGHT_PX + height + GAP_PX,
      channels: 3,
      background: SHEET_BACKGROUND,
    },
  })
    .composite(overlays)
    .toFile(outputPath);
}

/** Writes `<variant>-<number>.png` sheets and prints the screens on each. */
export async function writeContactSheets(
  screenshotPaths: string[],
  variant: Variant,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  const remainingPaths = [...screenshotPaths];
  for (let sheetNumber = 1; remainingPaths.length > 0; sheetNumber++) {
    const sheetPaths = remainingPaths.splice(0, SCREENS_PER_SHEET);
    const outputPath = path.join(
      outputDirectory,
      `${variant.name}-${sheetNumber}.png`,
    );
    await writeContactSheet(sheetPaths, variant.viewport, outputPath);
    console.log(`${outputPath}: ${sheetPaths.map(getScreenName).join(', ')}`);
  }
}
