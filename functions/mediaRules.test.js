import { buildRemoteKey } from './mediaRules.js';

const OWNER = { workspaceId: 'north', userId: 'U1', responseId: 'r-1' };

const buildKey = questionId => buildRemoteKey({ ...OWNER, questionId });

test('joins the workspace, user, response and question', () => {
  expect(buildKey('house_photo')).toBe('north/U1/r-1/house_photo');
});

test.each(['a/b', '..', '.', 'a b?c#d%', 'a\\b', 'صورة', '\ud83d'])(
  'keeps the question id %j within one plain segment',
  questionId => {
    expect(buildKey(questionId)).toMatch(/^north\/U1\/r-1\/[\w!-]+$/);
  },
);

test('gives an id and its encoded form different keys', () => {
  expect(buildKey('a/b')).not.toBe(buildKey('a!002fb'));
});
