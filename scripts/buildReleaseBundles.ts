import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {findDevelopmentSources} from './findDevelopmentSources';
import {runCommand, runReactNativeCli} from './runCommand';
import {runScript} from './runScript';

const ENTRY_PATH = 'index.js';
const OUTPUT_DIRECTORY = 'build';

function getHermesCompilerPath(): string {
  const directory = 'node_modules/hermes-compiler/hermesc';
  switch (process.platform) {
    case 'darwin':
      return `${directory}/osx-bin/hermesc`;
    case 'win32':
      return `${directory}/win64-bin/hermesc.exe`;
    default:
      return `${directory}/linux64-bin/hermesc`;
  }
}

async function checkSources(sourceMapPath: string) {
  const {sources}: {sources: string[]} = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  // The check below would pass vacuously if Metro changed its path format.
  if (!sources.includes(path.resolve(ENTRY_PATH))) {
    throw new Error(`${sourceMapPath} does not list ${ENTRY_PATH} as a source`);
  }
  const developmentSources = findDevelopmentSources(process.cwd(), sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code: ${developmentSources.join(', ')}`,
    );
  }
}

async function buildBundle(platform: 'android' | 'ios') {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also pass unminified source to hermesc.
    '--minify=false',
    `--entry-file=${ENTRY_PATH}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await checkSources(sourceMapPath);
  runCommand(getHermesCompilerPath(), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const {size} = await stat(bytecodePath);
  console.log(`${bundlePath}: ${(size / 1e6).toFixed(1)} MB of bytecode`);
}

runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await buildBundle('android');
  await buildBundle('ios');
});
