import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { computePath } from '../../src/core/index.js';
import { selectTotalCounts } from '../../src/redux/responsesSlice.js';
import { selectSession } from '../../src/redux/sessionSlice.js';
import { selectAllSurveys } from '../../src/redux/surveySelectors.js';

/** Records what the interviewers did, and checks the phone and the office against it. */
export class Oracle {
  /** `{ ownerId, isSaved, isFinished, expected }` by response id. */
  responses = new Map();
  /** The first payload that was sent, by response id. */
  payloads = new Map();
  /** The content of each uploaded file, by remote key. */
  uploadedFiles = new Map();
  /** Faults seen inside a request, where a throw would look like a network error. */
  violations = [];

  recordStart(responseId, ownerId) {
    if (!this.responses.has(responseId)) {
      this.responses.set(responseId, { ownerId });
    }
  }

  recordSavedDraft(responseId) {
    this.responses.get(responseId).isSaved = true;
  }

  recordDeletion(responseId) {
    this.responses.get(responseId).isSaved = false;
  }

  /** Records what Review showed. A process end leaves the outcome open. */
  recordFinishTap(survey, draft) {
    const answers = computePath(survey, draft.answers)
      .map(questionId => ({
        questionId,
        value: draft.answers[questionId]?.value,
      }))
      .filter(({ value }) => value !== null && value !== undefined);
    const response = this.responses.get(draft.id);
    response.expected = {
      interviewerId: response.ownerId,
      surveyId: survey.id,
      surveyVersion: survey.version,
      answers,
    };
  }

  recordFinish(responseId) {
    this.responses.get(responseId).isFinished = true;
  }

  recordUpload(remoteKey, content) {
    this.uploadedFiles.set(remoteKey, content);
  }

  recordDocumentWrite(responseId, document) {
    if (!this.payloads.has(responseId)) {
      this.payloads.set(responseId, document);
    }
    if (!isDeepStrictEqual(this.payloads.get(responseId), document)) {
      this.violations.push(`The payload of ${responseId} changed`);
    }
    for (const { questionId, remoteKey } of document.attachments) {
      if (this.uploadedFiles.get(remoteKey) !== `${responseId}/${questionId}`) {
        this.violations.push(`${responseId} was sent before ${questionId}`);
      }
    }
  }

  /** Holds after every step. `surveyIds` are those of the signed-in account. */
  checkAccountSeparation(phone, surveyIds) {
    assert.deepEqual(this.violations, []);
    const userId = phone.select(selectSession)?.userId;
    for (const responseId of Object.keys(
      phone.store.getState().responses.unsyncedById,
    )) {
      const { ownerId } = this.responses.get(responseId);
      assert.equal(ownerId, userId, `${userId} sees response ${responseId}`);
    }
    for (const { id } of phone.select(selectAllSurveys)) {
      assert.ok(surveyIds.includes(id), `${userId} sees survey ${id}`);
    }
  }

  /** Holds for the signed-in account once the faults have stopped. */
  async checkDelivery(phone, officeDocuments) {
    const { userId } = phone.select(selectSession);
    const counts = {
      draft: 0,
      completed: 0,
      uploading: 0,
      synced: 0,
      failed: 0,
    };
    for (const [id, response] of this.responses) {
      if (response.ownerId !== userId) {
        continue;
      }
      const document = officeDocuments.find(candidate => candidate.id === id);
      if (document) {
        const { interviewerId, surveyId, surveyVersion, answers } = document;
        assert.deepEqual(
          { interviewerId, surveyId, surveyVersion, answers },
          response.expected,
        );
        counts.synced += 1;
        continue;
      }
      assert.ok(!response.isFinished, `Finished response ${id} never arrived`);
      const draft = await phone.storage.responses.readResponse(id);
      assert.ok(draft || !response.isSaved, `Saved draft ${id} is lost`);
      counts.draft += draft ? 1 : 0;
    }
    assert.deepEqual(phone.select(selectTotalCounts), counts);
    for (const { id } of officeDocuments) {
      assert.ok(
        this.responses.has(id),
        `The office has an extra response ${id}`,
      );
    }
  }
}
