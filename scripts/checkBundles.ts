/** Exports the iOS and Android bundles from `index.ts`, and fails if either contains development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './commands';

const PLATFORMS = ['ios', 'android'];

/** Holds Metro's cache too, so that the placeholder API address cannot reach a release bundle. */
const WORK_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/bundle-check');
const OUTPUT_DIRECTORY = path.join(WORK_DIRECTORY, 'dist');

/** Source maps name each module by its path from the repository root. */
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;
const ROOT_COMPONENT_PATH = '/src/App.tsx';

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...platformFlags,
    ...bytecodeFlags,
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://api.crosslet.example',
      TMPDIR: WORK_DIRECTORY,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform);
  if (!modulePaths.includes(ROOT_COMPONENT_PATH)) {
    throw new Error(`The source map of platform=${platform} does not list ${ROOT_COMPONENT_PATH}`);
  }
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none of them development code`);
}
