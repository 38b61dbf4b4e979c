import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { ToastHost } from './src/components/feedback/ToastHost';
import { SheetStack } from './src/components/sheets/SheetStack';
import { useIsDarkTheme } from './src/hooks/useIsDarkTheme';
import { ServicesContext } from './src/hooks/useServices';
import { useStoreValue } from './src/hooks/useStoreValue';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/createServices';
import { FONT_ASSETS } from './src/theme/fonts';
import { ThemeContext } from './src/theme/ThemeContext';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/tokens';

function ThemedApp() {
  const isDark = useIsDarkTheme();
  const isStorageLoaded = useStoreValue('isLoaded');
  // If a font fails to load, the system's font is better than an endless splash screen.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isStorageLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  return (
    <ThemeContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary>
        <SheetStack>
          <NavigationContainer theme={navigationTheme}>
            <AppNavigator />
          </NavigationContainer>
        </SheetStack>
      </ErrorBoundary>
      <ToastHost />
    </ThemeContext>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemedApp />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
