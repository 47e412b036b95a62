import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import {
  getStatusAppearance,
  getStatusLabel,
} from '../../components/responseStatuses.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectUnsyncedSummary } from '../../redux/responsesSlice.js';
import { getResponseTitle } from '../shared/getResponseTitle.js';

export function FinishedInterviewRow({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  // The store has the live status; a response leaves it when it is synced.
  const status = useFocusedSelector(
    state => selectUnsyncedSummary(state, summary.id)?.status ?? 'synced',
  );
  const finishTime = t('surveys.finished.time', {
    time: formatDateTime(summary.completedAt),
  });
  return (
    <ListRow
      {...getStatusAppearance(status)}
      title={getResponseTitle(summary, t('surveys.finished.untitled'))}
      subtitle={`${getStatusLabel(t, status)} · ${finishTime}`}
      onPress={() =>
        navigation.navigate('FinishedInterview', { responseId: summary.id })
      }
    />
  );
}
