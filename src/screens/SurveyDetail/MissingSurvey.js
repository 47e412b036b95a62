import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { selectSurveyListStatus } from '../../redux/surveysSlice.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { OfflineBanner } from '../shared/StatusBanners.js';
import { useSurveyRefresh } from '../shared/useSurveyRefresh.js';

/** A notification can open a survey before it is stored, or after it is gone. */
export function MissingSurvey() {
  const { t } = useTranslation();
  const { isRefreshing } = useSelector(selectSurveyListStatus);
  const refreshSurveys = useSurveyRefresh();
  return (
    <ScrollContent contentContainerStyle={commonStyles.grow}>
      <OfflineBanner />
      <EmptyState
        icon="cloud-download-outline"
        title={t('surveys.missing.title')}
        message={t('surveys.missing.message')}
        action={{
          icon: 'refresh',
          label: t('surveys.checkAgain'),
          isLoading: isRefreshing,
          onPress: refreshSurveys,
        }}
      />
    </ScrollContent>
  );
}
