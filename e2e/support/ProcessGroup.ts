import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export interface Command {
  executable: string;
  arguments: string[];
  directory: string;
  environment: Record<string, string>;
}

interface RunningProcess {
  child: ChildProcess;
  exited: Promise<unknown>;
  createError(reason: string): Error;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The child processes of a test run. Their output is shown only if they fail. */
export class ProcessGroup {
  private readonly processes: RunningProcess[] = [];

  start({ executable, arguments: commandArguments, directory, environment }: Command): RunningProcess {
    const child = spawn(executable, commandArguments, {
      cwd: directory,
      env: { ...process.env, ...environment },
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (output += String(chunk)));
    const runningProcess = {
      child,
      exited: once(child, 'exit'),
      createError: (reason: string) =>
        new Error(`${executable} ${commandArguments.join(' ')} ${reason}:\n${output}`),
    };
    this.processes.push(runningProcess);
    return runningProcess;
  }

  async runToCompletion(command: Command): Promise<void> {
    const { child, exited, createError } = this.start(command);
    await exited;
    if (child.exitCode !== 0) throw createError(`exited with code ${child.exitCode}`);
  }

  /** Resolves once `healthUrl` answers with a success status. */
  async startServer(command: Command, healthUrl: string): Promise<void> {
    const { child, createError } = this.start(command);
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await fetch(healthUrl).catch(() => null))?.ok) {
      if (child.exitCode !== null || Date.now() > deadline)
        throw createError(`did not respond at ${healthUrl}`);
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async stopAll(): Promise<void> {
    for (const { child } of this.processes) child.kill('SIGKILL');
    await Promise.allSettled(this.processes.map(({ exited }) => exited));
  }
}
