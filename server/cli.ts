import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError, Option } from 'commander';
import dotenv from 'dotenv';
import { version } from '../package.json';
import { createLog } from './adapters/log';
import { backUp, restore } from './backup/commands';
import { runLive } from './modes/live';
import { runStandIn } from './modes/stand-in';
import { runTrial } from './modes/trial';
import { port } from './settings';
import { SetupError } from './setup-error';

const WEB_FOLDER = fileURLToPath(new URL('../client/dist', import.meta.url));

const SETTINGS_HELP = `
Settings, from the environment or a .env file in the current folder:
  HOST, PORT    where to listen (127.0.0.1, 3000)
  DATA_DIR      the folder of the embedded database (./data)
  LOG_LEVEL     debug, info, warn, error or silent
  SENTRY_DSN    lets the web app send crash reports there
  TRUST_PROXY   how many proxies stand in front, or their addresses (loopback)
  PUBLIC_URL    where people open the app, for links in mail
For live mode:
  SMTP_URL      required: smtps://user:password@mail.example.com
  MAIL_FROM     the sender (the SMTP user)
  OWNERS        who may sign up as an owner after the first: addresses, or anyone
  DATABASE_URL  PostgreSQL, in place of the embedded database
  CORS_ORIGINS  web apps on other origins that may call the API (none)`;

function parsePort(text: string): number {
  const { data } = port.safeParse(text);
  if (data === undefined) throw new InvalidArgumentError('Use 0 to 65535.');
  return data;
}

function exitWith(err: unknown): never {
  if (err instanceof SetupError) console.error(err.message);
  // Node's own report would print a failed query's parameters.
  else createLog('fatal').fatal({ err }, 'The command cannot go on');
  process.exit(1);
}

const program = new Command('barbershop')
  .description('A team calendar, bookings and memberships for barbershops')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('Run barbershop --help for the commands.');

program
  .command('trial')
  .description('run with a sample salon, printed mail and test cards (default)')
  .action(() => runTrial(WEB_FOLDER));

program
  .command('serve')
  .description('run for a real salon')
  .action(() => runLive(WEB_FOLDER));

program
  .command('backup [file]')
  .description('save all data to a file, also while the server runs')
  .option('--trial', "save trial mode's data")
  .action(backUp);

program
  .command('restore <file>')
  .description('load a backup into an empty database')
  .option('--trial', 'load it for trial mode')
  .action(restore);

program
  .command('stand-in')
  .description('run for tests: on loopback, in memory, with /api/_test')
  .option('--port <number>', 'the port; 0 takes a free one', parsePort, 3000)
  .option('--database <folder-or-url>', 'keep the data there')
  .addOption(
    new Option('--sample <size>', 'load a sample salon').choices([
      'small',
      'large',
    ]),
  )
  .option('--rate-limits', 'turn the rate limits on')
  .option('--web <folder>', 'the web build to serve', WEB_FOLDER)
  .action(runStandIn);

dotenv.config({ quiet: true });
process.on('uncaughtException', exitWith);
const args = process.argv.slice(2);
// Commander's own default command would take a mistyped one for its argument.
await program
  .parseAsync(args.length > 0 ? args : ['trial'], { from: 'user' })
  .catch(exitWith);
