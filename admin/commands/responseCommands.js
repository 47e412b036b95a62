import { Option } from 'commander';
import { assertNoProblems } from '../AdminError.js';
import { createProgressReporter } from './createProgressReporter.js';
import {
  createWorkspaceOption,
  getWorkspaceId,
  resolvePath,
} from './options.js';
import { runConnected } from './runConnected.js';
import { formatStatusReport } from './statusReport.js';

function runRequestSync(options, command) {
  const workspaceId = getWorkspaceId(options);
  return runConnected(command, async (admin, connection) => {
    await admin.requestSync(connection, { workspaceId });
    console.log('Requested a sync. Follow it with get-status.');
  });
}

async function runGetStatus(options, command) {
  const workspaceId = getWorkspaceId(options);
  const status = await runConnected(command, (admin, connection) =>
    admin.getStatus(connection, { workspaceId, surveyId: options.survey }),
  );
  console.log(
    options.json ? JSON.stringify(status, null, 2) : formatStatusReport(status),
  );
}

async function runExportResponses(surveyId, options, command) {
  const outputPath = resolvePath(options.output ?? `${surveyId}.csv`);
  const result = await runConnected(command, (admin, connection) =>
    admin.exportResponses(connection, {
      surveyId,
      outputPath,
      valueFormat: options.values,
      hasDecimalComma: options.decimalComma,
      canOverwrite: options.overwrite,
      mediaBucket: options.attachments && admin.openMediaBucket(process.env),
      onProgress: createProgressReporter('Responses exported'),
    }),
  );
  console.log(`Wrote ${outputPath}. Responses: ${result.responseCount}.`);
  if (result.unmatchedCount > 0) {
    console.log(
      `Responses with answers in the unmatched_answers column: ${result.unmatchedCount}.`,
    );
  }
  assertNoProblems(
    'These attachments were not downloaded, and their cells hold the remote key',
    result.attachmentFailures,
  );
}

async function runImportRecovery(filePath, options, command) {
  const workspaceId = getWorkspaceId(options);
  const result = await runConnected(command, (admin, connection) =>
    admin.importRecovery(connection, {
      workspaceId,
      filePath,
      allowsMissingFiles: options.allowMissingFiles,
      openBucket: () => admin.openMediaBucket(process.env),
      onProgress: createProgressReporter('Responses processed'),
    }),
  );
  console.log(
    `Imported: ${result.importedCount}. Already received: ${result.existingCount}.`,
  );
  console.log(
    `Left in the file: drafts ${result.draftCount}, unreadable records ${result.unreadableCount}.`,
  );
  assertNoProblems(
    `${filePath}: These responses were not imported`,
    result.refusals,
  );
}

export function addResponseCommands(program) {
  program.commandsGroup('Responses:');
  program
    .command('request-sync')
    .description('ask the phones of a workspace to upload now')
    .addOption(createWorkspaceOption())
    .action(runRequestSync);
  program
    .command('get-status')
    .description('show responses, drafts and the last sync per interviewer')
    .addOption(createWorkspaceOption())
    .option('--survey <id>', 'count only the responses to this survey')
    .option('--json', 'print JSON instead of a table')
    .action(runGetStatus);
  program
    .command('export-responses <survey-id>')
    .description('write a CSV file with one row per response')
    .option('-o, --output <file>', 'CSV file (default: <survey-id>.csv)')
    .addOption(
      new Option(
        '--values <format>',
        'how options and list entries are written',
      )
        .choices(['labels', 'ids'])
        .default('labels'),
    )
    .option(
      '--decimal-comma',
      'write semicolons and decimal commas, for Excel in such regions',
    )
    .option(
      '--attachments',
      'download photos and files beside the CSV file; needs the MEDIA_* variables',
    )
    .option('--overwrite', 'replace an existing CSV file')
    .action(runExportResponses);
  program
    .command('import-recovery')
    .description('upload the finished responses in a recovery export')
    .argument('<file>', 'file that the interviewer shared', resolvePath)
    .addOption(createWorkspaceOption())
    .option(
      '--allow-missing-files',
      'import a response whose file is lost, with that answer blank',
    )
    .action(runImportRecovery);
}
