import { program } from 'commander';
import { backupCommands } from './commands/backupCommands';
import { databaseCommands } from './commands/databaseCommands';
import { keyCommands } from './commands/keyCommands';
import { staffCommand } from './commands/staffCommands';
import { exitOnError } from './lib/operationalError';

program.name('admin').description('Administers a Deckle deployment. Settings come from the environment.');
for (const command of [...databaseCommands, staffCommand, ...keyCommands, ...backupCommands])
  program.addCommand(command);
await program.parseAsync().catch(exitOnError);
// The connection pools would keep the process alive. Output to a pipe is flushed first.
process.stdout.write('', () => process.exit());
