import { AdminError } from '../AdminError.js';
import { createProgressReporter } from './createProgressReporter.js';
import { createWorkspaceOption, getWorkspaceId } from './options.js';
import { promptPassword } from './promptPassword.js';
import { runConnected } from './runConnected.js';

const PROMPT_OPTION = [
  '--prompt-password',
  'type the password instead of generating one',
];

function runCreateWorkspace(workspaceId, { name }, command) {
  return runConnected(command, async (admin, connection) => {
    await admin.createWorkspace(connection, { workspaceId, name });
    console.log(`Created workspace "${workspaceId}".`);
  });
}

function runCreateUser(emails, options, command) {
  const workspaceId = getWorkspaceId(options);
  if (options.promptPassword && emails.length > 1) {
    throw new AdminError(
      '--prompt-password takes one email, so that no two accounts share a password.',
    );
  }
  return runConnected(command, async (admin, connection) => {
    const accounts = await admin.createUsers(connection, {
      workspaceId,
      emails,
      password: options.promptPassword ? await promptPassword() : undefined,
      onProgress: createProgressReporter('Accounts created'),
    });
    for (const { email, password } of accounts) {
      console.log(
        options.promptPassword ? `Created ${email}.` : `${email}\t${password}`,
      );
    }
  });
}

function runSetPassword(email, options, command) {
  return runConnected(command, async (admin, connection) => {
    const password = await admin.setPassword(connection, {
      email,
      password: options.promptPassword ? await promptPassword() : undefined,
    });
    console.log(
      options.promptPassword
        ? `Changed the password of ${email}.`
        : `${email}\t${password}`,
    );
  });
}

function createDisabledAction(isDisabled) {
  return (email, _options, command) =>
    runConnected(command, async (admin, connection) => {
      await admin.setUserDisabled(connection, { email, isDisabled });
      console.log(`${isDisabled ? 'Disabled' : 'Enabled'} ${email}.`);
    });
}

export function addAccountCommands(program) {
  program.commandsGroup('Accounts:');
  program
    .command('create-workspace <id>')
    .description('create a workspace')
    .requiredOption('--name <name>', 'name that interviewers see')
    .action(runCreateWorkspace);
  program
    .command('create-user <emails...>')
    .description('create interviewer accounts and print their passwords')
    .addOption(createWorkspaceOption())
    .option(...PROMPT_OPTION)
    .action(runCreateUser);
  program
    .command('set-password <email>')
    .description('replace a password and end the sessions of the account')
    .option(...PROMPT_OPTION)
    .action(runSetPassword);
  program
    .command('disable-user <email>')
    .description('block sign-in and end the sessions of the account')
    .action(createDisabledAction(true));
  program
    .command('enable-user <email>')
    .description('allow a disabled account to sign in again')
    .action(createDisabledAction(false));
}
