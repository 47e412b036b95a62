import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { selectPreferences } from '../redux/deviceSlice.js';
import {
  selectInterviewStatus,
  selectInterviewSurvey,
} from '../redux/interviewSelectors.js';
import { selectSession } from '../redux/sessionSlice.js';
import { FinishedInterviewScreen } from '../screens/FinishedInterview/FinishedInterviewScreen.js';
import { FinishedInterviewsScreen } from '../screens/FinishedInterviews/FinishedInterviewsScreen.js';
import { InterviewScreen } from '../screens/Interview/InterviewScreen.js';
import { PermissionsScreen } from '../screens/Permissions/PermissionsScreen.js';
import { ProgressScreen } from '../screens/Progress/ProgressScreen.js';
import { ReviewScreen } from '../screens/Review/ReviewScreen.js';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.js';
import { SignInScreen } from '../screens/SignIn/SignInScreen.js';
import { SignInAgainScreen } from '../screens/SignInAgain/SignInAgainScreen.js';
import { StorageScreen } from '../screens/Storage/StorageScreen.js';
import { SurveyDetailScreen } from '../screens/SurveyDetail/SurveyDetailScreen.js';
import { SurveyListScreen } from '../screens/SurveyList/SurveyListScreen.js';
import { commonStyles } from '../theme/commonStyles.js';
import { useAppTheme } from '../theme/useAppTheme.js';
import { NotificationRouter } from './NotificationRouter.js';

const Stack = createStackNavigator();

const NO_SWIPE_BACK = { gestureEnabled: false };

function selectRouteGroup(state) {
  if (!selectSession(state)) {
    return 'signedOut';
  }
  return selectPreferences(state).hasSeenPermissions ? 'main' : 'permissions';
}

/**
 * Android can recreate the activity, and so this tree, while the store lives
 * on. An interview that was open then comes back on screen.
 */
function getInitialNavigationState(state) {
  if (selectInterviewStatus(state) === 'closed') {
    return undefined;
  }
  const surveyId = selectInterviewSurvey(state)?.id;
  return {
    routes: [
      { name: 'SurveyList' },
      { name: 'SurveyDetail', params: { surveyId } },
      { name: 'Interview' },
    ],
  };
}

function useNavigationTheme() {
  const { colors, isDark } = useAppTheme();
  return useMemo(() => {
    const theme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...theme,
      colors: { ...theme.colors, background: colors.background },
    };
  }, [colors, isDark]);
}

function SurveyListRoute() {
  return (
    <>
      <SurveyListScreen />
      <NotificationRouter />
    </>
  );
}

export function AppNavigator() {
  const store = useStore();
  const routeGroup = useSelector(selectRouteGroup);
  const [initialState] = useState(() =>
    getInitialNavigationState(store.getState()),
  );
  const screenOptions = {
    headerShown: false,
    cardStyle: commonStyles.fill,
    // The default transition can scale a screen while its list measures itself.
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
  };
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {routeGroup === 'signedOut' && (
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
        )}
        {routeGroup === 'permissions' && (
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
        )}
        {routeGroup === 'main' && (
          <>
            <Stack.Screen name="SurveyList" component={SurveyListRoute} />
            <Stack.Screen name="SurveyDetail" component={SurveyDetailScreen} />
            <Stack.Group screenOptions={NO_SWIPE_BACK}>
              <Stack.Screen name="Interview" component={InterviewScreen} />
              <Stack.Screen name="Review" component={ReviewScreen} />
            </Stack.Group>
            <Stack.Screen
              name="FinishedInterviews"
              component={FinishedInterviewsScreen}
            />
            <Stack.Screen
              name="FinishedInterview"
              component={FinishedInterviewScreen}
            />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Storage" component={StorageScreen} />
            <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
