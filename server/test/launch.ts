/** Real server processes. Nothing here needs vitest, so benchmarks and browser tests use it too. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createApi } from './api';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

interface Launch {
  env?: Record<string, string | undefined>;
  cwd?: string;
  /** What runs in place of the checkout's source. */
  command?: string[];
}

const FROM_SOURCE = [
  process.execPath,
  '--import',
  new URL('../../node_modules/tsx/dist/loader.mjs', import.meta.url).href,
  `${ROOT}server/cli.ts`,
];

/** Starts the `barbershop` command. The caller's own settings never reach it. */
function launch(args: string[], options: Launch = {}) {
  const { env, cwd = ROOT, command = FROM_SOURCE } = options;
  const [program, ...first] = command;
  const { PATH, SystemRoot, TMPDIR, TEMP } = process.env;
  const child = spawn(program, [...first, ...args], {
    cwd,
    env: { PATH, SystemRoot, TMPDIR, TEMP, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', killOnExit);
    return code;
  });
  return { child, exited, output: () => output };
}

/** Runs a command to its end. */
export async function runCommand(args: string[], options?: Launch) {
  const { exited, output } = launch(args, options);
  return { code: await exited, output: output() };
}

/** Starts a command that serves, and waits until it is ready. */
export async function startCommand(args: string[], options?: Launch) {
  const { child, exited, output } = launch(args, options);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const ready = /ready at (http:\S+)\s/.exec(output());
      if (ready) resolve(ready[1]);
    });
    exited.then(() => reject(new Error(`The server exited:\n${output()}`)));
  });
  const end = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exited;
  };
  return {
    url,
    api: createApi(url),
    pid: child.pid,
    output,
    exited,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}

interface StandInProcess extends Launch {
  /** A folder or a PostgreSQL URL. Without it, the data is in memory. */
  database?: string;
  sample?: 'small' | 'large';
  rateLimits?: boolean;
  web?: string;
  port?: number;
}

/** A stand-in in a process of its own. Its clock runs until it is set. */
export const startServerProcess = ({
  database,
  sample,
  rateLimits,
  web,
  port = 0,
  ...options
}: StandInProcess = {}) =>
  startCommand(
    [
      ...['stand-in', '--port', String(port)],
      ...(database ? ['--database', database] : []),
      ...(sample ? ['--sample', sample] : []),
      ...(web ? ['--web', web] : []),
      ...(rateLimits ? ['--rate-limits'] : []),
    ],
    options,
  );
