import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { changeInput } from '../../../controllers/interviewInput.js';
import { useDatePicker } from '../../../hooks/useDatePicker.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useAppTheme } from '../../../theme/useAppTheme.js';
import { ClearAnswerButton } from '../controls/ClearAnswerButton.js';
import { describeLimits } from '../controls/describeLimits.js';
import { InputError } from '../controls/InputError.js';
import { QuestionLayout } from '../controls/QuestionLayout.js';
import { SelectField } from '../controls/SelectField.js';

export function DateInput({ question, input, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const DatePicker = useDatePicker();
  const { isDark } = useAppTheme();
  const { formatCalendarDate, locale } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { dateMin: min, dateMax: max } = question;

  function confirmDate(value) {
    setIsPickerOpen(false);
    dispatch(changeInput(question.id, { value }));
  }

  return (
    <QuestionLayout
      question={question}
      instruction={describeLimits(t, 'date', { min, max }, formatCalendarDate)}
    >
      <SelectField
        icon="calendar-outline"
        label={t('interview.date.label')}
        value={input.value && formatCalendarDate(input.value)}
        placeholder={t('interview.date.choose')}
        isInvalid={error !== null}
        onPress={() => setIsPickerOpen(true)}
      />
      <InputError question={question} error={error} />
      <ClearAnswerButton question={question} input={input} />
      {isPickerOpen && (
        <DatePicker
          value={input.value}
          minimumDate={min}
          maximumDate={max}
          labels={{
            title: t('interview.date.choose'),
            confirm: t('interview.date.confirm'),
            cancel: t('common.cancel'),
          }}
          isDark={isDark}
          locale={locale}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </QuestionLayout>
  );
}
