import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { commonStyles } from '../../../../theme/commonStyles.js';
import { ClearAnswerButton } from '../../controls/ClearAnswerButton.js';
import { InputError } from '../../controls/InputError.js';
import { isRightToLeft } from '../../controls/isRightToLeft.js';
import {
  disambiguateLabels,
  needsSearch,
} from '../../controls/labelledItems.js';
import { QuestionLayout } from '../../controls/QuestionLayout.js';
import { OptionRow } from './OptionRow.js';
import { OtherOptionRow } from './OtherOptionRow.js';
import { SearchableChoiceList } from './SearchableChoiceList.js';

const OTHER_TEXT_ERROR_CODES = ['otherTextRequired', 'otherTextTooLong'];

function useOptions(question) {
  const { t } = useTranslation();
  return useMemo(
    () =>
      disambiguateLabels(
        question.options.map(option =>
          option.hasDefaultLabel
            ? { ...option, label: t('interview.choice.other') }
            : option,
        ),
      ),
    [question, t],
  );
}

/** The options of a single or multiple choice question. */
export function ChoiceList({
  question,
  input,
  error,
  instruction,
  optionRole,
  selectedIds,
  onPressOption,
}) {
  const options = useOptions(question);
  const isMirrored = isRightToLeft(question.label);
  const otherTextError = OTHER_TEXT_ERROR_CODES.includes(error?.code)
    ? error
    : null;
  const listError = otherTextError ? null : error;

  function renderOption(option) {
    const rowProps = {
      option,
      role: optionRole,
      isSelected: selectedIds.includes(option.id),
      isMirrored,
      onPress: onPressOption,
    };
    return option.isOther ? (
      <OtherOptionRow
        {...rowProps}
        question={question}
        otherText={input.otherText ?? ''}
        error={otherTextError}
      />
    ) : (
      <OptionRow {...rowProps} />
    );
  }

  if (needsSearch(options)) {
    return (
      <SearchableChoiceList
        question={question}
        input={input}
        listError={listError}
        otherTextError={otherTextError}
        instruction={instruction}
        options={options}
        selectedIds={selectedIds}
        renderOption={renderOption}
      />
    );
  }
  return (
    <QuestionLayout question={question} instruction={instruction}>
      <View
        role={optionRole === 'radio' ? 'radiogroup' : 'group'}
        style={commonStyles.stack}
      >
        {options.map(option => (
          <Fragment key={option.id}>{renderOption(option)}</Fragment>
        ))}
      </View>
      <InputError question={question} error={listError} />
      <ClearAnswerButton question={question} input={input} />
    </QuestionLayout>
  );
}
