import { DATE_ORDERS } from '@club/domain/time/typed-date';
import { Command, Option } from 'commander';
import { OperatorError, Refusal } from '../core/errors';

const program = new Command('club-portal').description('The member portal of a racquet and fitness club');

function serverCommand(name: string, description: string, dataDir: string): Command {
  return program
    .command(name)
    .description(description)
    .option('--data <dir>', 'the data folder', dataDir)
    .option('--port <n>', 'the port to listen on', '3000')
    .option('--host <host>', 'the address to listen on', '127.0.0.1');
}

// Each command's code is loaded when it runs, so that --help and a usage error are instant.
serverCommand('serve', 'serve your own club', 'data').action(async (options) =>
  (await import('./serve')).serve(options),
);

serverCommand('demo', 'serve a filled sample club', 'demo-data')
  .option('--members <n>', 'how many members it is first filled with', '600')
  .action(async (options) => (await import('./demo')).demo(options));

program
  .command('import')
  .description('bring data in from another system')
  .command('members <file>')
  .description('import a member list in CSV or XLSX')
  .option('--data <dir>', 'the data folder', 'data')
  .option('--dry-run', 'show what would happen, and change nothing')
  .option('--json', 'print the result as JSON')
  .addOption(new Option('--dates <order>', 'the order of dates that cannot tell by themselves').choices(DATE_ORDERS))
  .option('--status <word=status...>', 'what a status word means, such as Suspended=frozen')
  .option('--column <header=field...>', 'what a column holds, such as "Cell=phone", or nothing after = to ignore it')
  .action(async (file, options) => (await import('./import-members')).importMembersCommand(file, options));

for (const [name, description] of [
  ['backup', 'save the whole club in a file'],
  ['restore', 'bring a saved club into an empty database'],
] as const) {
  program
    .command(`${name} <file>`)
    .description(description)
    .option('--data <dir>', 'the data folder', 'data')
    .action(async (file, options) => (await import('./backup'))[name](file, options));
}

program
  .command('recover-manager <email>')
  .description('make this login a manager, and print a link that sets its password')
  .option('--data <dir>', 'the data folder', 'data')
  .action(async (email, options) => (await import('./recover-manager')).recoverManagerCommand(email, options));

program
  .command('openapi')
  .description('print the API’s OpenAPI document')
  .action(async () => (await import('./openapi')).printOpenApi());

program.parseAsync().catch((error) => {
  // A system error, such as a missing file or a folder that cannot be written, already names its cause.
  const explained = error instanceof OperatorError || error instanceof Refusal || error?.syscall;
  console.error(explained ? error.message : error);
  process.exit(1);
});
