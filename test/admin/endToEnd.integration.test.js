import { readFile } from 'node:fs/promises';
import { householdWaterUse } from '../../dev/demo/householdWaterUse.js';
import { assignSurvey } from '../../admin/index.js';
import { attachFile, attachPhoto } from '../../src/controllers/attachments.js';
import {
  loadCascadeChildren,
  selectCascadeNode,
} from '../../src/controllers/cascade.js';
import { exportRecoveryFile } from '../../src/controllers/recovery.js';
import { syncNow } from '../../src/controllers/sync.js';
import { selectTotalCounts } from '../../src/redux/responsesSlice.js';
import { selectSurvey } from '../../src/redux/surveySelectors.js';
import { createEmulatorApi } from '../support/emulatorApi.js';
import { InterviewDriver } from '../support/InterviewDriver.js';
import { buildQuestion } from '../support/questionBuilders.js';
import { signInPhone } from '../support/scenario.js';
import { TestPhone } from '../support/TestPhone.js';
import { setUpBucketServer } from './bucketServer.js';
import { EMULATOR_ENVIRONMENT, runCli } from './runCli.js';
import { readCsvRows, setUpWorkspaces } from './TestWorkspace.js';

const { connection, createTestWorkspace } = setUpWorkspaces();
const bucket = setUpBucketServer();

async function runCommand(args, input) {
  const environment = { ...EMULATOR_ENVIRONMENT, ...bucket.environment };
  const { exitCode, stdout, stderr } = await runCli(args, {
    environment,
    input,
  });
  if (exitCode !== 0) {
    throw new Error(`${args[0]} exited with ${exitCode}: ${stderr}`);
  }
  return stdout;
}

/** Returns a phone that has downloaded the survey and then gone offline. */
async function createOfflinePhone({ email, password }, surveyId) {
  const phone = new TestPhone({
    createApi: ({ persistence }) => createEmulatorApi({ persistence }),
  });
  phone.devices.permissions.statuses.location = 'allowed';
  await phone.start();
  await signInPhone(phone, email, password);
  await phone.waitForState(state => selectSurvey(state, surveyId)?.canStart);
  await phone.setOnline(false);
  return phone;
}

async function selectLocation(phone, labels) {
  let parentId = null;
  for (const [levelIndex, label] of labels.entries()) {
    const children = await phone.dispatch(
      loadCascadeChildren('location', parentId),
    );
    const node = children.find(child => child.label === label);
    await phone.dispatch(selectCascadeNode('location', levelIndex, node));
    parentId = node.id;
  }
}

async function conductWaterInterview(phone, surveyId) {
  const interview = new InterviewDriver(phone);
  const responseId = await interview.start(surveyId);
  await interview.answer('منزل ١٤');
  await selectLocation(phone, ['Jawa Barat', 'Kota Bandung', 'Cibiru']);
  await interview.pressContinue();
  await interview.answer('5');
  await interview.answer('other', 'Water truck');
  await interview.answer(['boiled', 'filtered']);
  await interview.answer('2026-03-19');
  await interview.answer(4);
  await interview.answer({ 0: 'rarely', 1: 'never', 2: 'often', 3: 'always' });
  await interview.answer(['quality', 'price', 'hours', 'distance']);
  await interview.answer('0');
  await phone.dispatch(attachPhoto('container_photo', 'camera'));
  await interview.pressContinue();
  await interview.pressContinue();
  await interview.finish();
  return responseId;
}

