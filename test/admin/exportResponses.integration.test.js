import { readFile } from 'node:fs/promises';
import { buildOptions, buildQuestion } from '../support/questionBuilders.js';
import { setUpWorkspaces } from './TestWorkspace.js';

const { createTestWorkspace } = setUpWorkspaces();
const options = buildOptions('a', 'b');
const text = buildQuestion('text', 'text');
let workspace;
beforeEach(async () => {
  workspace = await createTestWorkspace();
});

async function exportRows(exportOptions) {
  return (await workspace.exportResponses(exportOptions)).rows;
}

function publishCascadeSurvey() {
  return workspace.publishSurvey([
    buildQuestion('q', 'cascade', { cascadeListId: workspace.listId }),
  ]);
}

test('writes the interviewer, the version, the times and the position', async () => {
  const { userId, email } = await workspace.createUser();
  await workspace.publishSurvey([text]);
  const id = await workspace.addResponse(
    { text: 'x' },
    {
      interviewerId: userId,
      startedAt: new Date('2026-03-19T09:00:00Z'),
      receivedAt: new Date('2026-03-20T18:00:05Z'),
      gps: {
        lat: -6.9,
        lng: 107.6,
        accuracyM: 8,
        takenAt: new Date('2026-03-19T09:30:04Z'),
      },
    },
  );
  expect(await exportRows()).toEqual([
    {
      response_id: id,
      interviewer: email,
      interviewer_id: userId,
      survey_version: '1',
      started_at_utc: '2026-03-19 09:00:00',
      completed_at_utc: '2026-03-19 09:30:00',
      received_at_utc: '2026-03-20 18:00:05',
      gps_latitude: '-6.9',
      gps_longitude: '107.6',
      gps_accuracy_m: '8',
      gps_taken_at_utc: '2026-03-19 09:30:04',
      text: 'x',
      unmatched_answers: '',
    },
  ]);
});

test.each([
  [
    'labels',
    {
      single: 'B',
      multi: 'A; B',
      ranking: 'B; A',
      'matrix[Rice]': 'A',
      'q[Region]': 'North',
    },
  ],
  [
    'ids',
    {
      single: 'b',
      multi: 'a; b',
      ranking: 'b; a',
      'matrix[Rice]': 'a',
      'q[Region]': "'01",
    },
  ],
])('writes options and nodes as %s', async (valueFormat, expectedRow) => {
  await workspace.publishList('Region,Region code\nNorth,01');
  await workspace.publishSurvey([
    ...['single', 'multi', 'ranking'].map(type =>
      buildQuestion(type, type, { options }),
    ),
    buildQuestion('matrix', 'matrix', { options, rows: ['Rice'] }),
    buildQuestion('q', 'cascade', { cascadeListId: workspace.listId }),
  ]);
  await workspace.addResponse({
    single: 'b',
    multi: ['a', 'b'],
    ranking: ['b', 'a'],
    matrix: { 0: 'a' },
    q: ['01'],
  });
  expect(await exportRows({ valueFormat })).toMatchObject([expectedRow]);
});

test('tells skipped, blank and absent from the version apart', async () => {
  const [blank, skipped, added] = ['blank', 'skipped', 'added'].map(id =>
    buildQuestion(id, 'text'),
  );
  await workspace.publishSurvey([blank, skipped]);
  await workspace.publishSurvey([blank, skipped, added]);
  await workspace.addResponse({}, { path: ['blank'] });
  expect(await exportRows()).toMatchObject([
    { blank: '', skipped: '[skipped]', added: '[not in version]' },
  ]);
});

test('keeps matrix answers under their rows after a row is inserted', async () => {
  const publishRows = rows =>
    workspace.publishSurvey([buildQuestion('q', 'matrix', { options, rows })]);
  await publishRows(['Rice', 'Oil']);
  await publishRows(['Rice', 'Salt', 'Oil']);
  await workspace.addResponse({ q: { 1: 'a' } });
  await workspace.addResponse(
    { q: { 1: 'b' } },
    { surveyVersion: 2, completedAt: new Date('2026-04-01') },
  );
  expect(await exportRows()).toMatchObject([
    { 'q[Rice]': '', 'q[Salt]': '[not in version]', 'q[Oil]': 'A' },
    { 'q[Rice]': '', 'q[Salt]': 'B', 'q[Oil]': '' },
  ]);
});

