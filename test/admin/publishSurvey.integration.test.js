import {
  assignSurvey,
  setSurveyStatus,
  unassignSurvey,
} from '../../admin/index.js';
import {
  buildOptions,
  buildQuestion,
  buildRule,
} from '../support/questionBuilders.js';
import { setUpWorkspaces } from './TestWorkspace.js';

const { connection, createTestWorkspace } = setUpWorkspaces();
const name = buildQuestion('name', 'text');
const age = buildQuestion('age', 'number');
let workspace;
let surveyId;
beforeEach(async () => {
  workspace = await createTestWorkspace();
  ({ surveyId } = workspace);
});

describe('publishSurvey', () => {
  test('starts at version 1 with no assignees, whatever the file says', async () => {
    await workspace.publishSurvey([name], {
      version: 7,
      assigneeIds: ['x'],
      workspaceId: 'x',
    });
    expect(await workspace.readSurvey()).toMatchObject({
      workspaceId: workspace.id,
      version: 1,
      status: 'active',
      assigneeIds: [],
    });
  });

  test('increments the version when the questions change, and keeps the earlier one', async () => {
    await workspace.publishSurvey([name]);
    await workspace.publishSurvey([name, age]);
    expect(await workspace.readSurvey()).toMatchObject({
      version: 2,
      questions: [name, age],
    });
    expect(
      await workspace.readDocument(`surveys/${surveyId}/versions/1`),
    ).toMatchObject({ questions: [name] });
  });

  test('writes nothing when only defaults are spelled out', async () => {
    await workspace.publishSurvey([name]);
    const published = await workspace.readSurvey();
    await workspace.publishSurvey([
      { ...name, required: false, skipRules: [] },
    ]);
    expect(await workspace.readSurvey()).toEqual(published);
  });

  test('updates the title and updatedAt without a new version', async () => {
    await workspace.publishSurvey([name]);
    const { updatedAt } = await workspace.readSurvey();
    await workspace.publishSurvey([name], { title: 'Renamed' });
    const survey = await workspace.readSurvey();
    expect(survey).toMatchObject({ title: 'Renamed', version: 1 });
    expect(survey.updatedAt).not.toEqual(updatedAt);
  });

  test('keeps the assignees and the status', async () => {
    const { userId, email } = await workspace.createUser();
    await workspace.publishSurvey([name]);
    await assignSurvey(connection, { surveyId, emails: [email] });
    await setSurveyStatus(connection, { surveyId, status: 'closed' });
    await workspace.publishSurvey([name, age], { status: 'active' });
    expect(await workspace.readSurvey()).toMatchObject({
      assigneeIds: [userId],
      status: 'closed',
    });
  });

  test('leaves the default Other option to the app', async () => {
    const options = buildOptions('a');
    await workspace.publishSurvey([
      buildQuestion('q', 'single', { options, allowOther: true }),
    ]);
    expect((await workspace.readSurvey()).questions).toMatchObject([
      { options, allowOther: true },
    ]);
  });

  test('refuses a new type under an id that an earlier version used', async () => {
    await workspace.publishSurvey([name, age]);
    await workspace.publishSurvey([name]);
    await expect(
      workspace.publishSurvey([name, { ...age, type: 'text' }]),
    ).rejects.toThrow(
      'Question "age" has type "text", but had "number" in version 1',
    );
    expect((await workspace.readSurvey()).version).toBe(2);
  });

  test("refuses another workspace's survey id", async () => {
    await workspace.publishSurvey([name]);
    const other = await createTestWorkspace();
    await expect(other.publishSurvey([age], { id: surveyId })).rejects.toThrow(
      'belongs to another workspace',
    );
    expect(await workspace.readSurvey()).toMatchObject({
      workspaceId: workspace.id,
      version: 1,
    });
  });

  test("treats another workspace's list as missing", async () => {
    const other = await createTestWorkspace();
    await other.publishList('Region\nNorth');
    await expect(
      workspace.publishSurvey([
        buildQuestion('q', 'cascade', { cascadeListId: other.listId }),
      ]),
    ).rejects.toThrow(`"${other.listId}" does not exist in workspace`);
  });

  test.each([
    [
      'a missing skip target',
      { skipRules: [buildRule('name', 'answered', null, 'x')] },
      /Question "name": .*"x" does not exist/,
    ],
    ['a misspelled field', { requierd: true }, /Question "name" .*"requierd"/],
    [
      'a missing list',
      { type: 'cascade', cascadeListId: 'unpublished' },
      /"unpublished" does not exist/,
    ],
    [
      'a survey above the size limit',
      { label: 'ع'.repeat(450000) },
      /the limit is 900000/,
    ],
  ])(
    'refuses %s and writes nothing',
    async (_description, fields, expectedMessage) => {
      await expect(
        workspace.publishSurvey([{ ...name, ...fields }]),
      ).rejects.toThrow(expectedMessage);
      expect(await workspace.readSurvey()).toBeUndefined();
    },
  );
});

describe('assignment', () => {
  beforeEach(() => workspace.publishSurvey([name]));

  test('unassigns only the given accounts', async () => {
    const first = await workspace.createUser('a');
    const second = await workspace.createUser('b');
    await assignSurvey(connection, {
      surveyId,
      emails: [first.email, second.email],
    });
    await unassignSurvey(connection, { surveyId, emails: [first.email] });
    expect((await workspace.readSurvey()).assigneeIds).toEqual([second.userId]);
  });

  test('sets updatedAt, which phones poll', async () => {
    const { updatedAt } = await workspace.readSurvey();
    const { email } = await workspace.createUser();
    await assignSurvey(connection, { surveyId, emails: [email] });
    expect((await workspace.readSurvey()).updatedAt).not.toEqual(updatedAt);
  });

  test('assigns nobody when one email has no account', async () => {
    const emails = [
      (await workspace.createUser()).email,
      workspace.getEmail('unknown'),
    ];
    await expect(
      assignSurvey(connection, { surveyId, emails }),
    ).rejects.toThrow(`${emails[1]} has no account`);
    expect((await workspace.readSurvey()).assigneeIds).toEqual([]);
  });

  test('assigns nobody when one account is in another workspace', async () => {
    const outsider = await (await createTestWorkspace()).createUser();
    const emails = [(await workspace.createUser()).email, outsider.email];
    await expect(
      assignSurvey(connection, { surveyId, emails }),
    ).rejects.toThrow(`${outsider.email} is not in workspace`);
    expect((await workspace.readSurvey()).assigneeIds).toEqual([]);
  });
});
