// Runs its arguments with `poetry run` in server/, with the settings from .env in the environment.
import { spawnSync } from 'node:child_process';
import { checkServerPackages, runWithPrerequisites } from './prerequisites.mjs';
import { loadSettings, serverDirectory } from './settings.cjs';

await runWithPrerequisites(() => {
  loadSettings();
  checkServerPackages();
  const { status } = spawnSync('poetry', ['run', ...process.argv.slice(2)], {
    cwd: serverDirectory,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
