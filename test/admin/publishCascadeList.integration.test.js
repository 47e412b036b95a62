import { parseCascadeCsv } from '../../admin/index.js';
import { buildQuestion } from '../support/questionBuilders.js';
import { setUpWorkspaces } from './TestWorkspace.js';

const { createTestWorkspace } = setUpWorkspaces();
const FIRST_CSV = 'Region\nNorth';
const SECOND_CSV = 'Region\nNorth\nWest';
let workspace;
beforeEach(async () => {
  workspace = await createTestWorkspace();
});

const readList = () =>
  workspace.readDocument(`cascadeLists/${workspace.listId}`);

async function readChunkNodes(version, index) {
  const chunk = await workspace.readDocument(
    `cascadeLists/${workspace.listId}/chunks/${version}-${index}`,
  );
  return chunk.nodes;
}

test('splits a large list into chunks that together hold every node', async () => {
  const labels = Array.from({ length: 1000 }, (_value, index) =>
    `${index}`.padEnd(190, 'x'),
  );
  const csv = `Village\n${labels.join('\n')}`;
  await workspace.publishList(csv);

  expect(await readList()).toMatchObject({
    version: 1,
    levels: ['Village'],
    nodes: [],
    chunkCount: 2,
  });
  expect([
    ...(await readChunkNodes(1, 0)),
    ...(await readChunkNodes(1, 1)),
  ]).toEqual(parseCascadeCsv(csv).nodes);
});

test('keeps the chunks of earlier versions', async () => {
  await workspace.publishList(FIRST_CSV);
  await workspace.publishList(SECOND_CSV);
  expect((await readList()).version).toBe(2);
  expect(await readChunkNodes(1, 0)).toMatchObject([{ label: 'North' }]);
});

test('keeps the version of an unchanged list', async () => {
  await workspace.publishList(FIRST_CSV);
  expect(await workspace.publishList(FIRST_CSV)).toMatchObject({
    version: 1,
    isChanged: false,
  });
});

test('gives a new version only to the surveys that use the list', async () => {
  const { surveyId, listId } = workspace;
  await workspace.publishList(FIRST_CSV);
  await workspace.publishSurvey([
    buildQuestion('q', 'cascade', { cascadeListId: listId }),
  ]);
  await workspace.publishSurvey([buildQuestion('q', 'text')], {
    id: `${surveyId}-text`,
  });

  const { updatedSurveys } = await workspace.publishList(SECOND_CSV);
  expect(updatedSurveys).toEqual([{ id: surveyId, version: 2 }]);
  expect((await workspace.readSurvey()).version).toBe(2);
  expect(
    await workspace.readDocument(`surveys/${surveyId}/versions/2`),
  ).toMatchObject({
    cascadeLists: [{ id: listId, version: 2 }],
  });
});

describe('after a publication stops among its chunks', () => {
  beforeEach(async () => {
    await workspace.publishList(FIRST_CSV);
    const onProgress = () => {
      throw new Error('Interrupted');
    };
    await expect(
      workspace.publishList(SECOND_CSV, { onProgress }),
    ).rejects.toThrow('Interrupted');
  });

  test('the previous version stays current', async () => {
    expect((await readList()).version).toBe(1);
  });

  test('the next publication does not reuse its version number', async () => {
    expect((await workspace.publishList(SECOND_CSV)).version).toBe(3);
  });
});

test("refuses another workspace's list id", async () => {
  await workspace.publishList(FIRST_CSV);
  const other = await createTestWorkspace();
  await expect(
    other.publishList(SECOND_CSV, { listId: workspace.listId }),
  ).rejects.toThrow('belongs to another workspace');
  expect(await readList()).toMatchObject({
    workspaceId: workspace.id,
    version: 1,
  });
});
