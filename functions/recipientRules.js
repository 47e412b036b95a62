// Who is notified, and when a sync request is handled. No I/O.

/** `survey` is undefined before its creation and after its deletion. */
export function getActiveAssigneeIds(survey) {
  return survey?.status === 'closed' ? [] : survey?.assigneeIds ?? [];
}

export function getNewAssigneeIds(previousSurvey, survey) {
  const previousIds = new Set(getActiveAssigneeIds(previousSurvey));
  return getActiveAssigneeIds(survey).filter(id => !previousIds.has(id));
}

/**
 * Returns the unhandled requests that every recipient has acknowledged, directly
 * or through a later request. `requests` is ordered newest first, and each has
 * the `acknowledgedUserIds` of its own acknowledgements.
 */
export function findCompletedRequests(requests) {
  const coveredUserIds = new Set();
  return requests.filter(({ acknowledgedUserIds, recipientIds, handledAt }) => {
    acknowledgedUserIds.forEach(userId => coveredUserIds.add(userId));
    return (
      !handledAt && recipientIds?.every(userId => coveredUserIds.has(userId))
    );
  });
}
