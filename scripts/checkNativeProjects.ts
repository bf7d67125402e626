import {readdir, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {codegenConfig} from '../package.json';
import {runReactNativeCli} from './runCommand';
import {runScript} from './runScript';

const PLATFORMS = ['android', 'ios'] as const;
const CODEGEN_DIRECTORY = 'build/codegen';

type PlatformConfigs = Record<(typeof PLATFORMS)[number], object | null>;

interface AutolinkingConfig {
  project: PlatformConfigs;
  dependencies: Record<string, {platforms: PlatformConfigs}>;
}

function checkAutolinking() {
  const {project, dependencies}: AutolinkingConfig = JSON.parse(
    runReactNativeCli(['config']),
  );
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`Autolinking found no ${platform} project`);
    }
    for (const [name, {platforms}] of Object.entries(dependencies)) {
      if (!platforms[platform]) {
        throw new Error(`${name} does not autolink on ${platform}`);
      }
    }
  }
  const libraryCount = Object.keys(dependencies).length;
  console.log(`${libraryCount} libraries autolink on both platforms`);
}

async function checkGeneratedFile(fileName: string, expectedText: string) {
  const filePaths = await readdir(CODEGEN_DIRECTORY, {recursive: true});
  const filePath = filePaths.find(entry => path.basename(entry) === fileName);
  if (!filePath) {
    throw new Error(`Codegen did not generate ${fileName}`);
  }
  const text = await readFile(path.join(CODEGEN_DIRECTORY, filePath), 'utf8');
  if (!text.includes(expectedText)) {
    throw new Error(`Generated ${fileName} does not contain ${expectedText}`);
  }
}

async function checkCodegen() {
  await rm(CODEGEN_DIRECTORY, {recursive: true, force: true});
  runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  const {name: libraryName, ios} = codegenConfig;
  for (const [moduleName, className] of Object.entries(ios.modulesProvider)) {
    await checkGeneratedFile(`${moduleName}Spec.java`, `"${moduleName}"`);
    await checkGeneratedFile(`${libraryName}.h`, `${moduleName}SpecJSI`);
    await checkGeneratedFile('RCTModuleProviders.mm', className);
    console.log(`Codegen generates ${moduleName} for both platforms`);
  }
}

runScript(async () => {
  checkAutolinking();
  await checkCodegen();
});
