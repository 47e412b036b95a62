import { doc, setDoc } from 'firebase/firestore';
import omit from 'lodash-es/omit.js';
import { createUniqueId } from '../support/backendFixtures.js';
import { buildResponse, setUpRules } from './rulesEnvironment.js';

const GPS = { lat: 11.8, lng: 13, accuracyM: 4, takenAt: new Date(1e12) };

const { isAllowed } = setUpRules({
  'surveys/closed': {
    workspaceId: 'north',
    status: 'closed',
    assigneeIds: ['owner'],
  },
  'surveys/unassigned': { workspaceId: 'north', assigneeIds: [] },
  'surveys/foreign': { workspaceId: 'south', assigneeIds: ['owner'] },
  'responses/received': buildResponse({ gps: GPS }),
});

function canWrite(id, data, callerName) {
  return isAllowed(
    database => setDoc(doc(database, 'responses', id), data),
    callerName,
  );
}

const canCreate = data => canWrite(createUniqueId('response'), data);

test.each([
  ['a closed survey', { surveyId: 'closed' }],
  ['an unassigned survey', { surveyId: 'unassigned' }],
  ['a deleted survey', { surveyId: 'deleted' }],
  ['a position', { gps: GPS }],
  ['times from a wrong clock', { startedAt: new Date('2099-01-01') }],
])('accepts a response with %s', async (_, fields) => {
  expect(await canCreate(buildResponse(fields))).toBe(true);
});

test.each([
  ["another workspace's survey", { surveyId: 'foreign' }],
  ['a path as its survey id', { surveyId: 'foreign/versions/1' }],
  ["the phone's time of receipt", { receivedAt: new Date() }],
  ['an extra field', { isApproved: true }],
  ['a version as text', { surveyVersion: '1' }],
  ['answers that are not a list', { answers: {} }],
  ['an incomplete position', { gps: omit(GPS, 'accuracyM') }],
  ['a coordinate as text', { gps: { ...GPS, lat: '11.8' } }],
])('refuses a response with %s', async (_, fields) => {
  expect(await canCreate(buildResponse(fields))).toBe(false);
});

test.each(Object.keys(buildResponse()))(
  'refuses a response without %s',
  async field => {
    expect(await canCreate(omit(buildResponse(), field))).toBe(false);
  },
);

test.each([
  ['changes the answers', { gps: GPS, answers: [] }],
  ['drops the position', {}],
  ['backdates the receipt', { gps: GPS, receivedAt: new Date(0) }],
])('refuses a resend that %s', async (_, fields) => {
  expect(await canWrite('received', buildResponse(fields))).toBe(false);
});

test("refuses a member's own response under a used id", async () => {
  const response = buildResponse({ gps: GPS, interviewerId: 'member' });

  expect(await canWrite('received', response, 'member')).toBe(false);
});
