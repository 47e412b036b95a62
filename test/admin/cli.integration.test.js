import { readFile } from 'node:fs/promises';
import { formatStatusReport } from '../../admin/commands/statusReport.js';
import { selectTarget } from '../../admin/commands/target.js';
import { LoopbackServer } from '../support/LoopbackServer.js';
import { EMULATOR_ENVIRONMENT, runCli } from './runCli.js';
import { setUpWorkspaces } from './TestWorkspace.js';

const { createTestWorkspace } = setUpWorkspaces();
const SURVEY_PATH = 'admin/examples/cooking-fuel.json';
const LIST_PATH = 'admin/examples/districts.csv';
let workspace;
beforeAll(async () => {
  workspace = await createTestWorkspace({ isStored: false });
});

describe('without a target', () => {
  test('a command prints its help', async () => {
    expect(await runCli(['export-responses', '--help'])).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('--attachments'),
    });
  });

  test('publish-survey --dry-run prints a survey that has a byte order mark', async () => {
    const file = await workspace.writeFile(
      'bom.json',
      `\uFEFF${await readFile(SURVEY_PATH, 'utf8')}`,
    );
    const { stdout } = await runCli(['publish-survey', file, '--dry-run']);
    expect(JSON.parse(stdout)).toMatchObject({
      id: 'cooking-fuel',
      status: 'active',
    });
  });

  test("publish-cascade-list --dry-run reads a path relative to npm's caller", async () => {
    await workspace.writeFile(
      'list.csv',
      '\uFEFFRegion;Region code\r\nNorth;01\r\n',
    );
    const { stdout } = await runCli(
      ['publish-cascade-list', 'list.csv', '--dry-run'],
      {
        environment: { INIT_CWD: workspace.directory },
      },
    );
    expect(JSON.parse(stdout)).toEqual({
      levels: ['Region'],
      nodes: [{ id: '01', parentId: null, label: 'North' }],
    });
  });

  test.each([
    ['publish-survey', '{\n"id": "a",\n}', /not valid JSON: .* on line 3/],
    [
      'publish-cascade-list',
      Buffer.from('Region\nThiès', 'latin1'),
      /not UTF-8/,
    ],
  ])(
    '%s names the file and the cause of a refusal',
    async (command, content, expectedCause) => {
      const file = await workspace.writeFile('invalid', content);
      const { exitCode, stdout, stderr } = await runCli([
        command,
        file,
        '--dry-run',
      ]);
      expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
      expect(stderr).toContain(`error: ${file}: `);
      expect(stderr).toMatch(expectedCause);
    },
  );

  test('a command that writes asks for one', async () => {
    expect(
      await runCli([
        'publish-cascade-list',
        LIST_PATH,
        '--id=a',
        '--workspace=a',
      ]),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^error: No target: .*--emulators.*--project.*\n$/,
      ),
    });
  });
});

test('a real project is refused when its key file is missing', async () => {
  const environment = {
    GOOGLE_APPLICATION_CREDENTIALS: workspace.getPath('missing.json'),
  };
  expect(
    await runCli(['get-status', '--workspace=a', '--project=real'], {
      environment,
    }),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(
      /^error: No usable credentials.*missing\.json/,
    ),
  });
});

describe('selectTarget', () => {
  test('refuses one emulator variable without the other', async () => {
    const { FIRESTORE_EMULATOR_HOST } = EMULATOR_ENVIRONMENT;
    await expect(
      selectTarget({ project: 'real' }, { FIRESTORE_EMULATOR_HOST }),
    ).rejects.toThrow('FIREBASE_AUTH_EMULATOR_HOST is not set');
  });

  test('refuses a demo project without emulators', async () => {
    await expect(
      selectTarget({ project: 'demo-doorstep' }, {}),
    ).rejects.toThrow('No target');
  });

  test('names an emulator that has stopped', async () => {
    const server = await LoopbackServer.start();
    const address = server.host;
    await server.close();
    await expect(
      selectTarget(
        {},
        { ...EMULATOR_ENVIRONMENT, FIRESTORE_EMULATOR_HOST: address },
      ),
    ).rejects.toThrow(`The firestore emulator is not running at ${address}`);
  });
});

test('the status report tells handled, waiting and unaddressed interviewers apart', () => {
  const time = new Date('2026-03-19T09:30:00Z');
  const report = formatStatusReport({
    interviewers: [
      {
        email: 'a@example.org',
        responseCount: 12,
        handledAt: time,
        draftCount: 0,
      },
      { email: 'b@example.org', responseCount: 3, isRecipient: true },
      { email: 'c@example.org', responseCount: 0, isDisabled: true },
    ],
    formerMemberResponseCount: 2,
    syncRequest: { requestedAt: time },
  });
  expect(report.split('\n')).toEqual([
    'Interviewer               Responses  Last sync request                Drafts',
    'a@example.org             12         handled 2026-03-19 09:30:00 UTC  0',
    'b@example.org             3          waiting                          -',
    'c@example.org (disabled)  0          -                                -',
    'Former members            2          -                                -',
    '',
    'Last sync request: 2026-03-19 09:30:00 UTC, not yet handled.',
  ]);
});
