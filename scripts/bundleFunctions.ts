import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import {devDependencies} from '../package.json';

const RUNTIME_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  'sharp',
] as const;

/** Bundles `entryPath`, with src/domain inlined, as a deployable package. */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...RUNTIME_PACKAGES],
  });
  const manifest = {
    name: 'fleetwright-functions',
    private: true,
    main: 'index.js',
    engines: {node: '22'},
    dependencies: Object.fromEntries(
      RUNTIME_PACKAGES.map(name => [name, devDependencies[name]]),
    ),
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}
