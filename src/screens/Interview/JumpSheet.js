import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet, useSheet } from '../../components/Sheet.js';
import { SheetButton } from '../../components/SheetButton.js';
import { SheetList } from '../../components/SheetList.js';
import {
  jumpToQuestion,
  openReview,
} from '../../controllers/interviewNavigation.js';
import {
  selectCanReview,
  selectCurrentQuestion,
  selectInterviewAttachments,
  selectJumpItems,
} from '../../redux/interviewSelectors.js';
import { getItemKey } from './answers/getItemKey.js';
import { useAnswerFormatter } from './answers/useAnswerFormatter.js';
import { JumpRow } from './JumpRow.js';

/** Rows shown above the current question when the list opens. */
const LEADING_ROW_COUNT = 3;

function JumpList() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { close } = useSheet();
  const items = useSelector(selectJumpItems);
  const currentQuestion = useSelector(selectCurrentQuestion);
  const canReview = useSelector(selectCanReview);
  const formatAnswer = useAnswerFormatter(
    useSelector(selectInterviewAttachments),
  );
  const currentIndex = items.findIndex(
    item => item.question === currentQuestion,
  );

  const renderItem = useCallback(
    ({ item }) => (
      <JumpRow
        item={item}
        answerText={formatAnswer(item.question, item.answer)}
        isCurrent={item.question === currentQuestion}
        onPress={() => close(() => dispatch(jumpToQuestion(item.question.id)))}
      />
    ),
    [close, currentQuestion, dispatch, formatAnswer],
  );

  return (
    <>
      {canReview && (
        <SheetButton
          variant="tinted"
          icon="checkmark-done"
          label={t('interview.jump.review')}
          onPress={() => dispatch(openReview())}
        />
      )}
      <SheetList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialScrollIndex={Math.max(0, currentIndex - LEADING_ROW_COUNT)}
      />
    </>
  );
}

export function JumpSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isTall title={t('interview.jump.title')} onClose={onClose}>
      <JumpList />
    </Sheet>
  );
}
