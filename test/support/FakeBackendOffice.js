import cloneDeep from 'lodash-es/cloneDeep.js';
import {
  getActiveAssigneeIds,
  getNewAssigneeIds,
} from '../../functions/recipientRules.js';
import { buildListDocuments } from './buildListDocuments.js';

/** What the administrator does, and the triggers that follow it. */
export function createFakeOffice(server) {
  function writeSurvey(survey) {
    const previousSurvey = server.surveys.get(survey.id)?.survey;
    server.surveys.set(survey.id, {
      survey: {
        ...cloneDeep(survey),
        updatedAt: new Date(server.now()).toISOString(),
      },
      sequenceNumber: server.takeSequenceNumber(),
    });
    server.sendPushMessages(
      survey.workspaceId,
      getNewAssigneeIds(previousSurvey, survey),
      { type: 'assignment', id: survey.id },
    );
  }

  function findRecipientIds(workspaceId) {
    const assigneeIds = [...server.surveys.values()]
      .filter(({ survey }) => survey.workspaceId === workspaceId)
      .flatMap(({ survey }) => getActiveAssigneeIds(survey));
    return [...server.users.values()]
      .filter(user => user.workspaceId === workspaceId && !user.isDisabled)
      .map(user => user.userId)
      .filter(userId => assigneeIds.includes(userId))
      .sort();
  }

  return {
    async createWorkspace({ id, name }) {
      server.workspaces.set(id, { name });
    },

    async createUser({ email, password, workspaceId }) {
      const userId = `user-${server.takeSequenceNumber()}`;
      server.users.set(userId, {
        userId,
        email: email.toLowerCase(),
        password,
        passwordVersion: 1,
        workspaceId,
      });
      return userId;
    },

    async setPassword(userId, password) {
      const user = server.users.get(userId);
      user.password = password;
      user.passwordVersion += 1;
    },

    async disableUser(userId) {
      server.users.get(userId).isDisabled = true;
    },

    async setWorkspaceClaim(userId, workspaceId) {
      server.users.get(userId).workspaceId = workspaceId;
    },

    async putSurvey(survey) {
      writeSurvey(survey);
    },

    async updateSurvey(id, fields) {
      writeSurvey({ ...server.surveys.get(id).survey, ...fields });
    },

    async deleteSurvey(id) {
      server.surveys.delete(id);
    },

    async putCascadeList(list) {
      for (const [path, data] of buildListDocuments(list)) {
        server.listDocuments.set(path, JSON.stringify(data));
      }
    },

    async requestSync(workspaceId) {
      const id = `request-${server.takeSequenceNumber()}`;
      const recipientIds = findRecipientIds(workspaceId);
      server.syncRequests.set(id, {
        id,
        workspaceId,
        requestedAt: new Date(server.now()),
        recipientIds,
        acknowledgements: new Map(),
      });
      server.sendPushMessages(workspaceId, recipientIds, {
        type: 'syncRequest',
        id,
      });
      server.markCompletedRequests(workspaceId);
      return id;
    },

    async listResponses(workspaceId) {
      return [...server.responses]
        .filter(([, { document }]) => document.workspaceId === workspaceId)
        .map(([id, { document, receivedAt }]) =>
          cloneDeep({ ...document, receivedAt, id }),
        );
    },

    async getSyncRequest(id) {
      const request = { ...server.syncRequests.get(id) };
      delete request.acknowledgements;
      return request;
    },

    async getAcknowledgement(requestId, userId) {
      const { acknowledgements } = server.syncRequests.get(requestId);
      return acknowledgements.get(userId) ?? null;
    },

    async getDeviceRegistration(userId) {
      return server.registrations.get(userId) ?? null;
    },
  };
}
