import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {LIGHT_COLORS} from '../src/theme/colors';
import {runScript} from './runScript';

const MARK_PATH = 'scripts/logoMark.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Fleetwright/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_SIZE = 96;

/** Lengths are percentages of the icon's side. */
interface IconStyle {
  backgroundColor: string;
  cornerRadius: number;
  markColor: string;
  markSize: number;
}

interface Icon {
  outputPath: string;
  sizePx: number;
  style: IconStyle;
}

const ROUNDED_STYLE: IconStyle = {
  backgroundColor: LIGHT_COLORS.accent,
  cornerRadius: 25,
  markColor: LIGHT_COLORS.onAccent,
  markSize: 70,
};
const SQUARE_STYLE = {...ROUNDED_STYLE, cornerRadius: 0};
/** A launcher may mask everything outside the central 61%. */
const ADAPTIVE_STYLE = {...SQUARE_STYLE, backgroundColor: 'none', markSize: 44};
const NOTIFICATION_STYLE = {
  ...ADAPTIVE_STYLE,
  markColor: LIGHT_COLORS.onHeader,
  markSize: 90,
};

function listIcons(): Icon[] {
  const androidIcons = [
    {type: 'mipmap', name: 'ic_launcher', size: 48, style: ROUNDED_STYLE},
    {
      type: 'mipmap',
      name: 'ic_launcher_foreground',
      size: 108,
      style: ADAPTIVE_STYLE,
    },
    {
      type: 'drawable',
      name: 'ic_notification',
      size: 24,
      style: NOTIFICATION_STYLE,
    },
    {
      type: 'drawable',
      name: 'launch_logo',
      size: LAUNCH_LOGO_SIZE,
      style: ROUNDED_STYLE,
    },
  ].flatMap(({type, name, size, style}) =>
    Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
      outputPath: `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
      sizePx: size * scale,
      style,
    })),
  );
  const iosLaunchLogos = IOS_SCALES.map(scale => ({
    outputPath: `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePx: LAUNCH_LOGO_SIZE * scale,
    style: ROUNDED_STYLE,
  }));
  const iosAppIcon = {
    outputPath: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    style: SQUARE_STYLE,
  };
  return [...androidIcons, ...iosLaunchLogos, iosAppIcon];
}

async function writeIcon(markSvg: string, {outputPath, sizePx, style}: Icon) {
  const markOffset = (100 - style.markSize) / 2;
  const iconSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${style.cornerRadius}" fill="${style.backgroundColor}"/>
      <svg x="${markOffset}" y="${markOffset}" width="${style.markSize}" height="${style.markSize}" color="${style.markColor}">${markSvg}</svg>
    </svg>`;
  const image = sharp(Buffer.from(iconSvg));
  // The App Store rejects an app icon that has an alpha channel.
  const {isOpaque} = await image.stats();
  await mkdir(path.dirname(outputPath), {recursive: true});
  await (isOpaque ? image.removeAlpha() : image).png().toFile(outputPath);
}

runScript(async () => {
  const markSvg = await readFile(MARK_PATH, 'utf8');
  const icons = listIcons();
  await Promise.all(icons.map(icon => writeIcon(markSvg, icon)));
  console.log(`Wrote ${icons.length} icons from ${MARK_PATH}`);
});
