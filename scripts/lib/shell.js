/** These scripts run before anything is installed, so they are plain JavaScript on Node alone. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inRoot = (...parts) => join(ROOT, ...parts);

/** On stderr, which leaves stdout to `npm pack --json`. */
export const announce = (step) => console.error(`\n> ${step}`);

export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}

/** Runs a Node program without a shell, and tells whether it succeeded. */
export const runNode = (args, { cwd = ROOT, env, stdout = 'inherit' } = {}) =>
  spawnSync(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['inherit', stdout, 'inherit'],
  }).status === 0;

export function runNpm(args, options) {
  const npm = process.env.npm_execpath;
  if (!npm) fail('Run this through npm, as in "npm start".');
  return runNode([npm, ...args], options);
}

/** The path of a program in `folders`, which are those of PATH unless given. */
export function findProgram(name, folders) {
  const file = process.platform === 'win32' ? `${name}.exe` : name;
  return (folders ?? (process.env.PATH ?? '').split(delimiter))
    .map((folder) => join(folder, file))
    .find((path) => existsSync(path));
}
