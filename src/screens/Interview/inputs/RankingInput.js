import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { changeInput } from '../../../controllers/interviewInput.js';
import { ClearAnswerButton } from '../controls/ClearAnswerButton.js';
import { InputError } from '../controls/InputError.js';
import { disambiguateLabels, getItemId } from '../controls/labelledItems.js';
import { QuestionLayout } from '../controls/QuestionLayout.js';
import { RankingList } from './ranking/RankingList.js';

function getRows(question, rankedIds) {
  const options = disambiguateLabels(question.options);
  const orderedOptions =
    rankedIds?.map(id => options.find(option => option.id === id)) ?? options;
  return orderedOptions.map((option, index) => ({ option, index }));
}

export function RankingInput({ question, input, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const scrollOffset = useSharedValue(0);
  const rows = useMemo(
    () => getRows(question, input.value),
    [input.value, question],
  );
  const isRanked = input.value !== null;

  // Read through a ref, so that `moveRow` is stable and unmoved rows are kept.
  const rowsRef = useRef(rows);
  useLayoutEffect(() => {
    rowsRef.current = rows;
  });

  const moveRow = useCallback(
    (fromIndex, toIndex) => {
      const options = rowsRef.current.map(row => row.option);
      const [moved] = options.splice(fromIndex, 1);
      options.splice(toIndex, 0, moved);
      dispatch(changeInput(question.id, { value: options.map(getItemId) }));
      AccessibilityInfo.announceForAccessibility(
        t('interview.ranking.rank', { label: moved.label, rank: toIndex + 1 }),
      );
    },
    [dispatch, question.id, t],
  );

  function keepOrder() {
    const value = question.options.map(getItemId);
    dispatch(changeInput(question.id, { value }));
  }

  return (
    <QuestionLayout
      question={question}
      instruction={t('interview.ranking.instruction')}
      onScroll={event => scrollOffset.set(event.nativeEvent.contentOffset.y)}
    >
      <RankingList
        rows={rows}
        isRanked={isRanked}
        scrollOffset={scrollOffset}
        onMove={moveRow}
      />
      {!isRanked && (
        <Button
          variant="tinted"
          icon="checkmark"
          label={t('interview.ranking.keepOrder')}
          onPress={keepOrder}
        />
      )}
      <InputError question={question} error={error} />
      <ClearAnswerButton question={question} input={input} />
    </QuestionLayout>
  );
}
