import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAnswer } from '../../../core/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useAnswerNumberFormatter } from './useAnswerNumberFormatter.js';

/** Returns `(question, answer) => text`; the text is empty for a blank. */
export function useAnswerFormatter(attachments) {
  const { t } = useTranslation();
  const { formatBytes, formatCalendarDate } = useFormatters();
  const formatNumber = useAnswerNumberFormatter();

  return useCallback(
    (question, answer) =>
      formatAnswer(question, answer, {
        otherLabel: t('interview.choice.other'),
        formatNumber,
        formatDate: formatCalendarDate,
        formatScale: value =>
          t('interview.scale.answer', {
            value: formatNumber(value),
            max: formatNumber(question.scaleMax),
          }),
        formatAttachment: attachmentId => {
          const attachment = attachments.find(({ id }) => id === attachmentId);
          const name =
            question.type === 'photo'
              ? t('interview.photo.name')
              : attachment.fileName;
          return `${name} · ${formatBytes(attachment.sizeBytes)}`;
        },
      }),
    [attachments, formatBytes, formatCalendarDate, formatNumber, t],
  );
}
