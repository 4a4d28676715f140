/**
 * Starts the servers of one run on free ports, with a temporary database.
 * E2E_PREVIEW_URL and E2E_API_URL each name a running server to use instead.
 */
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { findFreePort, ProcessGroup, type Command } from './ProcessGroup';
import {
  API_ARGUMENTS,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  hasServerPackages,
  MISSING_SERVER_PACKAGES_MESSAGE,
  PREPARE_ARGUMENTS,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
  WORKER_ARGUMENTS,
} from '../../scripts/commands';

/** `expo serve` accepts only a directory inside a project. */
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache');

function createExpoCommand(...expoArguments: string[]): Command {
  return {
    executable: process.execPath,
    arguments: [EXPO_CLI_PATH, ...expoArguments],
    directory: path.join(ROOT_DIRECTORY, 'dev'),
    environment: EXPO_ENVIRONMENT,
  };
}

function createPythonCommand(runDirectory: string, ...pythonArguments: string[]): Command {
  return {
    executable: PYTHON_PATH,
    arguments: pythonArguments,
    directory: SERVER_DIRECTORY,
    environment: {
      ...SERVER_ENVIRONMENT,
      PYTHONPATH: path.join(__dirname, 'server'),
      DJANGO_SETTINGS_MODULE: 'e2e_settings',
      E2E_RUN_NAME: path.basename(runDirectory),
      STORAGE_DIRECTORY: path.join(runDirectory, 'storage'),
      EMAIL_URL: `filemail:///${path.join(runDirectory, 'mail')}`,
    },
  };
}

async function startPreview(processes: ProcessGroup, runDirectory: string): Promise<void> {
  const outputDirectory = path.join(runDirectory, 'preview');
  await processes.runToCompletion(
    createExpoCommand('export', '--platform', 'web', '--output-dir', outputDirectory),
  );
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  await processes.startServer(createExpoCommand('serve', outputDirectory, '--port', String(port)), url);
  process.env.E2E_PREVIEW_URL = url;
}

async function startApi(processes: ProcessGroup, runDirectory: string): Promise<void> {
  process.env.E2E_MAIL_DIRECTORY = path.join(runDirectory, 'mail');
  await mkdir(process.env.E2E_MAIL_DIRECTORY);
  await processes.runToCompletion(createPythonCommand(runDirectory, ...PREPARE_ARGUMENTS));
  processes.start(createPythonCommand(runDirectory, ...WORKER_ARGUMENTS));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  await processes.startServer(
    createPythonCommand(runDirectory, ...API_ARGUMENTS, '--port', String(port)),
    `${url}/health`,
  );
  process.env.E2E_API_URL = url;
}

/** Resolves to the teardown function. */
export default async function startServers(): Promise<() => Promise<void>> {
  const needsApi = !process.env.E2E_API_URL;
  if (needsApi && !hasServerPackages()) throw new Error(MISSING_SERVER_PACKAGES_MESSAGE);
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const runDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'crosslet_e2e_'));
  const processes = new ProcessGroup();

  async function stopServers(): Promise<void> {
    await processes.stopAll();
    await rm(runDirectory, { recursive: true });
    if (needsApi) await processes.runToCompletion(createPythonCommand(runDirectory, '-m', 'e2e_teardown'));
  }

  try {
    await Promise.all([
      needsApi && startApi(processes, runDirectory),
      !process.env.E2E_PREVIEW_URL && startPreview(processes, runDirectory),
    ]);
  } catch (error) {
    // The start-up error names the cause; a teardown error would only repeat it.
    await stopServers().catch(() => undefined);
    throw error;
  }
  return stopServers;
}
