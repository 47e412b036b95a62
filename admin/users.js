import chunk from 'lodash-es/chunk.js';
import { AdminError, assertNoProblems } from './AdminError.js';
import { assertPassword, generatePassword } from './passwords.js';
import { assertWorkspaceExists } from './workspaces.js';

const EMAIL = /^[^\s@,;<>]+@[^\s@,;<>]+\.[^\s@,;<>.]+$/;
const MAX_LOOKUP_BATCH_SIZE = 100;

/** Auth stores emails in lower case. Repeated emails count once. */
function normalizeEmails(emails) {
  const normalized = emails.map(email => email.trim().toLowerCase());
  assertNoProblems(
    'Nothing was changed',
    normalized
      .filter(email => !EMAIL.test(email))
      .map(email => `"${email}" is not an email address`),
  );
  return [...new Set(normalized)];
}

async function findUsersByEmail({ auth }, emails) {
  const usersByEmail = new Map();
  for (const batch of chunk(emails, MAX_LOOKUP_BATCH_SIZE)) {
    const { users } = await auth.getUsers(batch.map(email => ({ email })));
    users.forEach(user => usersByEmail.set(user.email, user));
  }
  return usersByEmail;
}

/** Returns the Auth record of each email, and throws if any has no account. */
export async function fetchUsers(connection, emails) {
  const normalized = normalizeEmails(emails);
  const usersByEmail = await findUsersByEmail(connection, normalized);
  assertNoProblems(
    'Nothing was changed',
    normalized
      .filter(email => !usersByEmail.has(email))
      .map(email => `${email} has no account`),
  );
  return normalized.map(email => usersByEmail.get(email));
}

export function isMember(user, workspaceId) {
  return user.customClaims?.workspaceId === workspaceId;
}

/** Auth cannot query by claim, so this pages through every account of the project. */
export async function listMembers({ auth }, workspaceId) {
  const members = [];
  let pageToken;
  do {
    const page = await auth.listUsers(1000, pageToken);
    members.push(...page.users.filter(user => isMember(user, workspaceId)));
    pageToken = page.pageToken;
  } while (pageToken);
  return members;
}

/**
 * Creates all of the accounts or none. Without `password`, each gets a generated one.
 * Returns `{ userId, email, password }` for each.
 */
export async function createUsers(
  connection,
  { workspaceId, emails, password, onProgress },
) {
  const normalized = normalizeEmails(emails);
  if (password !== undefined) {
    assertPassword(password);
  }
  await assertWorkspaceExists(connection, workspaceId);
  const existingUsers = await findUsersByEmail(connection, normalized);
  assertNoProblems(
    'No account was created',
    [...existingUsers.keys()].map(email => `${email} already has an account`),
  );

  const { auth } = connection;
  const accounts = [];
  for (const email of normalized) {
    const credentials = { email, password: password ?? generatePassword() };
    try {
      const { uid } = await auth.createUser(credentials);
      accounts.push({ userId: uid, ...credentials });
      await auth.setCustomUserClaims(uid, { workspaceId });
    } catch (error) {
      // Auth has no transactions, so the batch is rolled back by deletion.
      for (const { userId } of accounts) {
        await auth.deleteUser(userId);
      }
      throw new AdminError(
        `No account was created: ${email}: ${error.message}`,
        { cause: error },
      );
    }
    onProgress?.(accounts.length, normalized.length);
  }
  return accounts;
}

/** Sets or generates a password and revokes the account's sessions. Returns the password. */
export async function setPassword(
  connection,
  { email, password = generatePassword() },
) {
  assertPassword(password);
  const [{ uid }] = await fetchUsers(connection, [email]);
  await connection.auth.updateUser(uid, { password });
  await connection.auth.revokeRefreshTokens(uid);
  return password;
}

export async function setUserDisabled(connection, { email, isDisabled }) {
  const [{ uid }] = await fetchUsers(connection, [email]);
  await connection.auth.updateUser(uid, { disabled: isDisabled });
  if (isDisabled) {
    // Otherwise enabling the account would also restore the session on a lost phone.
    await connection.auth.revokeRefreshTokens(uid);
  }
}
