// The app. An entry point builds the phone's `services` and hands them in.
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';
import CrashGuard from './src/components/CrashGuard';
import PromptProvider from './src/components/PromptProvider';
import { SessionContext } from './src/context/SessionContext';
import AppNavigator from './src/navigation/AppNavigator';
import { createSession } from './src/stores/session';

export default function App({ services }) {
  const [session] = useState(() => createSession(services));
  useEffect(() => {
    session.restore();
    return () => void session.store.getState().account?.close();
  }, [session]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <CrashGuard>
          <SessionContext value={session}>
            <PromptProvider>
              <AppNavigator />
            </PromptProvider>
          </SessionContext>
        </CrashGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
