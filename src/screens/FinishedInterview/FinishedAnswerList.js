import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List } from '../../components/List.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { buildReviewItems } from '../../core/index.js';
import { spacing } from '../../theme/tokens.js';
import { AnswerRow } from '../Interview/answers/AnswerRow.js';
import { getItemKey } from '../Interview/answers/getItemKey.js';
import { Photo } from '../Interview/answers/Photo.js';
import { useAnswerFormatter } from '../Interview/answers/useAnswerFormatter.js';
import { ResponseFacts } from './ResponseFacts.js';

/** `attachmentUris` is empty once the response is synced and its files deleted. */
export function FinishedAnswerList({
  response,
  survey,
  attachmentUris,
  isLocating,
}) {
  const { t } = useTranslation();
  const formatAnswer = useAnswerFormatter(response.attachments);
  const items = useMemo(
    () => buildReviewItems(survey, response),
    [response, survey],
  );

  function renderItem({ item: { question, questionNumber, answer } }) {
    const photoUri = question.type === 'photo' && attachmentUris[answer?.value];
    return (
      <AnswerRow
        question={question}
        questionNumber={questionNumber}
        questionCount={items.length}
        answerText={formatAnswer(question, answer)}
      >
        {photoUri && <Photo isThumbnail uri={photoUri} />}
      </AnswerRow>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <ResponseFacts response={response} isLocating={isLocating} />
          <SectionTitle>{t('interview.finished.answers')}</SectionTitle>
        </>
      }
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, marginBottom: spacing.gap },
});
