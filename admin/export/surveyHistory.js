import { parseSurvey } from '../../src/core/index.js';
import { assertNoProblems } from '../AdminError.js';
import { CascadeListHistory } from './CascadeListHistory.js';

/**
 * Returns a Map from each version number, newest first, to a Map of its questions by id.
 * A cascade question also has `list` (a CascadeListHistory) and `listVersion`.
 */
export async function fetchQuestionsByVersion(connection, surveySnapshot) {
  const { docs } = await surveySnapshot.ref
    .collection('versions')
    .orderBy('version', 'desc')
    .get();
  const listsById = new Map();
  const questionsByVersion = new Map();

  for (const snapshot of docs) {
    const { version, questions, cascadeLists } = snapshot.data();
    const { survey, errors } = parseSurvey({
      ...surveySnapshot.data(),
      id: surveySnapshot.id,
      questions,
    });
    assertNoProblems(
      `Version ${version} of survey "${surveySnapshot.id}" is invalid`,
      errors.map(error => error.message),
    );
    for (const { id } of cascadeLists.filter(list => !listsById.has(list.id))) {
      listsById.set(id, await CascadeListHistory.fetch(connection, id));
    }
    const addList = question => ({
      ...question,
      list: listsById.get(question.cascadeListId),
      listVersion: cascadeLists.find(({ id }) => id === question.cascadeListId)
        ?.version,
    });
    questionsByVersion.set(
      version,
      new Map(
        survey.questions.map(question => [question.id, addList(question)]),
      ),
    );
  }
  return questionsByVersion;
}
