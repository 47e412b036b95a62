import { initializeApp } from 'firebase-admin/app';
import {
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { defineSecret, defineString } from 'firebase-functions/params';
import { notifyNewAssignees } from './assignments.js';
import { dispatchSyncRequest, recordAcknowledgement } from './syncRequests.js';
import { issueUploadTarget } from './uploadTargets.js';

initializeApp();

/**
 * Declares the media store's settings, so that a deployment asks for them, and
 * returns the secrets among them. The emulator would prompt for each parameter
 * and request each secret from Secret Manager, so it gets none and takes the
 * same names from its environment.
 */
function declareMediaStoreSettings() {
  if (process.env.FUNCTIONS_EMULATOR) {
    return [];
  }
  defineString('MEDIA_BUCKET_URL', {
    description: 'HTTPS address of the S3-compatible bucket for attachments',
  });
  defineString('MEDIA_REGION', { description: 'Signing region of the bucket' });
  return [
    defineSecret('MEDIA_ACCESS_KEY_ID'),
    defineSecret('MEDIA_SECRET_ACCESS_KEY'),
  ];
}

export const createUploadTarget = onCall(
  { secrets: declareMediaStoreSettings() },
  issueUploadTarget,
);

// Each trigger is idempotent, so a failed invocation is retried.

export const onSurveyWritten = onDocumentWritten(
  { document: 'surveys/{surveyId}', retry: true },
  ({ params, data }) =>
    notifyNewAssignees(params.surveyId, data.before.data(), data.after.data()),
);

export const onSyncRequestCreated = onDocumentCreated(
  { document: 'syncRequests/{requestId}', retry: true },
  ({ params }) => dispatchSyncRequest(params.requestId),
);

export const onAcknowledgementWritten = onDocumentWritten(
  {
    document: 'syncRequests/{requestId}/acknowledgements/{userId}',
    retry: true,
  },
  ({ params }) => recordAcknowledgement(params.requestId),
);
