import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportApp } from './expo.js';
import { writePrecacheList } from './precache.js';
import { filesIn, rebuild } from './rebuild.js';
import { announce, inRoot } from './shell.js';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function exportWeb(folder) {
  announce('Building the web app. The first time takes a minute or two ...');
  exportApp(['--platform', 'web', '--output-dir', folder]);
  writePrecacheList(folder);
  const files = filesIn(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map(compress));
}

export const buildWeb = () =>
  rebuild(
    {
      output: inRoot('client', 'dist'),
      inputs: ['core', 'client'],
    },
    exportWeb,
  );
