import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContextProvider } from './src/components/common/AppContextProvider';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import { StorageNotice } from './src/components/feedback/StorageNotice';
import { COLORS } from './src/config/theme';
import { createI18n } from './src/i18n/createI18n';
import { RootNavigator, type InitialRoute } from './src/navigation/RootNavigator';
import type { DeviceServices } from './src/services/deviceServices';

interface AppProps {
  services: DeviceServices;
  /** The device's language as an ISO 639-1 code. */
  languageCode: string;
  /** A screen to open above Home. */
  initialRoute?: InitialRoute;
}

export function App({ services, languageCode, initialRoute }: AppProps) {
  const i18n = useMemo(() => createI18n(languageCode), [languageCode]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AppContextProvider services={services}>
            <CrashBoundary>
              <RootNavigator initialRoute={initialRoute} />
            </CrashBoundary>
            <StorageNotice />
          </AppContextProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.launch },
});
