import { spawn } from 'node:child_process';
import { createEnvironment, serverDirectory } from '../../dev/tools/settings.cjs';
import { settings } from './settings.cjs';

/** Starts a second API on the same database, whose clock starts at `instant`. */
export function startShiftedApi(instant) {
  const child = spawn('poetry', ['run', 'python', '-m', 'dev.shifted_clock', instant], {
    cwd: serverDirectory,
    env: { ...process.env, ...createEnvironment(settings) },
  });
  return new Promise((resolve, reject) => {
    let output = '';
    function readOutput(chunk) {
      output += chunk;
      const match = output.match(/running on (http:\/\/127\.0\.0\.1:\d+) /);
      if (match) resolve({ url: match[1], stop: () => child.kill() });
    }
    child.stdout.on('data', readOutput);
    child.stderr.on('data', readOutput);
    child.on('error', reject);
    child.on('exit', (code) => reject(new Error(`The API exited with code ${code}: ${output}`)));
  });
}
