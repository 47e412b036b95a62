/** Returns the fields of a response that lists and the upload queue need. */
export function summarizeResponse(response) {
  return {
    id: response.id,
    surveyId: response.surveyId,
    surveyVersion: response.surveyVersion,
    status: response.status,
    label: response.label,
    note: response.note,
    questionNumber: response.questionNumber,
    updatedAt: response.updatedAt,
    completedAt: response.completedAt,
    attempts: response.attempts,
    lastError: response.lastError,
    nextAttemptAt: response.nextAttemptAt,
    backgroundMediaAt: response.backgroundMediaAt,
    hasPendingAttachments: response.attachments.some(
      attachment => attachment.status !== 'uploaded',
    ),
  };
}

/** Identifies the local calendar day of `time` (epoch ms or ISO string). */
export function getLocalDayKey(time) {
  return new Date(time).toDateString();
}
