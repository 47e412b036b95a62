import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../../components/AppText.js';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { ConfirmationSheet } from '../../../../components/ConfirmationSheet.js';
import { LowStorageBanner } from '../../../../components/LowStorageBanner.js';
import { Spinner } from '../../../../components/Spinner.js';
import { clearInput } from '../../../../controllers/interviewInput.js';
import { refreshFreeBytes } from '../../../../controllers/storageUsage.js';
import { MAX_ATTACHMENT_BYTES } from '../../../../core/index.js';
import { useAnnouncement } from '../../../../hooks/useAnnouncement.js';
import { useFormatters } from '../../../../hooks/useFormatters.js';
import { selectFreeBytes } from '../../../../redux/deviceSlice.js';
import {
  selectAttachment,
  selectInterviewStatus,
} from '../../../../redux/interviewSelectors.js';
import { spacing } from '../../../../theme/tokens.js';
import { useAppTheme } from '../../../../theme/useAppTheme.js';
import { QuestionLayout } from '../../controls/QuestionLayout.js';
import { AttachmentErrorMessage } from './AttachmentErrorMessage.js';
import { SourceTile } from './SourceTile.js';

/** At normal text size. Sources that have less room are stacked. */
const MIN_SOURCE_WIDTH = 130;

function BusyCard({ message }) {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <Card style={styles.busyCard}>
      <Spinner size="large" color={colors.accent} />
      <AppText color="textSecondary">{message}</AppText>
    </Card>
  );
}

function RemoveButton({ question }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t(`interview.attachment.remove.${question.type}`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon="trash-outline"
          title={t(`interview.attachment.removeTitle.${question.type}`)}
          message={t('interview.attachment.removeMessage')}
          confirmLabel={t('interview.attachment.confirmRemove')}
          onConfirm={() => dispatch(clearInput(question.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/**
 * A photo or file question. Each of `sources` is `{ icon, label, replaceLabel,
 * isDisabled, onPress }`, and `Preview` takes `{ attachment }`.
 */
export function AttachmentLayout({ question, input, error, sources, Preview }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatBytes } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const attachment = useSelector(state => selectAttachment(state, input.value));
  const isAttaching = useSelector(selectInterviewStatus) === 'attaching';
  const freeBytes = useSelector(selectFreeBytes);
  const sourceStyle = [
    styles.source,
    { flexBasis: MIN_SOURCE_WIDTH * fontScale },
  ];

  useEffect(() => {
    dispatch(refreshFreeBytes());
  }, [dispatch]);

  const sourceRow = (
    <View style={styles.sources}>
      {sources.map(({ label, replaceLabel, ...source }) =>
        attachment ? (
          <Button
            key={label}
            variant="tinted"
            label={replaceLabel}
            style={sourceStyle}
            {...source}
          />
        ) : (
          <SourceTile
            key={label}
            label={label}
            style={sourceStyle}
            {...source}
          />
        ),
      )}
    </View>
  );

  return (
    <QuestionLayout
      question={question}
      instruction={t(`interview.attachment.instruction.${question.type}`, {
        maxSize: formatBytes(MAX_ATTACHMENT_BYTES),
      })}
    >
      {isAttaching ? (
        <BusyCard message={t(`interview.attachment.busy.${question.type}`)} />
      ) : (
        <>
          {attachment && <Preview attachment={attachment} />}
          {sourceRow}
          <AttachmentErrorMessage question={question} error={error} />
          {attachment && <RemoveButton question={question} />}
        </>
      )}
      {error?.code !== 'storage-full' && (
        <LowStorageBanner freeBytes={freeBytes} />
      )}
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  source: { flexGrow: 1, flexShrink: 1 },
  busyCard: { minHeight: 148, alignItems: 'center', justifyContent: 'center' },
});
