import { Command, Option } from 'commander';
import { AdminError } from './AdminError.js';
import { addAccountCommands } from './commands/accountCommands.js';
import { addResponseCommands } from './commands/responseCommands.js';
import { addSurveyCommands } from './commands/surveyCommands.js';

const program = new Command('npm run admin --')
  .description('Manages the accounts, surveys and responses of Doorstep.')
  .option('--emulators', 'use the emulators of "npm run dev"')
  .addOption(
    new Option('--project <id>', 'use this Firebase project').env(
      'DOORSTEP_PROJECT',
    ),
  )
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('Add --help for usage.');

addAccountCommands(program);
addSurveyCommands(program);
addResponseCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // SDK and system errors have a `code`. Any other error is a defect, so its stack is printed.
  const isExpected = error instanceof AdminError || error.code !== undefined;
  console.error(isExpected ? `error: ${error.message}` : error);
  process.exitCode = 1;
}
