import isPlainObject from 'lodash-es/isPlainObject.js';
import { buildRemoteKey } from '../../functions/mediaRules.js';
import { findUploadRefusal } from '../../functions/uploadRules.js';
import {
  buildResponseDocument,
  isValidDocumentId,
} from '../../src/core/index.js';
import { AdminError } from '../AdminError.js';

const isTime = value =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

/** The Admin SDK bypasses the security rules, so their checks are repeated here. */
const FIELD_CHECKS = {
  id: isValidDocumentId,
  workspaceId: isValidDocumentId,
  interviewerId: isValidDocumentId,
  surveyId: isValidDocumentId,
  surveyVersion: Number.isInteger,
  startedAt: isTime,
  completedAt: isTime,
  answers: isPlainObject,
  path: Array.isArray,
  attachments: attachments => attachments.every(isPlainObject),
  gps: gps =>
    !gps ||
    ([gps.lat, gps.lng, gps.accuracyM].every(Number.isFinite) &&
      isTime(gps.takenAt)),
};

function assertWellFormed(response, header) {
  for (const [field, isValid] of Object.entries(FIELD_CHECKS)) {
    if (!isValid(response[field])) {
      throw new AdminError(
        `Response ${response.id} has an invalid "${field}".`,
      );
    }
  }
  if (response.interviewerId !== header.userId) {
    throw new AdminError(
      `Response ${response.id} does not belong to the account that made the export.`,
    );
  }
}

function getRemoteKey(response, attachment) {
  const owner = {
    workspaceId: response.workspaceId,
    userId: response.interviewerId,
  };
  const upload = { ...attachment, ...owner, responseId: response.id };
  const refusal = findUploadRefusal(owner, upload);
  if (refusal) {
    throw new AdminError(
      `Response ${response.id}, question "${attachment.questionId}": ${refusal.message}`,
    );
  }
  return buildRemoteKey(upload);
}

/**
 * Checks one finished response of a recovery export, without I/O. Returns
 * `{ id, document, uploads, missingQuestionIds }`; `document` omits the answers
 * whose file is neither in the export nor in the media store.
 */
export function planImport({ response, files }, header) {
  assertWellFormed(response, header);
  const attachments = [];
  const uploads = [];
  const missingQuestionIds = [];
  for (const attachment of response.attachments) {
    const file = files.get(attachment.id);
    if (attachment.status === 'uploaded' && attachment.remoteKey) {
      attachments.push(attachment);
    } else if (file && file.sizeBytes === attachment.sizeBytes) {
      const keyedAttachment = {
        ...attachment,
        remoteKey: getRemoteKey(response, attachment),
      };
      attachments.push(keyedAttachment);
      uploads.push({ attachment: keyedAttachment, path: file.path });
    } else {
      missingQuestionIds.push(attachment.questionId);
    }
  }
  const answers = Object.fromEntries(
    Object.entries(response.answers).filter(
      ([id]) => !missingQuestionIds.includes(id),
    ),
  );
  return {
    id: response.id,
    document: buildResponseDocument({ ...response, answers, attachments }),
    uploads,
    missingQuestionIds,
  };
}
