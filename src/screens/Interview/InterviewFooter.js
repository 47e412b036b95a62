import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import {
  continueInterview,
  goBack,
} from '../../controllers/interviewNavigation.js';
import {
  selectCanGoBack,
  selectCurrentQuestion,
  selectInterviewStatus,
} from '../../redux/interviewSelectors.js';
import { spacing } from '../../theme/tokens.js';
import { useContentWidth } from './useContentWidth.js';

/** The width that both labels need at normal text size. */
const MIN_LABELLED_WIDTH = 240;

export const InterviewFooter = memo(function InterviewFooter() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const question = useSelector(selectCurrentQuestion);
  const canGoBack = useSelector(selectCanGoBack);
  const isAttaching = useSelector(selectInterviewStatus) === 'attaching';
  const { width, fontScale } = useContentWidth();

  const backProps = {
    label: t('common.back'),
    isDisabled: !canGoBack || isAttaching,
    onPress: () => dispatch(goBack()),
  };
  return (
    <View style={styles.row}>
      {width / fontScale < MIN_LABELLED_WIDTH ? (
        <IconButton icon="arrow-back" {...backProps} />
      ) : (
        <Button variant="outlined" style={styles.back} {...backProps} />
      )}
      <Button
        label={t('common.continue')}
        isDisabled={isAttaching}
        style={styles.continue}
        onPress={() => question && dispatch(continueInterview(question.id))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  back: { minWidth: '31%' },
  continue: { flex: 1 },
});