test('goes from no workspace, through the commands and an offline interview, to an exported row', async () => {
  const workspace = await createTestWorkspace({ isStored: false });
  const { surveyId, listId } = workspace;
  const account = {
    email: workspace.getEmail('first'),
    password: 'typed password',
  };
  const workspaceOption = `--workspace=${workspace.id}`;
  const questions = householdWaterUse.questions.map(question =>
    question.type === 'cascade'
      ? { ...question, cascadeListId: listId }
      : question,
  );
  const surveyPath = await workspace.writeFile(
    'survey.json',
    JSON.stringify({ ...householdWaterUse, id: surveyId, questions }),
  );

  await runCommand(['create-workspace', workspace.id, '--name=Test']);
  await Promise.all([
    runCommand(
      ['create-user', account.email, workspaceOption, '--prompt-password'],
      `${account.password}\n`,
    ),
    runCommand([
      'publish-cascade-list',
      'dev/demo/locations.csv',
      `--id=${listId}`,
      workspaceOption,
    ]),
  ]);
  await runCommand(['publish-survey', surveyPath, workspaceOption]);
  await runCommand(['assign-survey', surveyId, account.email]);

  const phone = await createOfflinePhone(account, surveyId);
  const responseId = await conductWaterInterview(phone, surveyId);
  await runCommand(['request-sync', workspaceOption]);
  await phone.setOnline(true);
  await phone.waitForState(state => selectTotalCounts(state).synced === 1);
  await phone.dispatch(syncNow());
  phone.endProcess();

  const outputPath = workspace.getPath('water.csv');
  const [statusJson] = await Promise.all([
    runCommand(['get-status', workspaceOption, '--json']),
    runCommand(['export-responses', surveyId, `--output=${outputPath}`]),
  ]);
  expect(JSON.parse(statusJson).interviewers).toMatchObject([
    {
      email: account.email,
      responseCount: 1,
      handledAt: expect.any(String),
      draftCount: 0,
    },
  ]);
  expect(await readCsvRows(outputPath)).toMatchObject([
    {
      response_id: responseId,
      interviewer: account.email,
      survey_version: '1',
      gps_latitude: '-6.9175',
      household: 'منزل ١٤',
      'location[Province]': 'Jawa Barat',
      'location[District]': 'Cibiru',
      'location[Village]': '',
      residents: '5',
      source: 'Other',
      'source[other]': 'Water truck',
      treatment: 'Boiled; Filtered',
      last_tested: '2026-03-19',
      satisfaction: '4',
      'problems[The tap ran dry]': 'Rarely',
      'problems[The price went up]': 'Always',
      improvements:
        'Cleaner water; Lower price; Longer opening hours; Shorter walk',
      spending: '0',
      bill: '[skipped]',
      container_photo: `fake/${responseId}/container_photo`,
      comments: '',
      unmatched_answers: '',
    },
  ]);
}, 120000);

test("imports a phone's recovery export, and exports its file", async () => {
  const workspace = await createTestWorkspace();
  const { surveyId } = workspace;
  const account = await workspace.createUser();
  await workspace.publishSurvey([buildQuestion('permit', 'file')]);
  await assignSurvey(connection, { surveyId, emails: [account.email] });

  const phone = await createOfflinePhone(account, surveyId);
  const { documentPicker, fileSystem, shareSheet } = phone.devices;
  const content = 'A document of several chunks. '.repeat(20000);
  documentPicker.nextDocument.content = content;
  const interview = new InterviewDriver(phone);
  await interview.start(surveyId);
  await phone.dispatch(attachFile('permit'));
  await interview.pressContinue();
  await interview.finish();
  await phone.dispatch(exportRecoveryFile({ title: 'Recovery' }));
  phone.endProcess();

  const recoveryPath = await workspace.writeFile(
    'recovery.ndjson',
    fileSystem.readFile(shareSheet.sharedPaths[0]),
  );
  const outputPath = workspace.getPath('permits.csv');
  await runCommand([
    'import-recovery',
    recoveryPath,
    `--workspace=${workspace.id}`,
  ]);
  await runCommand([
    'export-responses',
    surveyId,
    `--output=${outputPath}`,
    '--attachments',
  ]);

  const [{ permit }] = await readCsvRows(outputPath);
  expect(await readFile(workspace.getPath(permit), 'utf8')).toBe(content);
});
