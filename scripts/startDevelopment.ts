/** Prepares the database, then runs the API, the worker and Expo until one of them exits. */
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

import {
  API_ARGUMENTS,
  EXPO_ENVIRONMENT,
  hasServerPackages,
  MISSING_SERVER_PACKAGES_MESSAGE,
  PREPARE_ARGUMENTS,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
  WORKER_ARGUMENTS,
} from './commands';

const apiPort = process.env.API_PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';

if (!hasServerPackages()) {
  console.error(MISSING_SERVER_PACKAGES_MESSAGE);
  process.exit(1);
}

const preparation = spawnSync(PYTHON_PATH, PREPARE_ARGUMENTS, {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, ...SERVER_ENVIRONMENT },
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`API:             http://localhost:${apiPort}`);
console.log(`Browser preview: http://localhost:${expoPort}`);
console.log('Sign-in codes are printed here by the worker.\n');

const serverOptions = { cwd: SERVER_DIRECTORY, env: SERVER_ENVIRONMENT };
const { result } = concurrently(
  [
    // A phone reaches the API over the local network, so it listens on every interface.
    {
      name: 'api',
      command: [PYTHON_PATH, ...API_ARGUMENTS, '--host 0.0.0.0 --port', apiPort].join(' '),
      ...serverOptions,
    },
    { name: 'worker', command: [PYTHON_PATH, ...WORKER_ARGUMENTS].join(' '), ...serverOptions },
    {
      name: 'expo',
      command: `expo start dev --dev-client --port ${expoPort}`,
      cwd: ROOT_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
      // Expo draws its QR code and reads key commands only if it owns the terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: ['cyan', 'magenta'] },
);
result.catch(() => {
  process.exitCode = 1;
});
