import { loadAsync as loadFont } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { iconFont } from './components/Icon';
import { PickerServicesContext } from './components/PickerServicesContext';
import { Toast } from './components/Toast';
import { useCurrentFormatters } from './hooks/useCurrentFormatters';
import { RuntimeContext } from './hooks/useRuntime';
import { useCurrentToast } from './hooks/useToast';
import { FormattersContext } from './i18n/useFormatters';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import { TimeZoneGuard } from './screens/recovery/TimeZoneGuard';
import { getRuntime } from './sync/createRuntime';

function ToastHost() {
  const toast = useCurrentToast();
  return toast && <Toast {...toast} />;
}

function AppContent({ services }) {
  const formatters = useCurrentFormatters();
  useEffect(() => {
    services.splashScreen.hide();
  }, [services]);

  return (
    <FormattersContext value={formatters}>
      <PickerServicesContext value={services}>
        <StatusBar style="auto" />
        <TimeZoneGuard>
          <RootNavigator />
        </TimeZoneGuard>
        <ToastHost />
      </PickerServicesContext>
    </FormattersContext>
  );
}

/** The whole app. `services` is its only access to the device; see `services/index.js`. */
export function App({ services }) {
  const runtime = getRuntime(services);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // The splash screen stays until the language, session and cache are known. When the stored
    // session is unreadable, the app opens on sign-in.
    Promise.allSettled([runtime.restore(), loadFont(iconFont)]).then(() => setIsRestored(true));
  }, [runtime]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <ErrorBoundary>{isRestored && <AppContent services={services} />}</ErrorBoundary>
          </I18nextProvider>
        </RuntimeContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
