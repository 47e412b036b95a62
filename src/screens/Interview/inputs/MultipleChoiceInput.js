import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toggleOption } from '../../../controllers/interviewInput.js';
import { ChoiceList } from './choice/ChoiceList.js';

export function MultipleChoiceInput(props) {
  const { question, input } = props;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toggleSelection = useCallback(
    optionId => dispatch(toggleOption(question.id, optionId)),
    [dispatch, question.id],
  );

  return (
    <ChoiceList
      {...props}
      instruction={t('interview.choice.chooseMany')}
      optionRole="checkbox"
      selectedIds={input.value ?? []}
      onPressOption={toggleSelection}
    />
  );
}
