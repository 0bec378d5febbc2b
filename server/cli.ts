import { fileURLToPath } from 'node:url';
import { Command, Option } from 'commander';
import { createLog } from './adapters/log';
import { serveUntilSignal, withDatabase } from './modes/run';
import { startStandIn } from './modes/stand-in';

const WEB_FOLDER = fileURLToPath(new URL('../client/dist', import.meta.url));
const program = new Command('barbershop');
program
  .command('stand-in')
  .option('--port <number>', 'the port', Number, 3000)
  .option('--database <folder-or-url>')
  .addOption(new Option('--sample <size>').choices(['small', 'large']))
  .option('--rate-limits')
  .option('--web <folder>', 'a web build', WEB_FOLDER)
  .action(({ database: location, web, ...options }) => {
    const log = createLog('warn');
    return withDatabase(location, log, async (database) =>
      serveUntilSignal(
        await startStandIn(database, { ...options, log, webFolder: web }),
        'The stand-in',
      ),
    );
  });
await program.parseAsync();
