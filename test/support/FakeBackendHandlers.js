import cloneDeep from 'lodash-es/cloneDeep.js';
import isEqual from 'lodash-es/isEqual.js';
import { buildRemoteKey } from '../../functions/mediaRules.js';
import { findUploadRefusal } from '../../functions/uploadRules.js';
import { ApiError } from '../../src/core/errors.js';
import { assertStorable, isValidResponse } from './FakeBackendValidation.js';

const SURVEY_PAGE_SIZE = 5;

function isMember(token, { workspaceId }) {
  return Boolean(token.workspaceId) && token.workspaceId === workspaceId;
}

function isUser(token, { userId }) {
  return Boolean(token.workspaceId) && token.userId === userId;
}

function isResponseOwner(token, document) {
  return isMember(token, document) && token.userId === document.interviewerId;
}

function assertAllowed(isAllowed) {
  if (!isAllowed) {
    throw new ApiError(
      'permission-denied',
      'Missing or insufficient permissions.',
    );
  }
}

function createSurveyHandlers(server) {
  function listAssignedEntries(token, session) {
    assertAllowed(isMember(token, session) && isUser(token, session));
    return [...server.surveys.values()]
      .filter(({ survey }) => survey.workspaceId === session.workspaceId)
      .filter(({ survey }) => survey.assigneeIds?.includes(session.userId))
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }

  function readListDocument(token, path) {
    const data = JSON.parse(server.listDocuments.get(path) ?? '{}');
    if (!isMember(token, data)) {
      throw new ApiError('not-found', `${path} is not in this workspace.`);
    }
    return data;
  }

  return {
    fetchWorkspace(token, { workspaceId }) {
      assertAllowed(isMember(token, { workspaceId }));
      return { name: server.workspaces.get(workspaceId)?.name ?? workspaceId };
    },

    fetchSurveyPage(token, session, cursor) {
      const entries = listAssignedEntries(token, session)
        .filter(
          entry => !cursor || entry.sequenceNumber > cursor.sequenceNumber,
        )
        .slice(0, SURVEY_PAGE_SIZE);
      const sequenceNumber = entries.at(-1)?.sequenceNumber;
      return {
        surveys: entries.map(({ survey }) => cloneDeep(survey)),
        cursor: sequenceNumber ? { sequenceNumber } : cursor,
        hasMore: entries.length === SURVEY_PAGE_SIZE,
      };
    },

    countSurveys(token, session) {
      return listAssignedEntries(token, session).length;
    },

    fetchCascadeList(token, id) {
      const list = readListDocument(token, `cascadeLists/${id}`);
      delete list.workspaceId;
      return { id, ...list };
    },

    fetchCascadeChunk(token, id, version, index) {
      const path = `cascadeLists/${id}/chunks/${version}-${index}`;
      return readListDocument(token, path).nodes;
    },
  };
}

function createResponseHandlers(server) {
  function canCreateResponse(token, document) {
    const survey = server.surveys.get(document.surveyId)?.survey;
    return isValidResponse(document) && (!survey || isMember(token, survey));
  }

  return {
    writeResponse(token, responseId, document) {
      assertStorable(document);
      const stored = server.responses.get(responseId);
      assertAllowed(
        isResponseOwner(token, document) &&
          (stored
            ? isEqual(stored.document, document)
            : canCreateResponse(token, document)),
      );
      const receivedAt = new Date(server.now());
      server.responses.set(responseId, { document, receivedAt });
    },

    fetchResponse(token, responseId) {
      const document = server.responses.get(responseId)?.document;
      return document && isResponseOwner(token, document)
        ? cloneDeep(document)
        : null;
    },

    createUploadTarget(token, upload) {
      const refusal = findUploadRefusal(token, upload);
      if (refusal) {
        throw new ApiError(refusal.code, refusal.message);
      }
      if (server.responses.has(upload.responseId)) {
        throw new ApiError('invalid-argument', 'The response exists.');
      }
      const remoteKey = buildRemoteKey(upload);
      return { url: `https://media.invalid/${remoteKey}`, remoteKey };
    },
  };
}

function createSyncRequestHandlers(server) {
  return {
    fetchNewestSyncRequest(token, session) {
      assertAllowed(isMember(token, session));
      const [request] = server.listSyncRequests(session.workspaceId);
      return request
        ? {
            id: request.id,
            requestedAt: request.requestedAt.toISOString(),
            isHandled: Boolean(request.handledAt),
          }
        : null;
    },

    acknowledgeSyncRequest(token, session, requestId, { draftCount }) {
      assertStorable({ draftCount });
      const request = server.syncRequests.get(requestId);
      assertAllowed(
        request && isMember(token, request) && isUser(token, session),
      );
      const handledAt = new Date(server.now());
      request.acknowledgements.set(session.userId, { handledAt, draftCount });
      server.markCompletedRequests(request.workspaceId);
    },
  };
}

function createRegistrationHandlers(server) {
  return {
    registerDevice(token, { userId, workspaceId }, { pushToken, platform }) {
      const registration = { userId, workspaceId, pushToken, platform };
      assertStorable(registration);
      assertAllowed(
        isUser(token, registration) && isMember(token, registration),
      );
      server.registrations.set(userId, registration);
    },

    unregisterDevice(token, session) {
      assertAllowed(isUser(token, session));
      server.registrations.delete(session.userId);
    },

    fetchMessages(token, session) {
      assertAllowed(isUser(token, session));
      return [...server.messages]
        .filter(([key]) => key.startsWith(`${session.userId}/`))
        .map(([, message]) => ({ ...message }));
    },

    deleteMessage(token, session, messageId) {
      assertAllowed(isUser(token, session));
      server.messages.delete(`${session.userId}/${messageId}`);
    },
  };
}

/**
 * The server's part of each adapter method, with the checks of firestore.rules
 * and the functions. A handler takes the caller's token, then the method's arguments.
 */
export function createFakeHandlers(server) {
  return {
    surveyApi: createSurveyHandlers(server),
    responseApi: createResponseHandlers(server),
    syncRequestApi: createSyncRequestHandlers(server),
    registrationApi: createRegistrationHandlers(server),
  };
}
