import { existsSync, readFileSync } from 'node:fs';
import { announce, fail, inRoot, runNpm } from './shell.js';

const packagesOf = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/** npm writes its own record of `node_modules` once an install has finished. */
function isInstalled() {
  const record = inRoot('node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesOf(record);
  return Object.entries(packagesOf(inRoot('package-lock.json'))).every(
    ([path, { version, optional, devOptional }]) =>
      installed[path]
        ? installed[path].version === version
        : path === '' || optional || devOptional,
  );
}

export function install() {
  if (isInstalled()) return;
  announce('Installing packages. The first time takes a few minutes ...');
  // No package here needs its install script, and some would try to download.
  const flags = [
    '--include=dev',
    '--ignore-scripts',
    '--no-audit',
    '--no-fund',
  ];
  const command = existsSync(inRoot('node_modules'))
    ? ['install', '--no-save']
    : ['ci'];
  if (!runNpm([...command, ...flags], { stdout: process.stderr }))
    fail('The install failed. Check the connection to the npm registry.');
}
