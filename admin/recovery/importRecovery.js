import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import isEqual from 'lodash-es/isEqual.js';
import { withFileContext } from '../textFiles.js';
import { assertWorkspaceExists } from '../workspaces.js';
import { planImport } from './importPlan.js';
import { readRecoveryFile } from './recoveryFile.js';

/** Omits `gps`, which the phone can add after the export was made. */
const IDENTITY_FIELDS = [
  'workspaceId',
  'interviewerId',
  'surveyId',
  'surveyVersion',
  'answers',
  'path',
];

function compareWithStored(snapshot, document) {
  return IDENTITY_FIELDS.every(field =>
    isEqual(snapshot.get(field), document[field]),
  )
    ? { isExisting: true }
    : { refusal: 'the office already has a different response with this id' };
}

async function findRefusal(
  { firestore },
  { document, missingQuestionIds },
  options,
) {
  if (document.workspaceId !== options.workspaceId) {
    return `it belongs to workspace "${document.workspaceId}"`;
  }
  const survey = await firestore.doc(`surveys/${document.surveyId}`).get();
  if (survey.exists && survey.get('workspaceId') !== options.workspaceId) {
    return `survey "${document.surveyId}" belongs to another workspace`;
  }
  if (missingQuestionIds.length > 0 && !options.allowsMissingFiles) {
    return `the file for "${missingQuestionIds.join(
      '", "',
    )}" is missing or incomplete; --allow-missing-files imports the other answers`;
  }
  return null;
}

/** Returns `{ isImported }`, `{ isExisting }` or `{ refusal }`. */
async function importResponse(connection, plan, mediaBucket, options) {
  const refusal = await findRefusal(connection, plan, options);
  if (refusal) {
    return { refusal };
  }
  // Checked before the uploads, which would replace a stored response's files.
  const reference = connection.firestore.doc(`responses/${plan.id}`);
  const stored = await reference.get();
  if (stored.exists) {
    return compareWithStored(stored, plan.document);
  }
  for (const upload of plan.uploads) {
    await mediaBucket.uploadFile(upload.attachment, upload.path);
  }
  try {
    await reference.create({
      ...plan.document,
      receivedAt: FieldValue.serverTimestamp(),
    });
    return { isImported: true };
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
    return compareWithStored(await reference.get(), plan.document);
  }
}

async function importFile(connection, directory, options) {
  const { header, entries, unreadableCount } = await readRecoveryFile(
    options.filePath,
    directory,
  );
  const plans = entries
    .filter(({ response }) => response.status !== 'draft')
    .map(entry => planImport(entry, header));
  const hasUploads = plans.some(plan => plan.uploads.length > 0);
  const mediaBucket = hasUploads ? options.openBucket() : null;

  const outcomes = [];
  for (const plan of plans) {
    const outcome = await importResponse(
      connection,
      plan,
      mediaBucket,
      options,
    );
    outcomes.push({ id: plan.id, ...outcome });
    options.onProgress?.(outcomes.length, plans.length);
  }
  return {
    importedCount: outcomes.filter(outcome => outcome.isImported).length,
    existingCount: outcomes.filter(outcome => outcome.isExisting).length,
    draftCount: entries.length - plans.length,
    unreadableCount,
    refusals: outcomes
      .filter(outcome => outcome.refusal)
      .map(({ id, refusal }) => `Response ${id}: ${refusal}.`),
  };
}

/**
 * Uploads the finished responses of a recovery export, after checking the whole file.
 * Options: `workspaceId`, `filePath`, `allowsMissingFiles`, `onProgress(count, totalCount)`,
 * and `openBucket()`, which is called only if there is a file to upload.
 * Returns `{ importedCount, existingCount, draftCount, unreadableCount, refusals }`.
 */
export async function importRecovery(connection, options) {
  await assertWorkspaceExists(connection, options.workspaceId);
  const directory = await mkdtemp(path.join(tmpdir(), 'doorstep-recovery-'));
  try {
    return await withFileContext(options.filePath, () =>
      importFile(connection, directory, options),
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}
