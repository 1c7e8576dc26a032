import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { serverDirectory } from './settings.cjs';

/** A problem that the developer can fix. */
export class PrerequisiteError extends Error {}

/** Runs `main`, and turns a PrerequisiteError into its message and exit code 1. */
export async function runWithPrerequisites(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof PrerequisiteError)) {
      throw error;
    }
    console.error(`\n${error.message}\n`);
    process.exitCode = 1;
  }
}

function runPoetry(args) {
  return spawnSync('poetry', args, { cwd: serverDirectory, encoding: 'utf8' });
}

export function checkServerPackages() {
  const { error, stdout } = runPoetry(['--version']);
  if (error || /version [01]\./.test(stdout)) {
    throw new PrerequisiteError(
      'Poetry 2 is not on PATH. Install it (https://python-poetry.org/docs/#installation), ' +
        'then run: poetry -C server install',
    );
  }
  if (runPoetry(['run', 'python', '-c', 'import celery, eavelight, uvicorn']).status !== 0) {
    throw new PrerequisiteError(
      "The server's Python packages are not installed. Run: poetry -C server install",
    );
  }
}

export async function checkPortAvailable({ port, portVariable }) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new PrerequisiteError(
      `Port ${port} is not available (${error.code}). ` +
        `Stop the process that uses it, or set ${portVariable} in .env.`,
    );
  }
  await once(server.close(), 'close');
}
