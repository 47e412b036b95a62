import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { createUniqueId } from '../support/backendFixtures.js';
import { buildResponse, OWNER, setUpRules } from './rulesEnvironment.js';

const NOBODY = [];
const OWNER_ONLY = ['owner'];
const MEMBERS = ['owner', 'member'];
/** A registration follows its user to another workspace. */
const SAME_USER = ['owner', 'movedOwner'];

const IN_WORKSPACE = { workspaceId: 'north' };
const SURVEY = { ...IN_WORKSPACE, assigneeIds: ['owner', 'outsider'] };
const ACKNOWLEDGEMENT = { handledAt: serverTimestamp(), draftCount: 0 };
const REGISTRATION = { ...OWNER, pushToken: 'token', platform: 'ios' };
const MESSAGE = { type: 'assignment', id: 'water' };

/** `[path, data, readers, writers, deleters]` */
// prettier-ignore
const ROWS = [
  ['workspaces/north', { name: 'North' }, MEMBERS, NOBODY, NOBODY],
  ['surveys/water', SURVEY, OWNER_ONLY, NOBODY, NOBODY],
  ['surveys/water/versions/1', SURVEY, NOBODY, NOBODY, NOBODY],
  ['cascadeLists/areas', IN_WORKSPACE, MEMBERS, NOBODY, NOBODY],
  ['cascadeLists/areas/chunks/1-0', IN_WORKSPACE, MEMBERS, NOBODY, NOBODY],
  ['cascadeLists/areas/versions/1', IN_WORKSPACE, NOBODY, NOBODY, NOBODY],
  ['responses/first', buildResponse(), OWNER_ONLY, OWNER_ONLY, NOBODY],
  ['syncRequests/first', IN_WORKSPACE, MEMBERS, NOBODY, NOBODY],
  ['syncRequests/first/acknowledgements/owner', ACKNOWLEDGEMENT, OWNER_ONLY, OWNER_ONLY, NOBODY],
  ['deviceRegistrations/owner', REGISTRATION, SAME_USER, OWNER_ONLY, SAME_USER],
  ['deviceRegistrations/owner/messages/first', MESSAGE, SAME_USER, NOBODY, SAME_USER],
  ['users/owner', { ...OWNER, role: 'admin', plan: 'paid' }, NOBODY, NOBODY, NOBODY],
];

const { isAllowed, findAllowedCallers } = setUpRules({
  ...Object.fromEntries(ROWS),
  'syncRequests/second': IN_WORKSPACE,
});

describe.each(ROWS)('%s', (path, data, readers, writers, deleters) => {
  test(`is read by [${readers}]`, async () => {
    expect(
      await findAllowedCallers(database =>
        getDocFromServer(doc(database, path)),
      ),
    ).toEqual(readers);
  });

  test(`is written again by [${writers}]`, async () => {
    expect(
      await findAllowedCallers(database => setDoc(doc(database, path), data)),
    ).toEqual(writers);
  });

  test(`is deleted by [${deleters}]`, async () => {
    expect(
      await findAllowedCallers(database => deleteDoc(doc(database, path))),
    ).toEqual(deleters);
  });
});

test.each([
  ['workspaces', { name: 'East' }, NOBODY],
  ['surveys', SURVEY, NOBODY],
  ['cascadeLists', IN_WORKSPACE, NOBODY],
  ['syncRequests', IN_WORKSPACE, NOBODY],
  ['deviceRegistrations/owner/messages', MESSAGE, NOBODY],
  ['responses', buildResponse(), OWNER_ONLY],
])(
  'allows a new document in %s only to its owner, if any',
  async (path, data, creators) => {
    expect(
      await findAllowedCallers(database =>
        setDoc(doc(database, path, createUniqueId('new')), data),
      ),
    ).toEqual(creators);
  },
);

describe('queries', () => {
  const inWorkspace = where('workspaceId', '==', 'north');
  const assignedToOwner = where('assigneeIds', 'array-contains', 'owner');

  test.each([
    ['assigned surveys', 'surveys', [inWorkspace, assignedToOwner], OWNER_ONLY],
    ["all of a workspace's surveys", 'surveys', [inWorkspace], NOBODY],
    ["all of a workspace's responses", 'responses', [inWorkspace], NOBODY],
    ['sync requests', 'syncRequests', [inWorkspace], MEMBERS],
    ['acknowledgements', 'syncRequests/first/acknowledgements', [], NOBODY],
    ['registrations', 'deviceRegistrations', [inWorkspace], NOBODY],
    ['messages', 'deviceRegistrations/owner/messages', [], SAME_USER],
    ['workspaces', 'workspaces', [], NOBODY],
  ])('restricts the list of %s', async (_, path, filters, readers) => {
    expect(
      await findAllowedCallers(database =>
        getDocsFromServer(query(collection(database, path), ...filters)),
      ),
    ).toEqual(readers);
  });
});

describe.each([
  [
    'syncRequests/second/acknowledgements/owner',
    ACKNOWLEDGEMENT,
    [{ handledAt: new Date() }, { draftCount: -1 }, { draftCount: '2' }],
  ],
  [
    'deviceRegistrations/owner',
    REGISTRATION,
    [{ workspaceId: 'south' }, { userId: 'member' }, { platform: 'web' }],
  ],
])('the fields of %s', (path, data, invalidChanges) => {
  const canWrite = changes =>
    isAllowed(database => setDoc(doc(database, path), { ...data, ...changes }));

  test.each([...invalidChanges, { role: 'admin' }, { plan: 'paid' }])(
    'cannot have %j',
    async changes => {
      expect(await canWrite(changes)).toBe(false);
    },
  );

  test('are accepted when valid', async () => {
    expect(await canWrite({})).toBe(true);
  });
});
