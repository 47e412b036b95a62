import {
  buildPhotoQuestions,
  conductInterview,
  leaveDraft,
  queueInterviews,
} from '../../test/support/interviews.js';
import { SURVEY_ID, createSignedInPhone } from '../../test/support/scenario.js';
import { refreshSurveys } from '../controllers/surveys.js';
import {
  selectTotalCounts,
  selectUnreadableCount,
} from '../redux/responsesSlice.js';
import { selectStartupStatus } from '../redux/sessionSlice.js';

async function createPhone(options) {
  const scenario = await createSignedInPhone(options);
  const database = scenario.phone.getDatabase(`account-${scenario.userId}`);
  return { ...scenario, database };
}

test('leaves data of a newer format untouched, and reports it', async () => {
  const { phone, database } = await createPhone();
  database.values.set('formatVersion', '2');
  const storedValues = new Map(database.values);

  await phone.restart();

  expect(phone.select(selectStartupStatus)).toBe('newerFormat');
  expect(database.values).toEqual(storedValues);
});

test('reports a record that cannot be parsed, and loads the rest', async () => {
  const { phone, database } = await createPhone();
  const [damagedId] = await queueInterviews(phone, 2);
  database.values.set(`response/${damagedId}`, '{"id":');

  await phone.restart();

  expect(phone.select(selectUnreadableCount)).toBe(1);
  expect(phone.select(selectTotalCounts).completed).toBe(1);
});

test('keeps the files of a record that cannot be parsed', async () => {
  const { phone, database } = await createPhone({
    questions: buildPhotoQuestions(1),
  });
  const [damagedId] = await queueInterviews(phone, 1);
  database.values.set(`response/${damagedId}`, '{"id":');

  await phone.restart();

  expect(await phone.storage.attachments.listFiles()).toHaveLength(1);
});

test('rebuilds a damaged index from the responses', async () => {
  const { phone, database } = await createPhone();
  await conductInterview(phone);
  await leaveDraft(phone);
  await queueInterviews(phone, 1);
  database.values.set('responseIndex', '{"unsynced');

  await phone.restart();

  expect(phone.select(selectTotalCounts)).toMatchObject({
    draft: 1,
    completed: 1,
    synced: 1,
  });
});

test('starts without reading a synced response or scanning the keys', async () => {
  const { phone, database } = await createPhone();
  const syncedId = await conductInterview(phone);
  database.values.set(`response/${syncedId}`, 'unreadable');
  database.getAllKeys = () => Promise.reject(new Error('Unexpected scan'));

  await phone.restart();

  expect(phone.select(selectUnreadableCount)).toBe(0);
  expect(phone.select(selectTotalCounts).synced).toBe(1);
});

test('deletes a file that no response refers to at startup', async () => {
  const { phone } = await createPhone();
  const { attachments } = phone.storage;
  phone.devices.fileSystem.putFile(attachments.getPath('orphan.jpg'), 'photo');

  await phone.restart();

  expect(await attachments.listFiles()).toEqual([]);
});

test('deletes a replaced version that nothing refers to, with its list', async () => {
  const { phone, database, publishSurvey } = await createPhone({
    questions: [
      { id: 'area', type: 'cascade', label: 'Area', cascadeListId: 'areas' },
    ],
    lists: [
      { id: 'areas', levels: ['Region'], nodes: [{ id: 'n', label: 'North' }] },
    ],
  });
  await publishSurvey({ version: 2, questions: buildPhotoQuestions(1) });
  await phone.dispatch(refreshSurveys());

  await phone.restart();

  const keys = [...database.values.keys()];
  expect(keys.filter(key => /^(survey|list)\//.test(key))).toEqual([
    `survey/${SURVEY_ID}/2`,
  ]);
});
