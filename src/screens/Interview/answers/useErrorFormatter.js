import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useAnswerNumberFormatter } from './useAnswerNumberFormatter.js';

/** Returns `(question, error) => text` for a validation or attachment error. */
export function useErrorFormatter() {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const formatNumber = useAnswerNumberFormatter();

  return function formatError(question, { code, params = {} }) {
    if (code === 'required') {
      return t(`interview.requiredErrors.${question.type}`);
    }
    const formatLimit =
      question.type === 'date' ? formatCalendarDate : formatNumber;
    const limit = params.min ?? params.max;
    return t(`interview.errors.${code}`, {
      ...params,
      limit: limit === undefined ? '' : formatLimit(limit),
    });
  };
}
