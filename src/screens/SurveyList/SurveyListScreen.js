import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { HeroHeader } from '../../components/HeroHeader.js';
import { IconButton } from '../../components/IconButton.js';
import { List } from '../../components/List.js';
import { ListGap } from '../../components/ListGap.js';
import { ListHeader } from '../../components/ListHeader.js';
import { Screen } from '../../components/Screen.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { selectSurveys } from '../../redux/surveySelectors.js';
import {
  selectSurveyListStatus,
  selectWorkspaceName,
} from '../../redux/surveysSlice.js';
import { commonStyles } from '../../theme/commonStyles.js';
import { spacing } from '../../theme/tokens.js';
import { useAppTheme } from '../../theme/useAppTheme.js';
import { useSurveyRefresh } from '../shared/useSurveyRefresh.js';
import { DailySummary } from './DailySummary.js';
import { NoSurveys } from './NoSurveys.js';
import { SurveyCard } from './SurveyCard.js';
import { SurveyListBanners } from './SurveyListBanners.js';

const renderSurvey = ({ item }) => <SurveyCard survey={item} />;
const getSurveyId = survey => survey.id;

export function SurveyListScreen() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const surveys = useFocusedSelector(selectSurveys);
  const listStatus = useFocusedSelector(selectSurveyListStatus);
  const refreshSurveys = useSurveyRefresh();
  const hasSurveys = surveys.length > 0;

  const refreshControl = (
    <RefreshControl
      refreshing={listStatus.hasLoaded && listStatus.isRefreshing}
      onRefresh={refreshSurveys}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
  const notices = (
    <>
      {isCompact && <DailySummary isInList />}
      <SurveyListBanners refreshError={hasSurveys ? listStatus.error : null} />
    </>
  );

  return (
    <Screen header={<SurveyListHeader hasSummary={!isCompact} />}>
      {hasSurveys ? (
        <List
          data={surveys}
          keyExtractor={getSurveyId}
          renderItem={renderSurvey}
          refreshControl={refreshControl}
          ItemSeparatorComponent={ListGap}
          ListHeaderComponent={<ListHeader>{notices}</ListHeader>}
          ListFooterComponent={
            <Button
              variant="plain"
              icon="refresh"
              label={t('surveys.checkForUpdates')}
              isLoading={listStatus.isRefreshing}
              onPress={refreshSurveys}
              style={styles.refreshButton}
            />
          }
        />
      ) : (
        <ScrollContent
          refreshControl={refreshControl}
          contentContainerStyle={commonStyles.grow}
        >
          {notices}
          <NoSurveys listStatus={listStatus} onRefresh={refreshSurveys} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function SurveyListHeader({ hasSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspaceName = useFocusedSelector(selectWorkspaceName);
  const actions = (
    <>
      <IconButton
        isTiled
        icon="stats-chart"
        color="onHeader"
        label={t('progress.title')}
        onPress={() => navigation.navigate('Progress')}
      />
      <IconButton
        isTiled
        icon="settings-outline"
        color="onHeader"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <HeroHeader
      overline={workspaceName}
      title={t('surveys.title')}
      actions={actions}
    >
      {hasSummary && <DailySummary />}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({ refreshButton: { marginTop: spacing.sm } });
