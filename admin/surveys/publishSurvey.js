import isEqual from 'lodash-es/isEqual.js';
import { getCascadeListIds } from '../../src/core/index.js';
import { assertNoProblems } from '../AdminError.js';
import {
  assertAvailableToWorkspace,
  assertWorkspaceExists,
} from '../workspaces.js';
import { parseSurveyDefinition } from './surveyDefinition.js';
import {
  fetchListVersions,
  getSurveyReference,
  withUpdatedAt,
  writeSurveyVersion,
} from './surveyDocuments.js';

/** An export has one set of columns per question id, so an id keeps its type in every version. */
function assertTypesUnchanged(questions, earlierVersions) {
  const earlierById = new Map(
    earlierVersions.flatMap(earlier =>
      earlier.questions.map(({ id, type }) => [
        id,
        { type, version: earlier.version },
      ]),
    ),
  );
  const problems = questions.flatMap(({ id, type }) => {
    const earlier = earlierById.get(id);
    return earlier && earlier.type !== type
      ? `Question "${id}" has type "${type}", but had "${earlier.type}" in version ${earlier.version}. Give it a new id.`
      : [];
  });
  assertNoProblems('A question changed its type', problems);
}

/**
 * Validates and publishes a survey. The version increments only when the
 * questions changed; an existing survey keeps its assignees and status.
 * Returns `{ id, version, isNewVersion, status, assigneeCount }`.
 */
export async function publishSurvey(connection, { workspaceId, definition }) {
  const { id, title, description, status, questions } =
    parseSurveyDefinition(definition);
  const reference = getSurveyReference(connection, id);
  await assertWorkspaceExists(connection, workspaceId);

  return connection.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    assertAvailableToWorkspace(snapshot, workspaceId, 'Survey');
    const cascadeLists = await fetchListVersions(connection, transaction, {
      workspaceId,
      listIds: getCascadeListIds({ questions }),
    });
    const survey = {
      workspaceId,
      status,
      assigneeIds: [],
      ...snapshot.data(),
      title,
      description,
      questions,
    };
    const isNewVersion = !isEqual(questions, snapshot.get('questions'));

    if (isNewVersion) {
      const versions = await transaction.get(reference.collection('versions'));
      const earlierVersions = [snapshot, ...versions.docs]
        .filter(earlier => earlier.exists)
        .map(earlier => earlier.data());
      assertTypesUnchanged(questions, earlierVersions);
      survey.version =
        Math.max(0, ...earlierVersions.map(({ version }) => version)) + 1;
      writeSurveyVersion(transaction, reference, survey, cascadeLists);
    } else if (!isEqual(survey, snapshot.data())) {
      transaction.update(reference, withUpdatedAt({ title, description }));
    }
    return {
      id,
      version: survey.version,
      isNewVersion,
      status: survey.status,
      assigneeCount: survey.assigneeIds.length,
    };
  });
}
