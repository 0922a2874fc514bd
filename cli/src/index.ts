import { Command } from 'commander';
import { description, version } from '../../package.json';
import { addCheckCommand } from './check';
import { addServerCommands } from './server';

const WRONG_USAGE = 2;

// Subcommands made with `program.command()` inherit these settings.
const program = new Command('iptv-player')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see how the command is used.')
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : WRONG_USAGE));

addCheckCommand(program);
addServerCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : String(error));
  process.exit(1);
});
