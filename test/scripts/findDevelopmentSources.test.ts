import {findDevelopmentSources} from '../../scripts/findDevelopmentSources';

describe('findDevelopmentSources', () => {
  it.each(['dev/testUsers.ts', 'test/support/builders.ts'])(
    'reports %s',
    relativePath => {
      const sources = findDevelopmentSources('/app', [`/app/${relativePath}`]);

      expect(sources).toEqual([relativePath]);
    },
  );

  it.each(['index.js', 'devices/a.ts', 'node_modules/library/dev/a.js'])(
    'allows %s in a project that is itself under a dev directory',
    relativePath => {
      const sources = findDevelopmentSources('/dev/app', [
        `/dev/app/${relativePath}`,
      ]);

      expect(sources).toEqual([]);
    },
  );
});
