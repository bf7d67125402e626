import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];

/** Returns the `sourcePaths` that must not ship, relative to the project. */
export function findDevelopmentSources(
  projectDirectory: string,
  sourcePaths: string[],
): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        relativePath.startsWith(directory + path.sep),
      ),
    );
}
