import {
  BYTES_PER_MEGABYTE,
  getQuestion,
  MAX_ATTACHMENT_BYTES,
  MIN_CAPTURE_BYTES,
  setDraftAttachment,
} from '../core/index.js';
import { createAccountThunk } from '../redux/createAccountThunk.js';
import {
  inputRefused,
  interviewStatusChanged,
} from '../redux/interviewSlice.js';
import { responseSaved } from '../redux/responsesSlice.js';
import { importDocument, importPhoto } from './attachmentsImport.js';
import {
  commitDraft,
  createOpenInterviewThunk,
  writeDraft,
} from './interviewAutosave.js';
import { AttachmentError } from './interviewErrors.js';

const ERROR_PARAMS = {
  maxMegabytes: MAX_ATTACHMENT_BYTES / BYTES_PER_MEGABYTE,
  minFreeMegabytes: MIN_CAPTURE_BYTES / BYTES_PER_MEGABYTE,
};

const PICKER_ERROR_CODES = [
  'camera-denied',
  'camera-unavailable',
  'file-too-large',
  'picker-failed',
];

function toAttachmentError(error) {
  if (error instanceof AttachmentError) {
    return error;
  }
  const isPickerError = PICKER_ERROR_CODES.includes(error.code);
  const code = isPickerError ? error.code : 'attachment-failed';
  return new AttachmentError(code, error.message, { cause: error });
}

async function addAttachment(context, questionId, file) {
  const { survey, draft } = context.interview;
  const id = context.services.createId();
  const attachment = { id, questionId, ...file, status: 'pending' };
  const result = setDraftAttachment(survey, draft, attachment);
  if (result.error) {
    context.dispatch(inputRefused(result.error));
    await context.storage.attachments.deleteFiles([attachment]);
    return;
  }
  await commitDraft(context, result.draft);
}

/** The draft is saved first: the OS may end the process behind a picker. */
async function runAttachmentImport(context, questionId, importAttachment) {
  const { dispatch, interview } = context;
  dispatch(interviewStatusChanged('attaching'));
  try {
    if (!(await writeDraft(context, interview.draft))) {
      throw new AttachmentError(
        'draft-not-saved',
        `Draft ${interview.draft.id} could not be stored before the picker`,
      );
    }
    const file = await importAttachment();
    if (file) {
      await addAttachment(context, questionId, file);
    }
  } catch (error) {
    const { code } = toAttachmentError(error);
    dispatch(inputRefused({ code, params: ERROR_PARAMS }));
  } finally {
    dispatch(interviewStatusChanged('open'));
  }
}

/** Adds or replaces a photo. `source` is 'camera' or 'gallery'. */
export const attachPhoto = createOpenInterviewThunk(
  (context, questionId, source) =>
    runAttachmentImport(context, questionId, () =>
      importPhoto(context, source),
    ),
);

/** Adds or replaces a document. */
export const attachFile = createOpenInterviewThunk((context, questionId) =>
  runAttachmentImport(context, questionId, () => importDocument(context)),
);

export const getAttachmentUri = createAccountThunk(
  async ({ storage }, { relativePath }) =>
    storage.attachments.getUri(relativePath),
);

/** An uploaded attachment is part of the payload, and must not change. */
function getUnsentAttachment(response, attachmentId) {
  const attachment = response?.attachments.find(
    ({ id }) => id === attachmentId,
  );
  if (!attachment || attachment.status === 'uploaded') {
    throw new AttachmentError(
      'attachment-failed',
      `Attachment ${attachmentId} does not exist or is already uploaded`,
    );
  }
  return attachment;
}

function replaceAttachmentFile(response, attachmentId, file) {
  const replacedAttachment = getUnsentAttachment(response, attachmentId);
  return {
    ...response,
    status: 'completed',
    lastError: undefined,
    nextAttemptAt: undefined,
    attachments: response.attachments.map(attachment =>
      attachment === replacedAttachment
        ? { ...attachment, ...file, status: 'pending' }
        : attachment,
    ),
  };
}

/**
 * Gives a failed response a new file under the same attachment id, and queues
 * it again. Resolves to false when the interviewer cancels.
 */
export const reattachFile = createAccountThunk(
  async (context, responseId, attachmentId) => {
    const { dispatch, storage } = context;
    try {
      const response = await storage.responses.readResponse(responseId);
      const attachment = getUnsentAttachment(response, attachmentId);
      const survey = await storage.surveys.readVersion(
        response.surveyId,
        response.surveyVersion,
      );
      const { type } = getQuestion(survey, attachment.questionId);
      const file = await (type === 'photo'
        ? importPhoto(context, 'gallery')
        : importDocument(context));
      if (!file) {
        return false;
      }
      const nextResponse = await storage.responses.updateResponse(
        responseId,
        storedResponse =>
          replaceAttachmentFile(storedResponse, attachmentId, file),
      );
      dispatch(responseSaved(nextResponse));
      await storage.attachments.deleteFiles([attachment]);
      return true;
    } catch (error) {
      throw toAttachmentError(error);
    }
  },
);
