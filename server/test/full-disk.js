/**
 * Preloaded into a server. While the file FULL_DISK_FLAG exists, writes to the
 * files whose path has FULL_DISK_PATH in it fail with FULL_DISK_CODE.
 */
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { FULL_DISK_FLAG, FULL_DISK_PATH, FULL_DISK_CODE } = process.env;
const { openSync, writeSync } = fs;
const fullFiles = new Set();

fs.openSync = (path, ...rest) => {
  const file = openSync(path, ...rest);
  if (String(path).split(/[\\/]/).includes(FULL_DISK_PATH)) fullFiles.add(file);
  else fullFiles.delete(file);
  return file;
};
fs.writeSync = (file, ...rest) => {
  if (fullFiles.has(file) && fs.existsSync(FULL_DISK_FLAG))
    throw Object.assign(new Error('Cannot write'), { code: FULL_DISK_CODE });
  return writeSync(file, ...rest);
};
syncBuiltinESMExports();
