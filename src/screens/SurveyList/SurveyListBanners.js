import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { selectIsOnline } from '../../redux/deviceSlice.js';
import { selectUnreadableCount } from '../../redux/responsesSlice.js';
import { selectIsSessionExpired } from '../../redux/syncSlice.js';
import { describeError } from '../shared/describeError.js';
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
  // Being offline or signed out has its own banner, which gives the cause.
  const canReachOffice = useFocusedSelector(
    state => selectIsOnline(state) && !selectIsSessionExpired(state),
  );
  const progressAction = {
    label: t('progress.open'),
    onPress: () => navigation.navigate('Progress'),
  };
  return (
    <>
      <OfflineBanner />
      <SignInBanner />
      <SyncRequestBanner action={canReachOffice ? progressAction : null} />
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
