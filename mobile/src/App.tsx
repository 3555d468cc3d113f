import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, Failure } from './components/ErrorBoundary';
import { useSelfSaving } from './hooks/money/useSelfSaving';
import { useStartUp } from './hooks/useStartUp';
import { useLocale } from './i18n';
import { Direction } from './kit/layout/Layout';
import { Page } from './kit/layout/Screen';
import { DialogHost } from './kit/overlays/Dialog';
import { ToastHost } from './kit/overlays/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import { applyTheme, describePage } from './platform/host';
import { KeyboardProvider } from './platform/keyboard';
import { RecoveryScreen } from './screens/backup/RecoveryScreen';
import { LockGate } from './screens/settings/lock/LockGate';
import { OnboardingScreen } from './screens/settings/OnboardingScreen';
import { SampleFrame } from './screens/settings/sample/SampleFrame';
import { startAutomaticBackup } from './services/backup/automatic';
import { healthStore, sampleStore } from './stores/book';
import { settingsStore, useSettings } from './stores/settings';
import { SchemeContext } from './theme';

function OpenBook() {
  const started = settingsStore((state) => state.started);
  useEffect(() => startAutomaticBackup(), []);
  useSelfSaving();
  return <ErrorBoundary>{started ? <RootNavigator /> : <OnboardingScreen />}</ErrorBoundary>;
}

/** Starts no backup and no daily copy. */
function SampleBook() {
  useSelfSaving();
  return (
    <SampleFrame>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </SampleFrame>
  );
}

function Unlocked() {
  const recovering = healthStore((health) => health.recovering);
  const sample = sampleStore();
  // This also takes away a toast, whose Undo would reach her own book.
  if (sample.leaving) return <Page>{null}</Page>;
  return (
    <>
      {sample.book ? <SampleBook /> : recovering ? <RecoveryScreen /> : <OpenBook />}
      <ToastHost />
      <DialogHost />
    </>
  );
}

function Themed({ children }: { children: ReactNode }) {
  const { t, language } = useLocale();
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  useEffect(() => applyTheme(theme), [theme]);
  useEffect(hideSplash, []);
  useEffect(() => describePage({ language, title: t('common.appName') }), [language, t]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Direction>{children}</Direction>
    </SchemeContext>
  );
}

export function App() {
  const startUp = useStartUp();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {startUp.state !== 'opening' && (
            <Themed>
              {startUp.state === 'failed' ? (
                <Failure failed="error.cannotOpen" error={startUp.error} onRetry={startUp.retry} />
              ) : (
                <LockGate>
                  <Unlocked />
                </LockGate>
              )}
            </Themed>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
