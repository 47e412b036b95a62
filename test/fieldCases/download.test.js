import { loadCascadeChildren } from '../../src/controllers/cascade.js';
import { refreshSurveys } from '../../src/controllers/surveys.js';
import { ApiError } from '../../src/core/errors.js';
import { selectInterviewSurvey } from '../../src/redux/interviewSelectors.js';
import { selectTotalCounts } from '../../src/redux/responsesSlice.js';
import {
  selectSurvey,
  selectSurveys,
} from '../../src/redux/surveySelectors.js';
import { buildNationalList } from '../support/buildNationalList.js';
import { flushPromises, waitForever } from '../support/promises.js';
import { InterviewDriver } from '../support/InterviewDriver.js';
import { leaveDraft, queueInterviews } from '../support/interviews.js';
import { buildRule } from '../support/questionBuilders.js';
import {
  SURVEY_ID,
  createSignedInPhone,
  createSignedOutPhone,
  signInPhone,
} from '../support/scenario.js';

const NAME = { id: 'name', type: 'text', label: 'Name' };
const AREA = {
  id: 'area',
  type: 'cascade',
  label: 'Area',
  cascadeListId: 'areas',
};

const buildList = (version, label) => ({
  id: 'areas',
  version,
  levels: ['Region'],
  nodes: [{ id: 'north', label }],
});

test.each([
  ['answers with HTML', () => Promise.reject(new ApiError('network', 'HTML'))],
  ['hangs', waitForever],
])(
  'a captive portal that %s changes no survey and syncs nothing',
  async (_, respond) => {
    const { phone } = await createSignedInPhone();
    await queueInterviews(phone, 1);
    const surveys = phone.select(selectSurveys);
    phone.interceptRequest = respond;

    await phone.setOnline(true);
    phone.dispatch(refreshSurveys());
    await flushPromises();

    expect(phone.select(selectSurveys)).toEqual(surveys);
    expect(phone.select(selectTotalCounts).synced).toBe(0);
  },
);

describe('when the connection drops halfway through a 91,599-node list', () => {
  const list = buildNationalList('areas');

  async function interruptDownload() {
    const { phone } = await createSignedOutPhone({
      questions: [AREA],
      lists: [list],
    });
    phone.interceptRequest = ({ name, args }, execute) =>
      name === 'fetchCascadeChunk' && args[2] === 15
        ? Promise.reject(new ApiError('network', 'The connection was cut'))
        : execute();
    await signInPhone(phone);
    await phone.setOnline(false);
    await phone.restart();
    phone.clearFaults();
    return phone;
  }

  test('the survey is paused and not ready, also after a restart', async () => {
    const phone = await interruptDownload();

    expect(phone.select(selectSurvey, SURVEY_ID)).toMatchObject({
      state: 'paused',
      canStart: false,
      progress: { completedPartCount: 15, partCount: 31 },
    });
  });

  test('the download resumes at the next chunk', async () => {
    const phone = await interruptDownload();
    phone.requests = [];

    await phone.setOnline(true);

    const chunkRequests = phone.listRequests('fetchCascadeChunk');
    expect(chunkRequests[0].args[2]).toBe(15);
    expect(chunkRequests).toHaveLength(16);
  });

  test('the finished list filters offline after a restart', async () => {
    const phone = await interruptDownload();
    await phone.setOnline(true);
    await phone.setOnline(false);
    await phone.restart();

    await new InterviewDriver(phone).start(SURVEY_ID);
    const villages = await phone.dispatch(loadCascadeChildren('area', '2-7'));

    expect(villages).toEqual(
      list.chunks
        .flat()
        .filter(node => node.parentId === '2-7')
        .map(({ id, label }) => ({ id, label })),
    );
  });
});

describe('a version 1 draft after version 2 changed the questions and the list', () => {
  async function resumeOldDraft() {
    const scenario = await createSignedInPhone({
      questions: [NAME, AREA],
      lists: [buildList(1, 'North')],
    });
    const { phone } = scenario;
    const draftId = await leaveDraft(phone);
    await scenario.publishList(buildList(2, 'Northern Province'));
    await scenario.publishSurvey({ version: 2, questions: [AREA] });
    await phone.dispatch(refreshSurveys());
    await phone.restart();
    const driver = new InterviewDriver(phone);
    await driver.resume(draftId);
    return { ...scenario, driver };
  }

  test('shows the questions and nodes of version 1', async () => {
    const { phone } = await resumeOldDraft();

    expect(phone.select(selectInterviewSurvey).questions).toHaveLength(2);
    expect(await phone.dispatch(loadCascadeChildren('area', null))).toEqual([
      { id: 'north', label: 'North' },
    ]);
  });

  test('uploads as version 1', async () => {
    const { driver, listResponses } = await resumeOldDraft();

    await driver.pressContinue();
    await driver.pressContinue();
    await driver.finish();
    await flushPromises();

    expect(await listResponses()).toMatchObject([{ surveyVersion: 1 }]);
  });
});

const buildSkipRule = targetId => buildRule('name', 'answered', null, targetId);

test.each([
  ['unknownRuleTarget', [{ ...NAME, skipRules: [buildSkipRule('missing')] }]],
  ['targetNotLater', [{ ...NAME, skipRules: [buildSkipRule('name')] }]],
  ['missingList', [AREA]],
])(
  'a survey with the fault %s is flagged, and the others work',
  async (code, questions) => {
    const { phone, publishSurvey } = await createSignedInPhone();
    await publishSurvey({ id: 'broken', questions });

    await phone.dispatch(refreshSurveys());

    expect(phone.select(selectSurvey, 'broken')).toMatchObject({
      state: 'needsFix',
      canStart: false,
      problems: [{ code }],
    });
    expect(phone.select(selectSurvey, SURVEY_ID).canStart).toBe(true);
  },
);
