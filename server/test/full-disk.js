/** Preloaded into a server: once the file FULL_DISK_FLAG exists, writes to the database's log fail. */
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { openSync, writeSync } = fs;
const logFiles = new Set();

fs.openSync = (path, ...rest) => {
  const file = openSync(path, ...rest);
  if (String(path).includes('pg_wal')) logFiles.add(file);
  else logFiles.delete(file);
  return file;
};
fs.writeSync = (file, ...rest) => {
  if (logFiles.has(file) && fs.existsSync(process.env.FULL_DISK_FLAG))
    throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  return writeSync(file, ...rest);
};
syncBuiltinESMExports();
