import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { finishInterview } from '../../controllers/interview.js';
import {
  editFromReview,
  goBack,
} from '../../controllers/interviewNavigation.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import {
  selectInterviewSurvey,
  selectIsReviewing,
  selectReviewCounts,
  selectReviewItems,
} from '../../redux/interviewSelectors.js';
import { ExitControl } from '../Interview/ExitControl.js';
import { useExitFlow } from '../Interview/useExitFlow.js';
import { useHardwareBack } from '../Interview/useHardwareBack.js';
import { ReviewFooter } from './ReviewFooter.js';
import { ReviewList } from './ReviewList.js';

export function ReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const listRef = useRef(null);
  const survey = useSelector(selectInterviewSurvey);
  const items = useFocusedSelector(selectReviewItems);
  const counts = useFocusedSelector(selectReviewCounts);
  const exitFlow = useExitFlow();
  const [wasRefused, setWasRefused] = useState(false);

  // The thunk changes the state synchronously, or not at all during Finish.
  const openQuestion = useCallback(
    thunk => {
      dispatch(thunk);
      if (!selectIsReviewing(store.getState())) {
        navigation.navigate('Interview');
      }
    },
    [dispatch, navigation, store],
  );
  const editQuestion = useCallback(
    questionId => openQuestion(editFromReview(questionId)),
    [openQuestion],
  );
  const openLastQuestion = () => openQuestion(goBack());
  useHardwareBack(openLastQuestion);

  const finish = useAsyncAction(async () => {
    if (counts.toFix > 0) {
      setWasRefused(true);
      listRef.current.scrollToIndex({
        index: items.findIndex(item => item.status === 'toFix'),
        viewPosition: 0.5,
      });
    } else if (await dispatch(finishInterview())) {
      navigation.popTo('SurveyDetail', { surveyId: survey.id });
    }
  });

  function getErrorMessage() {
    if (wasRefused && counts.toFix > 0) {
      return t('interview.review.fixFirst', { count: counts.toFix });
    }
    return finish.error && t('interview.review.finishFailed');
  }

  return (
    <Screen
      header={
        <Header
          title={t('interview.review.title')}
          subtitle={survey.title}
          right={<ExitControl exitFlow={exitFlow} />}
          onBack={openLastQuestion}
        />
      }
      footer={
        <ReviewFooter
          errorMessage={getErrorMessage()}
          isFinishing={finish.isRunning}
          onFinish={finish.run}
        />
      }
    >
      <ReviewList
        listRef={listRef}
        items={items}
        counts={counts}
        onEdit={editQuestion}
      />
    </Screen>
  );
}
