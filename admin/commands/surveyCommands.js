import { readCascadeListFile } from '../cascadeLists/cascadeCsv.js';
import { AdminError } from '../AdminError.js';
import { readSurveyFile } from '../surveys/surveyDefinition.js';
import { withFileContext } from '../textFiles.js';
import { createProgressReporter } from './createProgressReporter.js';
import {
  createWorkspaceOption,
  getWorkspaceId,
  resolvePath,
} from './options.js';
import { runConnected } from './runConnected.js';

const DRY_RUN_OPTION = [
  '--dry-run',
  'check the file and print it as JSON, without connecting',
];

function printJson(value) {
  console.log(JSON.stringify(value, null, 2));
}

async function runPublishSurvey(file, options, command) {
  const definition = await readSurveyFile(file);
  if (options.dryRun) {
    return printJson(definition);
  }
  const workspaceId = getWorkspaceId(options);
  const { id, version, isNewVersion, status, assigneeCount } =
    await runConnected(command, (admin, connection) =>
      withFileContext(file, () =>
        admin.publishSurvey(connection, { workspaceId, definition }),
      ),
    );
  console.log(
    isNewVersion
      ? `Published survey "${id}" as version ${version}.`
      : `The questions of survey "${id}" are unchanged: it stays at version ${version}.`,
  );
  console.log(`Status: ${status}. Assignees: ${assigneeCount}.`);
}

async function runPublishCascadeList(file, options, command) {
  const list = await readCascadeListFile(file, {
    hasRelativeCodes: options.relativeCodes,
    levelNames: options.levels?.split(','),
  });
  if (options.dryRun) {
    return printJson(list);
  }
  const listId = options.id;
  if (listId === undefined) {
    throw new AdminError('Pass --id <id>: the cascadeListId that surveys use.');
  }
  const workspaceId = getWorkspaceId(options);
  const onProgress = createProgressReporter('Chunks written');
  const { version, isChanged, updatedSurveys } = await runConnected(
    command,
    (admin, connection) =>
      admin.publishCascadeList(connection, {
        workspaceId,
        listId,
        list,
        onProgress,
      }),
  );
  console.log(
    isChanged
      ? `Published list "${listId}" as version ${version}: ${
          list.nodes.length
        } nodes in ${list.levels.join(' > ')}.`
      : `List "${listId}" is unchanged: it stays at version ${version}.`,
  );
  for (const survey of updatedSurveys) {
    console.log(`Survey "${survey.id}" is now version ${survey.version}.`);
  }
}

function runAssignSurvey(surveyId, emails, _options, command) {
  return runConnected(command, async (admin, connection) => {
    await admin.assignSurvey(connection, { surveyId, emails });
    console.log(`Assigned "${surveyId}" to ${emails.join(', ')}.`);
  });
}

function runUnassignSurvey(surveyId, emails, _options, command) {
  return runConnected(command, async (admin, connection) => {
    await admin.unassignSurvey(connection, { surveyId, emails });
    console.log(`Unassigned "${surveyId}" from ${emails.join(', ')}.`);
  });
}

function createStatusAction(status) {
  return (surveyId, _options, command) =>
    runConnected(command, async (admin, connection) => {
      await admin.setSurveyStatus(connection, { surveyId, status });
      console.log(`Survey "${surveyId}" is ${status}.`);
    });
}

export function addSurveyCommands(program) {
  program.commandsGroup('Surveys:');
  program
    .command('publish-survey')
    .description('check and publish a survey')
    .argument('<file>', 'JSON file; see docs/data-model.md', resolvePath)
    .addOption(createWorkspaceOption())
    .option(...DRY_RUN_OPTION)
    .action(runPublishSurvey);
  program
    .command('publish-cascade-list')
    .description('publish the list of a cascade question')
    .argument(
      '<file>',
      'CSV file with one column per level, each with an optional "<Level> code" column',
      resolvePath,
    )
    .option('--id <id>', 'list id, as in the cascadeListId of a question')
    .addOption(createWorkspaceOption())
    .option(
      '--levels <names>',
      'comma-separated level columns, from the top down (default: every column)',
    )
    .option('--relative-codes', 'codes restart under each parent')
    .option(...DRY_RUN_OPTION)
    .action(runPublishCascadeList);
  program
    .command('assign-survey <survey-id> <emails...>')
    .description('assign a survey to interviewers')
    .action(runAssignSurvey);
  program
    .command('unassign-survey <survey-id> <emails...>')
    .description('withdraw a survey from interviewers')
    .action(runUnassignSurvey);
  program
    .command('close-survey <survey-id>')
    .description('stop new interviews; started ones still upload')
    .action(createStatusAction('closed'));
  program
    .command('reopen-survey <survey-id>')
    .description('allow new interviews of a closed survey')
    .action(createStatusAction('active'));
}
