import { isAnswered } from '../../../core/index.js';
import { useIsCompact } from '../../../hooks/useIsCompact.js';
import { MAX_SHORT_QUESTION_LENGTH } from './QuestionPrompt.js';

/**
 * Whether to open the keyboard with the question. The interviewer reads the
 * question aloud first, so the keyboard must leave all of it visible.
 */
export function useAutoFocus(question, input) {
  const isCompact = useIsCompact();
  const promptLength = question.label.length + question.hint.length;
  return (
    !isCompact &&
    !isAnswered(input) &&
    promptLength <= MAX_SHORT_QUESTION_LENGTH
  );
}
