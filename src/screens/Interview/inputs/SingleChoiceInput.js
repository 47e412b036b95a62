import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { changeInput } from '../../../controllers/interviewInput.js';
import { ChoiceList } from './choice/ChoiceList.js';

export function SingleChoiceInput(props) {
  const { question, input } = props;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectOption = useCallback(
    optionId => dispatch(changeInput(question.id, { value: optionId })),
    [dispatch, question.id],
  );

  return (
    <ChoiceList
      {...props}
      instruction={t('interview.choice.chooseOne')}
      optionRole="radio"
      selectedIds={input.value === null ? [] : [input.value]}
      onPressOption={selectOption}
    />
  );
}
