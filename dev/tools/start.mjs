// `npm run dev [-- name ...]` prepares the database, then runs the named processes (default: all).
import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';
import {
  checkPortAvailable,
  checkServerPackages,
  PrerequisiteError,
  runWithPrerequisites,
} from './prerequisites.mjs';
import { createEnvironment, loadSettings, rootDirectory, serverDirectory } from './settings.cjs';

function listProcesses({ apiHost, apiPort, apiUrl, metroPort, previewPort, previewUrl }) {
  return [
    {
      name: 'preview',
      command: 'vite dev dev --logLevel warn',
      port: previewPort,
      portVariable: 'PREVIEW_PORT',
      summary: `App preview    ${previewUrl}`,
    },
    {
      name: 'portal',
      command: 'vite build web --watch --logLevel warn',
      summary: `Client portal  ${apiUrl}`,
    },
    {
      name: 'api',
      command:
        `poetry run uvicorn dev.main:app --host ${apiHost} --port ${apiPort} ` +
        '--no-access-log --timeout-graceful-shutdown 2 --reload --reload-dir src --reload-dir dev',
      cwd: serverDirectory,
      port: apiPort,
      portVariable: 'API_PORT',
      summary: `API            ${apiUrl}`,
    },
    {
      name: 'worker',
      command: 'poetry run celery --quiet -A dev.worker worker --beat --pool threads',
      cwd: serverDirectory,
      summary: 'Sign-in codes  printed below when you request one',
    },
    {
      name: 'metro',
      command: `react-native start --port ${metroPort} --no-interactive`,
      port: metroPort,
      portVariable: 'METRO_PORT',
      summary: `Metro          http://127.0.0.1:${metroPort} (npm run android, npm run ios)`,
    },
  ];
}

function selectProcesses(processes, selectedNames) {
  const knownNames = processes.map(({ name }) => name);
  const unknownName = selectedNames.find((name) => !knownNames.includes(name));
  if (unknownName) {
    throw new PrerequisiteError(
      `Unknown process "${unknownName}". Expected any of: ${knownNames.join(', ')}.`,
    );
  }
  return processes.filter(({ name }) => selectedNames.length === 0 || selectedNames.includes(name));
}

/** dev.prepare prints the test logins, or which of PostgreSQL and Redis is unreachable. */
function prepareDatabase() {
  const { status } = spawnSync('poetry', ['run', 'python', '-m', 'dev.prepare'], {
    cwd: serverDirectory,
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new PrerequisiteError('The dev database could not be prepared; nothing was started.');
  }
}

async function runProcesses(processes) {
  const { result } = concurrently(
    processes.map(({ name, command, cwd }) => ({ name, command, cwd })),
    {
      cwd: rootDirectory,
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );
  // concurrently has already printed the name and exit code of the process that failed.
  process.exitCode = await result.then(
    () => 0,
    () => 1,
  );
}

async function startDevelopment() {
  const settings = loadSettings();
  Object.assign(process.env, createEnvironment(settings));
  const processes = selectProcesses(listProcesses(settings), process.argv.slice(2));

  checkServerPackages();
  await Promise.all(processes.filter(({ port }) => port).map(checkPortAvailable));
  prepareDatabase();

  const summaryLines = processes.map(({ summary }) => `  ${summary}`).join('\n');
  console.log(`\nStarting Eavelight. Press Ctrl-C to stop.\n\n${summaryLines}\n`);
  await runProcesses(processes);
}

await runWithPrerequisites(startDevelopment);
