import {build, type Plugin} from 'esbuild';

const externalizeOtherPackages: Plugin = {
  name: 'externalize-other-packages',
  setup(bundler) {
    bundler.onResolve({filter: /^[^./]/}, ({path}) =>
      /^@?firebase\//.test(path) ? null : {external: true},
    );
  },
};

/**
 * Bundles `entryPath` with the Firebase builds that a phone runs. Node itself
 * always resolves the `node` export condition, which selects the gRPC build.
 */
export async function bundleForNode(
  entryPath: string,
  outputPath: string,
): Promise<void> {
  await build({
    entryPoints: [`./${entryPath}`],
    outfile: outputPath,
    bundle: true,
    format: 'cjs',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['main'],
    sourcemap: true,
    plugins: [externalizeOtherPackages],
  });
}
