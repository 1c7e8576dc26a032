import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

export const OUTPUT_DIRECTORY = 'screenshots';
const SESSION_PATH = `${OUTPUT_DIRECTORY}/sessions.json`;

/** Stores `{ demoTokens, emptyTokens, records }`. Tokens are keyed by role. */
export function writeSessionFile(content) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(SESSION_PATH, JSON.stringify(content));
}

export function readSessionFile() {
  return JSON.parse(readFileSync(SESSION_PATH, 'utf8'));
}
