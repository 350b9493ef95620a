import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { AppProviders, createAppRuntime } from './AppProviders';
import { BackgroundTasks } from './BackgroundTasks';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FONT_ASSETS } from './constants/fontAssets';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootStack } from './navigation/RootStack';

const FONT_SOURCES = { ...FONT_ASSETS, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

function AppContent() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <ErrorBoundary>
      <StatusBar style="dark" />
      <NavigationRoot>
        <RootStack />
        <BackgroundTasks />
      </NavigationRoot>
    </ErrorBoundary>
  );
}

/** The app. `services` holds the adapters to the device; see `createDeviceServices`. */
export function App({ services }) {
  const [runtime] = useState(() => createAppRuntime(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return <AppProviders runtime={runtime}>{(areFontsLoaded || fontError) && <AppContent />}</AppProviders>;
}
