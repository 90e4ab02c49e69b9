import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Providers } from './components/Providers';
import { loadFonts } from './device/fonts';
import { Navigation } from './navigation/Navigation';
import { restoreSession } from './stores/session';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Neither may keep the app shut: it works in the system's font, and can be signed in to again.
    void Promise.allSettled([loadFonts(), restoreSession()]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <Providers>
      <StatusBar style="auto" />
      {ready ? <Navigation /> : null}
    </Providers>
  );
}