test('uses the option labels of the version that was answered', async () => {
  await workspace.publishSurvey([buildQuestion('q', 'single', { options })]);
  await workspace.publishSurvey([
    buildQuestion('q', 'single', { options: [{ id: 'a', label: 'Reworded' }] }),
  ]);
  await workspace.addResponse({ q: 'a' });
  expect(await exportRows()).toMatchObject([{ q: 'A' }]);
});

test('uses the node labels of the list version that the survey version recorded', async () => {
  await workspace.publishList('Region,Region code\nNorth,n');
  await publishCascadeSurvey();
  await workspace.publishList('Region,Region code\nRenamed,n');
  await workspace.addResponse({ q: ['n'] });
  expect(await exportRows()).toMatchObject([{ 'q[Region]': 'North' }]);
});

test('falls back to a newer list version for nodes that the recorded one lacks', async () => {
  await workspace.publishList('Region,Region code\nNorth,n');
  await publishCascadeSurvey();
  await workspace.publishList(
    'Region,Region code,Town,Town code\nWest,w,Hoima,h',
  );
  await workspace.addResponse({ q: ['w', 'h'] });
  expect(await exportRows()).toMatchObject([
    { survey_version: '1', 'q[Region]': 'West', 'q[Town]': 'Hoima' },
  ]);
});

test.each([
  ['an unknown option', { q: 'z' }, 1],
  ['an unknown question', { removed: 'x' }, 1],
  ['an unknown version', { q: 'a' }, 9],
])(
  'keeps an answer with %s in unmatched_answers',
  async (_description, values, surveyVersion) => {
    await workspace.publishSurvey([buildQuestion('q', 'single', { options })]);
    await workspace.addResponse(values, { surveyVersion });
    const { rows, unmatchedCount } = await workspace.exportResponses();
    const [[questionId, value]] = Object.entries(values);
    expect(JSON.parse(rows[0].unmatched_answers)).toEqual([
      { questionId, value },
    ]);
    expect(unmatchedCount).toBe(1);
  },
);

test('escapes formulas in headers and answers', async () => {
  await workspace.publishSurvey([buildQuestion('=A1', 'text')]);
  await workspace.addResponse({ '=A1': '=1+1' });
  expect(await exportRows()).toMatchObject([{ "'=A1": "'=1+1" }]);
});

test('gives its own column to a question named like a metadata column or an object property', async () => {
  await workspace.publishSurvey([
    buildQuestion('interviewer', 'text'),
    buildQuestion('constructor', 'text'),
  ]);
  await workspace.addResponse({ interviewer: 'x', constructor: 'y' });
  expect(await exportRows()).toMatchObject([
    { interviewer: '', 'interviewer (2)': 'x', constructor: 'y' },
  ]);
});

test('starts with a byte order mark, so that Excel reads Arabic text', async () => {
  await workspace.publishSurvey([text]);
  await workspace.addResponse({ text: 'ماء' });
  await workspace.exportResponses();
  expect(await readFile(workspace.getPath('export.csv'), 'utf8')).toMatch(
    /^\uFEFFresponse_id,.*,ماء,\r\n$/s,
  );
});

test('writes each response once across pages, also with equal completion times', async () => {
  await workspace.publishSurvey([text]);
  const ids = await Promise.all(
    Array.from({ length: 105 }, () => workspace.addResponse({})),
  );
  expect((await exportRows()).map(row => row.response_id).sort()).toEqual(
    ids.sort(),
  );
});

test('omits a response of another workspace to the same survey id', async () => {
  await workspace.publishSurvey([text]);
  await workspace.addResponse({}, { workspaceId: 'another' });
  expect(await exportRows()).toEqual([]);
});

test('keeps an existing output file', async () => {
  await workspace.publishSurvey([text]);
  const outputPath = await workspace.writeFile('export.csv', 'edited');
  await expect(workspace.exportResponses()).rejects.toThrow('--overwrite');
  expect(await readFile(outputPath, 'utf8')).toBe('edited');
});
