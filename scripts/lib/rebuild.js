import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { inRoot } from './shell.js';

const STAMP = '.inputs';
const NOT_INPUT = /^(node_modules|dist|test|android|ios|\.expo)$|\.test\.tsx?$/;

export const filesIn = (path, skip = /^$/) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !skip.test(name))
        .sort()
        .flatMap((name) => filesIn(join(path, name), skip))
    : [path];

function fingerprint(inputs) {
  const hash = createHash('sha256');
  const paths = [...inputs, 'package.json', 'package-lock.json', 'scripts/lib'];
  for (const file of paths.flatMap((path) => filesIn(inRoot(path), NOT_INPUT)))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/**
 * Calls `build` unless `output` was made from the same inputs. It builds in a
 * draft folder, so a failure leaves the last build in place.
 */
export async function rebuild({ output, inputs }, build) {
  const stampFile = join(output, STAMP);
  const stamp = fingerprint(inputs);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return;
  const draft = inRoot('client', '.expo', `draft-${process.pid}`);
  try {
    await build(draft);
    rmSync(output, { recursive: true, force: true });
    cpSync(draft, output, { recursive: true });
    writeFileSync(stampFile, stamp);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}
