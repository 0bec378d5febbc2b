import { cpSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { rebuild } from './rebuild.js';
import { ROOT, announce, inRoot } from './shell.js';

// Bundled CommonJS packages call `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

function licencesOf(bundledFiles) {
  const folders = bundledFiles.flatMap(
    (file) => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(folders)].sort().flatMap((folder) =>
    readdirSync(inRoot(folder))
      .filter((name) => /^licen[cs]e/i.test(name))
      .map((name) => `${folder}\n\n${readFileSync(inRoot(folder, name))}\n`),
  );
}

async function bundle(outdir) {
  announce('Building the server ...');
  const { build } = await import('esbuild');
  const manifest = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));
  const { metafile } = await build({
    absWorkingDir: ROOT,
    // The code finds the other two, and the migrations, beside itself.
    entryPoints: [
      'server/cli.ts',
      'server/services/auth/password-worker.js',
      'server/adapters/database/initdb.js',
    ],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // These load files of their own, so the package depends on them instead.
    external: Object.keys(manifest.dependencies),
    banner: { js: BANNER },
    metafile: true,
  });
  cpSync(inRoot('server/models/migrations'), join(outdir, 'migrations'), {
    recursive: true,
    filter: (path) => !path.endsWith('_snapshot.json'),
  });
  writeFileSync(
    join(outdir, 'third-party-licences.txt'),
    licencesOf(Object.keys(metafile.inputs)).join('\n'),
  );
}

export const buildServer = () =>
  rebuild({ output: inRoot('dist'), inputs: ['core', 'server'] }, bundle);
