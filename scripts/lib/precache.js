import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { filesIn } from './rebuild.js';

/** The worker itself, Expo's bookkeeping, and what is of no use offline. */
const NOT_KEPT = /^(service-worker\.js|metadata\.json|sentry-.*)$/;

/** Tells client/public/service-worker.js which files make up this build. */
export function writePrecacheList(folder) {
  const paths = filesIn(folder, NOT_KEPT);
  const hash = createHash('sha256');
  for (const path of paths) hash.update(readFileSync(path));
  const list = {
    version: hash.digest('hex'),
    files: paths.map(
      (path) => `/${relative(folder, path).replaceAll(sep, '/')}`,
    ),
  };
  writeFileSync(
    join(folder, 'precache.js'),
    `self.PRECACHE = ${JSON.stringify(list)};\n`,
  );
}
