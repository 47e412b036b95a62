import { CodedError } from '../core/index.js';

/** An interview cannot be opened or changed as requested. */
export class InterviewError extends CodedError {
  name = 'InterviewError';
}

/** A photo or file was refused, or could not be stored. */
export class AttachmentError extends CodedError {
  name = 'AttachmentError';
}
