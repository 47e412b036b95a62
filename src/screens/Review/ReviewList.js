import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountTile } from '../../components/CountTile.js';
import { List } from '../../components/List.js';
import { WrappingRow } from '../../components/WrappingRow.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { selectInterviewAttachments } from '../../redux/interviewSelectors.js';
import { spacing } from '../../theme/tokens.js';
import { AnswerRow } from '../Interview/answers/AnswerRow.js';
import { DraftPhoto } from '../Interview/answers/DraftPhoto.js';
import { getItemKey } from '../Interview/answers/getItemKey.js';
import { useAnswerFormatter } from '../Interview/answers/useAnswerFormatter.js';
import { useErrorFormatter } from '../Interview/answers/useErrorFormatter.js';

function ReviewCounts({ counts }) {
  const { t } = useTranslation();
  const hasProblems = counts.toFix > 0;
  return (
    <WrappingRow>
      <CountTile
        label={t('interview.review.answered')}
        count={counts.answered}
        tone="success"
        icon="checkmark-circle"
      />
      <CountTile
        label={t('interview.review.leftBlank')}
        count={counts.blank}
        icon="remove-circle-outline"
      />
      <CountTile
        label={t('interview.review.toFix')}
        count={counts.toFix}
        tone={hasProblems ? 'error' : 'neutral'}
        icon={hasProblems ? 'alert-circle' : 'alert-circle-outline'}
      />
    </WrappingRow>
  );
}

export function ReviewList({ listRef, items, counts, onEdit }) {
  const attachments = useFocusedSelector(selectInterviewAttachments);
  const formatAnswer = useAnswerFormatter(attachments);
  const formatError = useErrorFormatter();

  function renderItem({ item: { question, questionNumber, answer, error } }) {
    const photo =
      question.type === 'photo' &&
      attachments.find(({ id }) => id === answer?.value);
    return (
      <AnswerRow
        question={question}
        questionNumber={questionNumber}
        questionCount={items.length}
        answerText={formatAnswer(question, answer)}
        errorText={error && formatError(question, error)}
        onEdit={onEdit}
      >
        {photo && <DraftPhoto isThumbnail attachment={photo} />}
      </AnswerRow>
    );
  }

  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={<ReviewCounts counts={counts} />}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.gap },
});
