import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { goBack } from '../../controllers/interviewNavigation.js';
import {
  selectCanGoBack,
  selectInterviewSurvey,
  selectIsReviewing,
  selectSaveStatus,
} from '../../redux/interviewSelectors.js';
import { CurrentQuestion } from './CurrentQuestion.js';
import { ExitControl } from './ExitControl.js';
import { InterviewFooter } from './InterviewFooter.js';
import { JumpSheet } from './JumpSheet.js';
import { useExitFlow } from './useExitFlow.js';
import { useHardwareBack } from './useHardwareBack.js';

/** A component of its own, so that the screen does not render as it is left. */
function ReviewRedirect({ navigation }) {
  const isReviewing = useSelector(selectIsReviewing);
  useEffect(() => {
    if (isReviewing) {
      // Returns to the Review screen that opened this one, which keeps its
      // scroll offset. Without one, popTo replaces this screen.
      navigation.popTo('Review');
    }
  }, [isReviewing, navigation]);
  return null;
}

export function InterviewScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const survey = useSelector(selectInterviewSurvey);
  const saveStatus = useSelector(selectSaveStatus);
  const exitFlow = useExitFlow();
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);

  useHardwareBack(() =>
    selectCanGoBack(store.getState())
      ? dispatch(goBack())
      : exitFlow.requestExit(),
  );

  return (
    <Screen
      header={
        <Header
          title={survey.title}
          subtitle={t(`interview.saveStatus.${saveStatus}`)}
          left={<ExitControl exitFlow={exitFlow} />}
          right={
            <IconButton
              icon="list"
              color="onHeader"
              label={t('interview.jump.title')}
              onPress={() => setIsJumpSheetOpen(true)}
            />
          }
        />
      }
      footer={<InterviewFooter />}
    >
      <CurrentQuestion />
      <ReviewRedirect navigation={navigation} />
      {isJumpSheetOpen && (
        <JumpSheet onClose={() => setIsJumpSheetOpen(false)} />
      )}
    </Screen>
  );
}
