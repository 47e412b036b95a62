import { parseFirebaseReply } from './firebaseReply.js';

const AUTH_URL = 'https://identitytoolkit.googleapis.com/v1/accounts';
const FIRESTORE_URL = 'https://firestore.googleapis.com/v1/documents';
const URLS = {
  signIn: `${AUTH_URL}:signInWithPassword?key=k`,
  lookup: `${AUTH_URL}:lookup?key=k`,
  token: 'https://securetoken.googleapis.com/v1/token?key=k',
  commit: `${FIRESTORE_URL}:commit?key=k`,
  runQuery: `${FIRESTORE_URL}:runQuery?key=k`,
};

const formatError = message => JSON.stringify({ error: { message } });

test.each([
  ['commit', 200, '{"commitTime":"2026-03-01T09:00:00Z"}'],
  ['runQuery', 200, '[{"readTime":"2026-03-01T09:00:00Z"}]'],
  ['runQuery', 403, `[${formatError('Missing permissions')}]`],
  ['commit', 401, formatError('Invalid credentials')],
  ['signIn', 400, formatError('INVALID_LOGIN_CREDENTIALS')],
  ['signIn', 400, formatError('TOO_MANY_ATTEMPTS_TRY_LATER : Try later')],
  ['token', 400, formatError('TOKEN_EXPIRED')],
  ['token', 400, formatError('USER_DISABLED')],
])('passes on %s with HTTP %i and %s', (operation, status, text) => {
  expect(parseFirebaseReply(URLS[operation], { status, text })).toEqual(
    JSON.parse(text),
  );
});

test.each([
  ['commit', 200, '<html></html>'],
  ['commit', 200, ''],
  ['commit', 200, '{"portal":true}'],
  ['commit', 403, '<html></html>'],
  ['commit', 403, '{"error":"blocked"}'],
  ['commit', 429, formatError('Quota exceeded')],
  ['runQuery', 200, `[{"document":{}},${formatError('Deadline exceeded')}]`],
  ['token', 503, formatError('UNAVAILABLE')],
  ['token', 400, formatError('QUOTA_EXCEEDED')],
  ['lookup', 400, formatError('INVALID_ID_TOKEN')],
])(
  'makes a network error of %s with HTTP %i and %s',
  (operation, status, text) => {
    expect(() => parseFirebaseReply(URLS[operation], { status, text })).toThrow(
      expect.objectContaining({ code: 'network' }),
    );
  },
);
