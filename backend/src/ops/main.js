import { Command, Option } from 'commander';
import { withServices } from '../context.js';
import { DATABASE } from '../database/database.module.js';
import { assertMigrated } from '../database/migrations.js';
import { centreCommands } from './centre.commands.js';
import { mailCommands } from './mail.commands.js';
import { checkOptions, isRequired } from './ops.validator.js';
import { printFailure, printResult } from './output.js';
import { stockCommands } from './stock.commands.js';
import { userCommands } from './user.commands.js';

/**
 * `options` maps flags to their help, and `schema` checks their values. `run(services, options, ...args)`
 * returns what --json prints, and `show(result, options)` words it as lines.
 */
function addCommand(program, { usage, about, options, schema, run, show }) {
  const command = program.command(usage).description(about);
  for (const [flags, help] of Object.entries(options)) {
    const option = new Option(flags, help);
    if (isRequired(option, schema)) option.description += ' (required)';
    command.addOption(option);
  }

  command.option('--json', 'print one JSON object').action(async () => {
    const checked = checkOptions(command, schema);
    const result = await withServices(async services => {
      await assertMigrated(services.get(DATABASE));
      return run(services, checked, ...command.args);
    });
    printResult(
      command.opts().json ? [JSON.stringify(result)] : show(result, checked),
    );
  });
}

// The server logs to standard output, which here belongs to the command's result.
process.env.LOG_LEVEL = 'silent';

const program = new Command('npm run ops --')
  .description('Operator commands for Otobanko.')
  .exitOverride();
for (const command of [
  ...centreCommands,
  ...userCommands,
  ...stockCommands,
  ...mailCommands,
])
  addCommand(program, command);

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = error.exitCode ?? 1;
  if (process.exitCode !== 0)
    printFailure(error, { json: process.argv.includes('--json') });
}
