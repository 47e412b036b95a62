const isSameList = (first, second) =>
  first.id === second.id && first.version === second.version;

function listPinnedLists(summaries) {
  return summaries
    .flatMap(summary => summary.storedVersions)
    .flatMap(storedVersion => storedVersion.pinnedLists);
}

/**
 * Deletes each survey version that is neither the newest, nor in use, nor
 * referred to by a stored response, and then the lists that only they pinned.
 */
export async function deleteUnusedVersions(
  { surveys, cascadeLists, responses },
  unsyncedSummaries,
) {
  const { syncedSurveys } = responses.getCounters();
  const previousLists = listPinnedLists(surveys.getSummaries());

  for (const summary of surveys.getSummaries()) {
    const belongsToSurvey = ({ surveyId }) => surveyId === summary.id;
    const usedVersions = new Set([
      summary.version,
      summary.readyVersion,
      ...(syncedSurveys.find(belongsToSurvey)?.storedVersions ?? []),
      ...unsyncedSummaries
        .filter(belongsToSurvey)
        .map(response => response.surveyVersion),
    ]);
    for (const { version } of summary.storedVersions) {
      if (!usedVersions.has(version)) {
        await surveys.deleteVersion(summary.id, version);
      }
    }
  }

  const remainingLists = listPinnedLists(surveys.getSummaries());
  for (const list of previousLists) {
    if (!remainingLists.some(remaining => isSameList(remaining, list))) {
      await cascadeLists.deleteList(list);
    }
  }
}
