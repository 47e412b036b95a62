import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { saveInterview } from '../../controllers/interviewAutosave.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { selectSaveStatus } from '../../redux/interviewSelectors.js';
import { spacing } from '../../theme/tokens.js';
import { ScrollTarget } from './scrolling/ScrollTarget.js';

export function SaveFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const saveStatus = useSelector(selectSaveStatus);
  // Scrolling to the banner would take the focused field out of view.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const save = useAsyncAction(() => dispatch(saveInterview()));

  if (saveStatus !== 'failed') {
    return null;
  }
  return (
    <ScrollTarget isActive={!isKeyboardVisible} style={styles.container}>
      <Banner
        tone="error"
        title={t('interview.saveFailure.title')}
        message={t('interview.saveFailure.message')}
        action={{
          label: t('common.retry'),
          onPress: save.run,
          isLoading: save.isRunning,
        }}
      />
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
});
