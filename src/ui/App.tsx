import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { loadStorage } from '../app/projectThunks';
import { createAppStore } from '../app/store';
import type { AppServices } from '../platform/AppServices';
import { DialogHost } from './dialogs/DialogHost';
import { ToastHost } from './dialogs/ToastHost';
import { ErrorBoundary } from './ErrorBoundary';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { colors } from './theme/colors';
import { FONT_ASSETS } from './theme/typography';

export function App({ services }: { readonly services: AppServices }): JSX.Element {
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    store.dispatch(loadStorage());
    // An export is deleted on a later launch, because the receiving app may read it after sharing ends.
    services.exportCache.clear().catch(() => undefined);
  }, [store, services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              {isReady && (
                <ErrorBoundary>
                  <ToastHost>
                    <DialogHost>
                      <RootNavigator />
                    </DialogHost>
                  </ToastHost>
                </ErrorBoundary>
              )}
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
