import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import {
  selectTotalCounts,
  selectUnreadableCount,
} from '../../redux/responsesSlice.js';
import { describeError } from '../shared/describeError.js';
import { selectCanReachOffice } from '../shared/selectCanReachOffice.js';
import {
  FreeSpaceBanner,
  OfflineBanner,
  SignInBanner,
  SyncRequestBanner,
} from '../shared/StatusBanners.js';
import { useSurveyRefresh } from '../shared/useSurveyRefresh.js';

export function SurveyListBanners({ refreshError }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshSurveys = useSurveyRefresh();
  const unreadableCount = useFocusedSelector(selectUnreadableCount);
  const failedCount = useFocusedSelector(
    state => selectTotalCounts(state).failed,
  );
  const canReachOffice = useFocusedSelector(selectCanReachOffice);
  const progressAction = {
    label: t('progress.open'),
    onPress: () => navigation.navigate('Progress'),
  };
  return (
    <>
      <OfflineBanner />
      <SignInBanner />
      <SyncRequestBanner
        action={canReachOffice && failedCount === 0 ? progressAction : null}
      />
      {failedCount > 0 && canReachOffice && (
        <Banner
          tone="warning"
          title={t('progress.failed.title', { count: failedCount })}
          message={t('progress.failed.safe', { count: failedCount })}
          action={progressAction}
        />
      )}
      <FreeSpaceBanner />
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={t('progress.unreadable.title', { count: unreadableCount })}
          action={progressAction}
        />
      )}
      {refreshError && canReachOffice && (
        <Banner
          tone="warning"
          title={t('surveys.checkFailed')}
          message={describeError(t, refreshError)}
          action={{ label: t('common.retry'), onPress: refreshSurveys }}
        />
      )}
    </>
  );
}
