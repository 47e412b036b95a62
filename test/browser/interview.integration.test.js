import { openConnection } from '../../admin/index.js';
import { clinicExitInterview } from '../../dev/demo/clinicExitInterview.js';
import { householdWaterUse } from '../../dev/demo/householdWaterUse.js';
import { launchChromium } from '../../dev/preview/launchChromium.js';
import { createSamplePhoto } from '../../dev/preview/samplePhoto.js';
import { getEmulatorConfig } from '../support/emulatorConfig.js';
import { createEmulatorOffice } from '../support/emulatorOffice.js';
import { createAssignment } from './createAssignment.js';
import { PreviewPage } from './pages/PreviewPage.js';
import { startBuiltPreview } from './startBuiltPreview.js';

const BUILD_TIMEOUT_MS = 400000;
const TEST_TIMEOUT_MS = 150000;

const BILL = {
  name: 'bill.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

const connection = openConnection(getEmulatorConfig());
const office = createEmulatorOffice();
let server;
let browser;
let preview;

beforeAll(async () => {
  browser = await launchChromium();
  server = await startBuiltPreview();
}, BUILD_TIMEOUT_MS);

beforeEach(async () => {
  preview = await PreviewPage.open(browser, server.url);
});

afterEach(() => preview.close());

afterAll(async () => {
  server?.close();
  await Promise.all([browser?.close(), connection.close(), office.close()]);
});

async function openAssignedSurvey(survey) {
  const assignment = await createAssignment(connection, survey);
  await preview.app.signIn(assignment.account);
  await preview.app.openSurvey(survey.title);
  return assignment;
}

test(
  'uploads an offline interview once, after a reload and a reconnect',
  async () => {
    const { app } = preview;
    const { account, workspaceId, surveyId } = await openAssignedSurvey(
      clinicExitInterview,
    );

    await preview.setAirplaneMode(true);
    const interview = await app.startInterview(clinicExitInterview);
    await interview.answerQuestion('consent', () =>
      interview.selectOption('No'),
    );
    await interview.answerQuestion('refusal_reason', () =>
      interview.selectOption('No time'),
    );
    await app.finishInterview();
    await preview.reload();
    await app.waitForText('You are offline');
    await app.waitForText('1 pending');
    expect(await office.listResponses(workspaceId)).toEqual([]);

    await preview.setAirplaneMode(false);
    await app.waitForText('1 synced');

    expect(await office.listResponses(workspaceId)).toEqual([
      {
        id: expect.any(String),
        workspaceId,
        surveyId,
        surveyVersion: 1,
        interviewerId: account.userId,
        startedAt: expect.any(Date),
        completedAt: expect.any(Date),
        receivedAt: expect.any(Date),
        path: ['consent', 'refusal_reason'],
        answers: [
          { questionId: 'consent', value: 'no' },
          { questionId: 'refusal_reason', value: 'time' },
        ],
        attachments: [],
      },
    ]);
    expect(preview.pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

async function answerEveryType(interview, photo) {
  const entriesByQuestionId = {
    household: () => interview.typeAnswer('House 14'),
    location: () =>
      interview.selectCascadeNodes({
        Province: 'Jawa Barat',
        Regency: 'Kabupaten Bandung',
        District: 'Ciparay',
        Village: 'Pakutandang',
      }),
    residents: () => interview.typeAnswer('5'),
    async source() {
      await interview.selectOption('Other');
      await interview.typeOtherAnswer('Water truck');
    },
    async treatment() {
      await interview.toggleOption('Chlorine added');
      await interview.toggleOption('Boiled');
    },
    last_tested: () => interview.selectDate('2025-03-19'),
    satisfaction: () => interview.selectOption('4'),
    async problems() {
      await interview.selectOption('The tap ran dry: Often');
      await interview.selectOption('The water looked cloudy: Never');
      await interview.selectOption('The queue took over 30 minutes: Always');
      await interview.selectOption('The price went up: Rarely');
    },
    improvements: () => interview.dragRankingRow('Lower price', 0, 2),
    spending: () => interview.typeAnswer('1250,5'),
    bill: () => interview.attachFile(BILL),
    container_photo: () => interview.attachPhoto(photo),
    comments: () => interview.typeAnswer('Low pressure.\nWorse at night.'),
  };
  for (const [questionId, enterAnswer] of Object.entries(entriesByQuestionId)) {
    await interview.answerQuestion(questionId, enterAnswer);
  }
}

test(
  'stores the value of each of the eleven question types',
  async () => {
    const { app, page } = preview;
    const { workspaceId } = await openAssignedSurvey(householdWaterUse);
    const photo = await createSamplePhoto(page, { width: 2400, height: 1800 });

    await answerEveryType(await app.startInterview(householdWaterUse), photo);
    await app.finishInterview();
    await app.waitForText('1 synced');

    const [{ id, answers, attachments }] = await office.listResponses(
      workspaceId,
    );
    expect(answers).toEqual([
      { questionId: 'household', value: 'House 14' },
      { questionId: 'location', value: ['01', '0101', '010101', '01010102'] },
      { questionId: 'residents', value: 5 },
      { questionId: 'source', value: 'other', otherText: 'Water truck' },
      { questionId: 'treatment', value: ['boiled', 'chlorine'] },
      { questionId: 'last_tested', value: '2025-03-19' },
      { questionId: 'satisfaction', value: 4 },
      {
        questionId: 'problems',
        value: { 0: 'often', 1: 'never', 2: 'always', 3: 'rarely' },
      },
      {
        questionId: 'improvements',
        value: ['quality', 'distance', 'price', 'hours'],
      },
      { questionId: 'spending', value: 1250.5 },
      { questionId: 'bill', value: attachments[0].id },
      { questionId: 'container_photo', value: attachments[1].id },
      { questionId: 'comments', value: 'Low pressure.\nWorse at night.' },
    ]);
    expect(attachments).toMatchObject([
      {
        questionId: 'bill',
        mimeType: 'application/pdf',
        sizeBytes: BILL.buffer.length,
        remoteKey: `fake/${id}/bill`,
      },
      {
        questionId: 'container_photo',
        mimeType: 'image/jpeg',
        remoteKey: `fake/${id}/container_photo`,
      },
    ]);
    expect(preview.pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

test(
  'keeps the order when a ranking handle is tapped before and after a scroll',
  async () => {
    const optionIds = Array.from({ length: 20 }, (_, index) => `item${index}`);
    const options = optionIds.map(id => ({ id, label: id }));
    const survey = {
      title: 'Priorities',
      questions: [{ id: 'order', type: 'ranking', label: 'Order', options }],
    };
    const { app } = preview;
    const { workspaceId } = await openAssignedSurvey(survey);
    const interview = await app.startInterview(survey);

    await interview.answerQuestion('order', async () => {
      await interview.tapRankingHandle(6);
      await interview.scrollRankingRowToTop(5);
      await interview.tapRankingHandle(6);
      await interview.getButton('Keep this order').click();
    });
    await app.finishInterview();
    await app.waitForText('1 synced');

    const [{ answers }] = await office.listResponses(workspaceId);
    expect(answers).toEqual([{ questionId: 'order', value: optionIds }]);
  },
  TEST_TIMEOUT_MS,
);
