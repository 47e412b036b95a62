import { I18nextProvider } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider, useSelector, useStore } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { ToastHost } from './components/toast.js';
import { exitInterview } from './controllers/interview.js';
import { PlatformContext } from './hooks/PlatformContext.js';
import { ReducedMotionProvider } from './hooks/useReducedMotion.js';
import { AppNavigator } from './navigation/AppNavigator.js';
import { selectPreferences } from './redux/deviceSlice.js';
import { selectInterviewStatus } from './redux/interviewSelectors.js';
import { selectStartupStatus } from './redux/sessionSlice.js';
import { ConfigurationErrorScreen } from './screens/Startup/ConfigurationErrorScreen.js';
import { CrashScreen } from './screens/Startup/CrashScreen.js';
import { StartupScreen } from './screens/Startup/StartupScreen.js';
import { AppThemeProvider } from './theme/AppThemeProvider.js';
import { commonStyles } from './theme/commonStyles.js';
import { createStyleHook } from './theme/createStyleHook.js';

/** `platform` is the value of PlatformContext. */
export function App({ store, i18n, platform }) {
  return (
    <Provider store={store}>
      <PlatformContext value={platform}>
        <AppContent i18n={i18n} />
      </PlatformContext>
    </Provider>
  );
}

/** Replaces App in a build that has no Firebase settings. */
export function ConfigurationErrorApp({ i18n, missingKeys }) {
  return (
    <UiProviders i18n={i18n} appearance="system">
      <ConfigurationErrorScreen missingKeys={missingKeys} />
    </UiProviders>
  );
}

function AppContent({ i18n }) {
  const store = useStore();
  const appearance = useSelector(state => selectPreferences(state).appearance);
  const startupStatus = useSelector(selectStartupStatus);

  /** An open interview would be shown again, and could be what crashed. */
  async function closeInterview() {
    if (selectInterviewStatus(store.getState()) !== 'closed') {
      await store.dispatch(exitInterview());
    }
  }

  return (
    <UiProviders i18n={i18n} appearance={appearance}>
      <ErrorBoundary Fallback={CrashScreen} onBeforeRestart={closeInterview}>
        {startupStatus === 'ready' ? (
          <AppNavigator />
        ) : (
          <StartupScreen status={startupStatus} />
        )}
      </ErrorBoundary>
      <ToastHost />
    </UiProviders>
  );
}

function UiProviders({ i18n, appearance, children }) {
  return (
    <GestureHandlerRootView style={commonStyles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppThemeProvider appearance={appearance}>
              <ReducedMotionProvider>
                {/* Every screen has a dark blue top edge in both themes. */}
                <StatusBar barStyle="light-content" />
                <Background>{children}</Background>
              </ReducedMotionProvider>
            </AppThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Hides Android's launch screen, which stays behind the app as its window. */
function Background({ children }) {
  return <View style={useStyles().background}>{children}</View>;
}

const useStyles = createStyleHook(colors => ({
  background: { flex: 1, backgroundColor: colors.background },
}));
