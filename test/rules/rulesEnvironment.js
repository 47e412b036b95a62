import fs from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import {
  createResponseDocument,
  createUniqueId,
} from '../support/backendFixtures.js';

export const OWNER = { userId: 'owner', workspaceId: 'north' };

/**
 * `[userId, claims]` of each caller. The last two with a user id have the owner's
 * id, so that only their claim can refuse them.
 */
const CALLERS = {
  owner: ['owner', { workspaceId: 'north' }],
  member: ['member', { workspaceId: 'north' }],
  otherWorkspace: ['outsider', { workspaceId: 'south' }],
  movedOwner: ['owner', { workspaceId: 'south' }],
  noClaim: ['owner', {}],
  signedOut: null,
};

export function buildResponse(fields) {
  return createResponseDocument(OWNER, {
    receivedAt: serverTimestamp(),
    ...fields,
  });
}

/**
 * Loads firestore.rules into a project of its own, which has no triggers and
 * no other test's data, and stores `documents` (data by path) in it.
 */
export function setUpRules(documents) {
  const databases = new Map();
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: createUniqueId('demo-rules'),
      firestore: { rules: fs.readFileSync('firestore.rules', 'utf8') },
    });
    for (const [name, caller] of Object.entries(CALLERS)) {
      const context = caller
        ? environment.authenticatedContext(...caller)
        : environment.unauthenticatedContext();
      databases.set(name, context.firestore());
    }
    await environment.withSecurityRulesDisabled(context => {
      const database = context.firestore();
      return Promise.all(
        Object.entries(documents).map(([path, data]) =>
          setDoc(doc(database, path), data),
        ),
      );
    });
  });

  afterAll(() => environment.cleanup());

  async function isAllowed(operation, callerName = 'owner') {
    try {
      await operation(databases.get(callerName));
      return true;
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return false;
    }
  }

  /** Runs `operation(database)` as each caller; returns the names of those allowed. */
  async function findAllowedCallers(operation) {
    const names = Object.keys(CALLERS);
    const results = await Promise.all(
      names.map(name => isAllowed(operation, name)),
    );
    return names.filter((_, index) => results[index]);
  }

  return { isAllowed, findAllowedCallers };
}
