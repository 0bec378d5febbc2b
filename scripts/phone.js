import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { build } from './lib/build.js';
import { CLIENT, devServerEnv, expoCli, fromClient } from './lib/expo.js';
import { announce, fail } from './lib/shell.js';

/** Home and office ranges come first: the others are more often a VPN's or a container's. */
function addressOnNetwork() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const startingWith = (start) => addresses.find((ip) => ip.startsWith(start));
  return startingWith('192.168.') ?? startingWith('10.') ?? addresses[0];
}

const address = process.env.PHONE_HOST || addressOnNetwork();
if (!address)
  fail("This computer is on no network. Join the phone's, or set PHONE_HOST.");

await build();

process.env.HOST = '0.0.0.0';
process.env.PORT ||= '3000';
const apiUrl = `http://${address}:${process.env.PORT}`;

announce(`Anyone on this network can open the sample salon at ${apiUrl}`);
announce(
  'For an iPhone, first run "npx expo login", and sign in to Expo Go with that account.',
);
announce(
  'Scan the code below with Expo Go for SDK 57, on a phone on the same network.',
);

const METRO_PORT = '8081';
// Expo draws its code only in a terminal.
if (!process.stdout.isTTY) {
  const { renderUnicodeCompact } = fromClient('uqr');
  const link = `exp://${address}:${METRO_PORT}`;
  console.log(`${renderUnicodeCompact(link)}\n${link}`);
}

const expo = spawn(
  process.execPath,
  [expoCli(), 'start', '--port', METRO_PORT],
  {
    cwd: CLIENT,
    stdio: 'inherit',
    env: devServerEnv(address, apiUrl),
  },
);
// Expo takes over the keyboard, Ctrl+C included, so each one ends the other.
expo.once('exit', () => process.kill(process.pid, 'SIGINT'));
process.once('exit', () => expo.kill());

await import('../dist/cli.js');
process.exit();
