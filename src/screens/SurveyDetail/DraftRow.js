import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { spacing } from '../../theme/tokens.js';
import { getResponseTitle } from '../shared/getResponseTitle.js';

export function DraftRow({ draft, surveyVersion, onResume, onEdit }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const title = getResponseTitle(draft, t('surveys.drafts.untitled'));
  const position = t('surveys.drafts.position', {
    questionNumber: draft.questionNumber,
    time: formatDateTime(draft.updatedAt),
  });
  const subtitleLines = [
    draft.note && draft.label,
    position,
    draft.surveyVersion !== surveyVersion &&
      t('surveys.version', { version: draft.surveyVersion }),
  ];
  return (
    <ListRow
      icon="create-outline"
      tone="neutral"
      title={title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      trailingIcon={null}
      onPress={onResume}
      accessory={
        <IconButton
          icon="ellipsis-vertical"
          color="textSecondary"
          label={t('surveys.drafts.options', { title })}
          onPress={onEdit}
          style={styles.options}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ options: { marginRight: -spacing.gap } });
