import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen visible until hide(), so no frame shows the wrong screen or language. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
