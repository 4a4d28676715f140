import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Relative to `SERVER_DIRECTORY`. */
export const PYTHON_PATH = '.venv/bin/python';

/** Arguments of `PYTHON_PATH`. */
export const PREPARE_ARGUMENTS = ['-m', 'dev.prepare'];
export const API_ARGUMENTS = ['-m', 'uvicorn', 'config.asgi:application'];
export const WORKER_ARGUMENTS =
  '-m celery --quiet --app config worker --pool threads --concurrency 4 --without-mingle --without-gossip'.split(
    ' ',
  );

/** `C_FORCE_ROOT` lets the Celery worker run in a container whose user is root. */
export const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
  C_FORCE_ROOT: '1',
};

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers, so that it works without internet. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const MISSING_SERVER_PACKAGES_MESSAGE =
  "The server's packages are not installed. Run: poetry -C server install";

export function hasServerPackages(): boolean {
  return existsSync(path.join(SERVER_DIRECTORY, PYTHON_PATH));
}
